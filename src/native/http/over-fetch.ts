import { concatBytes } from "@/utils/concat-bytes";

import type { Files } from "../files/types";

import { CONNECTION_FAILED, type Http } from "./types";

const BATCH_BYTES = 4 * 2 ** 20;
const BATCH_MS = 250;

interface Exchange {
  abort: AbortController;
  response?: Response;
  reader?: ReadableStreamDefaultReader<Uint8Array>;
}

// The platform's own message is dropped, since it may quote a header, and so a key.
function connectionFailed(): never {
  throw Object.assign(new Error("The connection failed"), {
    code: CONNECTION_FAILED,
  });
}

/** expo/fetch never settles a read whose connection broke before it began, nor on Android an aborted `text`. */
function untilClosed<Result>(
  { abort: { signal } }: Exchange,
  reading: Promise<Result>,
) {
  return new Promise<Result>((resolve, reject) => {
    if (signal.aborted) reject();
    signal.addEventListener("abort", reject);
    reading
      .then(resolve, reject)
      .finally(() => signal.removeEventListener("abort", reject));
  }).catch(connectionFailed);
}

/** `send` must be a fetch that streams its replies and can leave redirects alone. */
export function httpOverFetch(
  send: (url: string, init: RequestInit) => Promise<Response>,
  files: Files,
  connection: Http["connection"],
): Http {
  const exchanges = new Map<string, Exchange>();

  function answered(id: string) {
    const exchange = exchanges.get(id);
    if (!exchange?.response) connectionFailed();
    return exchange as Exchange & { response: Response };
  }

  return {
    connection,
    async open(id, { url, ...request }) {
      const exchange: Exchange = { abort: new AbortController() };
      exchanges.set(id, exchange);
      exchange.response = await send(url, {
        ...request,
        redirect: "manual",
        credentials: "omit",
        signal: exchange.abort.signal,
      }).catch(connectionFailed);
      const headers: Record<string, string> = {};
      exchange.response.headers.forEach((value, name) => {
        headers[name.toLowerCase()] = value;
      });
      return { status: exchange.response.status, headers };
    },
    async text(id) {
      const exchange = answered(id);
      return untilClosed(exchange, exchange.response.text());
    },
    async saveMore(id, path) {
      const exchange = answered(id);
      const reader = (exchange.reader ??= exchange.response.body?.getReader());
      if (!reader) return 0;
      const until = performance.now() + BATCH_MS;
      const parts: Uint8Array[] = [];
      let length = 0;
      try {
        while (!length || (length < BATCH_BYTES && performance.now() < until)) {
          const { value: part } = await untilClosed(exchange, reader.read());
          if (!part) break;
          parts.push(part);
          length += part.length;
        }
      } finally {
        // What arrived before a connection broke is worth keeping.
        if (length) await files.append(path, concatBytes(parts));
      }
      return length;
    },
    async close(id) {
      exchanges.get(id)?.abort.abort();
      exchanges.delete(id);
    },
  };
}
