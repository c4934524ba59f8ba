import { pace } from "@/utils";

import { flow, rolesOf } from "../markup/flow";
import { parseHtml } from "../markup/markup";
import { collectLines, type Line } from "../source";

const HTML = {
  endsAtInnerBlock: true,
  roles: rolesOf({
    paragraph:
      "main p div h1 h2 h3 h4 h5 h6 li dt dd pre blockquote caption figcaption section article header footer",
    row: "tr",
    cell: "td th",
    break: "br",
    hidden: "title script style template svg rt",
  }),
};

export async function readHtml(html: string): Promise<Line[]> {
  const { lines, add } = collectLines();
  await parseHtml(`<main>${html}</main>`, flow(HTML, add));
  return lines;
}

const CHUNK_LENGTH = 8000;
const FENCE = /^\s*(```|~~~)/;
const LINK_DEFINITION = /^ {0,3}\[[^\]^]+\]:\s/;

export async function readMarkdown(rows: string[]): Promise<Line[]> {
  const { Marked } = await import("marked");
  const escape = (text: string) =>
    text.replace(/&/g, "&amp;").replace(/</g, "&lt;");
  const markdown = new Marked({
    renderer: {
      code: ({ text }) => `<p>${escape(text).replace(/\n/g, "<br>")}</p>`,
      checkbox: ({ checked }) => (checked ? "☑ " : "☐ "),
      image: ({ text }) => escape(text),
    },
  });
  const links = rows
    .filter((row) => LINK_DEFINITION.test(row))
    .join("\n")
    .slice(0, CHUNK_LENGTH);
  // The parser cannot pause, so it is given a few blocks at a time.
  let html = "";
  let chunk = "";
  let isFenced = false;
  for (const [index, row] of rows.entries()) {
    chunk += `${row}\n`;
    if (FENCE.test(row)) isFenced = !isFenced;
    const next = rows[index + 1];
    const isBorder = !row && !isFenced && /^\S/.test(next ?? "");
    if (next !== undefined && !(isBorder && chunk.length > CHUNK_LENGTH))
      continue;
    html += markdown.parse(`${chunk}\n${isFenced ? "" : links}`, {
      async: false,
    });
    chunk = "";
    await pace();
  }
  return readHtml(html);
}
