import { pace } from "@/utils";

import { MOST_NESTING, UnreadableFile } from "../../limits";

export type Attributes = Record<string, string | undefined>;

/** Names come without their namespace prefix, which differs from one program to the next. */
export interface MarkupHandler {
  open?(name: string, attributes: Attributes): void;
  text?(text: string): void;
  close?(name: string): void;
}

const SLICE_LENGTH = 16_000;

const localName = (name: string) => name.slice(name.indexOf(":") + 1);

/** The value of the attribute with this name after any prefix. */
export function prefixed(attributes: Attributes, name: string) {
  for (const key in attributes)
    if (key.endsWith(`:${name}`)) return attributes[key];
  return undefined;
}

/** Parses as the text arrives, and builds no tree. */
export async function startParsing(
  handler: MarkupHandler,
  language: "xml" | "html",
) {
  const { Parser } = await import("htmlparser2");
  let depth = 0;
  let hasRoot = false;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        // Each element costs the parser as much as it is deep.
        if (++depth > MOST_NESTING) throw new UnreadableFile("damaged");
        hasRoot = true;
        handler.open?.(localName(name), attributes);
      },
      ontext: handler.text,
      onclosetag(name) {
        depth--;
        handler.close?.(localName(name));
      },
    },
    { xmlMode: language === "xml" },
  );
  return {
    async write(text: string) {
      for (let start = 0; start < text.length; start += SLICE_LENGTH) {
        parser.write(text.slice(start, start + SLICE_LENGTH));
        await pace();
      }
    },
    end() {
      // An XML part that is empty or stops halfway has lost words.
      if (language === "xml" && (depth || !hasRoot))
        throw new UnreadableFile("damaged");
      parser.end();
    },
  };
}

export async function parseHtml(html: string, handler: MarkupHandler) {
  const parser = await startParsing(handler, "html");
  await parser.write(html);
  parser.end();
}
