import { randomBytes, timingSafeEqual } from "node:crypto";
import type { IncomingMessage } from "node:http";

import { parse, serialize } from "cookie";

/** Decides who may talk to the loopback process: its own page, opened with this launch's token. */
export function createGate(host: string) {
  const origin = `http://${host}`;
  const token = randomBytes(32).toString("base64url");
  // Cookies are shared between ports, so two launches need two names.
  const cookieName = `voice-diary-${new URL(origin).port}`;

  function isToken(offered: string | null | undefined) {
    const bytes = Buffer.from(offered ?? "");
    return (
      bytes.length === token.length &&
      timingSafeEqual(bytes, Buffer.from(token))
    );
  }

  return {
    origin,
    launchUrl: `${origin}/?token=${token}`,
    cookie: serialize(cookieName, token, {
      httpOnly: true,
      sameSite: "strict",
      path: "/",
    }),
    /** Why the request is refused, or null. */
    refusal({ headers, url = "/" }: IncomingMessage): string | null {
      if (headers.host !== host || !URL.canParse(url, origin))
        return "Voice Diary answers only at its own address.";
      const site = headers["sec-fetch-site"] ?? "none";
      const hasToken = isToken(new URL(url, origin).searchParams.get("token"));
      // Pictures and players send no Origin, and a page on another port would send the cookie.
      const fromElsewhere =
        (headers.origin ?? origin) !== origin ||
        (!hasToken && site !== "none" && site !== "same-origin");
      if (fromElsewhere) return "Voice Diary answers only its own page.";
      if (hasToken || isToken(parse(headers.cookie ?? "")[cookieName]))
        return null;
      return "Open Voice Diary with the address that it printed when it started.";
    },
  };
}
