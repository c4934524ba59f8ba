import type { Token } from "markdown-it";

import { pace } from "@/utils";

import { collectLines, rowText, STRUCK, type SourceLine } from "../source";

/** The parser cannot pause, so it is given a few blocks at a time, and is cut off at the longer length. */
const CHUNK_LENGTH = 8000;
const LONGEST_CHUNK = 32_000;
/** The parser drops what lies deeper. */
const DEEPEST_LEVEL = 100;

const FENCE = /^\s*(`{3,}(?=[^`]*$)|~{3,})/;
const UNDER_TABLE_HEADINGS = /^(?=.*\|)(?=.*-)[\s|:-]+$/;
const CHECKBOX = /^\[([ xX])\] /;
const IN_WORD = /[A-Za-z\d]/;

const cellsOf = (row: string) =>
  row
    .trim()
    .replace(/^\|/, "")
    .replaceAll("\\|", "\0")
    .split("|")
    .map((cell) => cell.replaceAll("\0", "|"));

const withAddress = (words: string, token: Token) => {
  const address = token.attrGet("href") ?? token.attrGet("src");
  const more = [address, token.attrGet("title")].filter(Boolean).join(" ");
  // A picture that is written into the file has no address to tell.
  const isSaid = !more || more.endsWith(words) || more.startsWith("data:");
  return isSaid && words ? "" : ` (${more})`;
};

/** A paragraph's words without the marks of emphasis. A link keeps its address. */
function wordsOf(tokens: Token[]): string {
  let text = "";
  let link: { token: Token; start: number } | undefined;
  tokens.forEach((token, index) => {
    const { type, content, markup } = token;
    if (type === "softbreak") text += " ";
    else if (type === "hardbreak") text += "\n";
    else if (type === "s_open" || type === "s_close") text += STRUCK;
    else if (type === "link_open") link = { token, start: index };
    else if (type === "link_close" && link) {
      const shown = tokens.slice(link.start, index).map((part) => part.content);
      text += withAddress(shown.join(""), link.token);
    } else if (type === "image")
      text += wordsOf(token.children ?? []) + withAddress(content, token);
    else if (/^(em|strong)_/.test(type)) {
      // As in 2*3*4.
      const before = tokens[index - 1]?.content.at(-1) ?? "";
      const after = tokens[index + 1]?.content[0] ?? "";
      if (IN_WORD.test(before) && IN_WORD.test(after)) text += markup;
    } else text += content;
  });
  return text;
}

/** Keeps every word in its order. What looks like HTML, and a link's definition, stay as they were typed. */
export async function readMarkdown(rows: string[]): Promise<SourceLine[]> {
  const { default: MarkdownIt } = await import("markdown-it");
  // The parser's tables drop the cells that have no heading.
  const parser = new MarkdownIt().disable(["reference", "table"]);
  parser.normalizeLink = parser.normalizeLinkText = (address) => address;
  parser.validateLink = () => true;
  const { lines, add } = collectLines();

  function addBlocks(markdown: string) {
    const tokens = parser.parse(markdown, {});
    if (tokens.some(({ level }) => level >= DEEPEST_LEVEL - 2))
      return markdown.split("\n").forEach((row) => add(row));
    let numbers = "";
    const addNumbered = (text: string) => {
      add(numbers + text);
      numbers = "";
    };
    for (const { type, info, markup, content, children } of tokens) {
      if (type === "list_item_open" && info) numbers += `${info}${markup} `;
      else if (type === "list_item_close") addNumbered("");
      else if (type === "fence" || type === "code_block")
        addNumbered(`${info}\n${content}`);
      else if (children)
        addNumbered(
          wordsOf(children).replace(CHECKBOX, (_, mark: string) =>
            mark === " " ? "☐ " : "☑ ",
          ),
        );
    }
  }
  const cellWords = (cell: string) =>
    wordsOf(parser.parseInline(cell, {})[0].children ?? []);

  let chunk = "";
  let fence = "";
  let isInTable = false;
  function endChunk() {
    if (chunk) addBlocks(chunk);
    chunk = fence && `${fence}\n`;
  }

  for (const [index, row] of rows.entries()) {
    const next = rows[index + 1] ?? "";
    isInTable =
      !fence &&
      row.includes("|") &&
      (isInTable || UNDER_TABLE_HEADINGS.test(next));
    if (row.length > LONGEST_CHUNK) {
      endChunk();
      add(row);
    } else if (isInTable) {
      endChunk();
      if (!UNDER_TABLE_HEADINGS.test(row))
        add(rowText(cellsOf(row).map(cellWords)));
    } else {
      chunk += `${row}\n`;
      const mark = FENCE.exec(row)?.[1];
      if (mark && !fence) fence = mark;
      else if (mark?.startsWith(fence)) fence = "";
      const isBorder = !row && !fence && /^\S/.test(next);
      if (chunk.length < (isBorder ? CHUNK_LENGTH : LONGEST_CHUNK)) continue;
      endChunk();
    }
    await pace();
  }
  endChunk();
  return lines;
}
