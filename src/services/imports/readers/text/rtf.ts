import { pace } from "@/utils";
import { notice } from "@/localization/import-notices";

import {
  MOST_NESTING,
  requireCharactersWithin,
  UnreadableFile,
} from "../../limits";
import {
  collectLines,
  rowText,
  sourceOf,
  STRUCK,
  type Source,
} from "../source";

const TOKEN =
  /\\([a-zA-Z]+)(-?\d+)? ?|\\'([\da-fA-F]{2})|\\([^])|([{}])|[\r\n\0]+|([^\\{}\r\n\0]{1,4000})/y;
const TOKENS_BETWEEN_PAUSES = 1000;
const MOST_HELD_BYTES = 4000;

const HIDDEN_GROUPS = new Set(
  "colortbl stylesheet info pict objdata fldinst listtable listoverridetable revtbl filetbl shprslt nonshppict sp xe tc".split(
    " ",
  ),
);
/** Optional groups that hold text all the same. */
const SHOWN_GROUPS = new Set(["shpinst", "footnote", "shptxt"]);
/** Groups whose text stands apart from the paragraph that holds them. */
const ASIDES = /^(footnote|shptxt|header[lrf]?|footer[lrf]?)$/;

const CHARACTERS = new Map(
  Object.entries({
    line: "\n",
    column: " ",
    qmspace: " ",
    tab: " ",
    emdash: "—",
    endash: "–",
    emspace: " ",
    enspace: " ",
    bullet: "•",
    lquote: "‘",
    rquote: "’",
    ldblquote: "“",
    rdblquote: "”",
    nestcell: " ",
    "~": " ",
    _: "-",
  }),
);

const CODE_PAGES: Record<number, string> = {
  932: "shift_jis",
  936: "gb18030",
  949: "euc-kr",
  950: "big5",
  10000: "macintosh",
  65001: "utf-8",
};
const CHARSET_PAGES: Record<number, number> = {
  0: 1252,
  77: 10000,
  128: 932,
  129: 949,
  134: 936,
  136: 950,
  161: 1253,
  162: 1254,
  163: 1258,
  177: 1255,
  178: 1256,
  186: 1257,
  204: 1251,
  222: 874,
  238: 1250,
};
const encodingOf = (page: number) =>
  CODE_PAGES[page] ??
  `windows-${page === 874 || (page >= 1250 && page <= 1258) ? page : 1252}`;

interface Group {
  isHidden: boolean;
  isDeleted?: boolean;
  isStruck?: boolean;
  inFontTable: boolean;
  font?: number;
  /** How many characters stand in for each \u, for older readers. */
  standIns: number;
  out: { text: string; cells: string[]; inTable: boolean };
}

const noText = (): Group["out"] => ({ text: "", cells: [], inTable: false });

/** The RTF libraries all need Node's streams or a browser's document, which a phone lacks. */
export async function readRtf(file: Uint8Array): Promise<Source> {
  const { TextDecoder, isomorphicDecode } =
    await import("@exodus/bytes/encoding.js");
  const source: string = isomorphicDecode(file);
  const collector = collectLines();
  const add = (text: string) =>
    collector.add(text.replaceAll(STRUCK + STRUCK, ""));
  let hasPictures = false;
  const fontPages = new Map<number | undefined, number>();
  const outer: Group[] = [];
  let group: Group = {
    isHidden: false,
    inFontTable: false,
    standIns: 1,
    out: noText(),
  };
  let page = 1252;
  let defaultFont = 0;
  let toSkip = 0;
  let isOptional = false;
  let bytes: number[] = [];

  function write(text: string) {
    const { isHidden, isDeleted, inFontTable, isStruck, out } = group;
    if (isHidden || isDeleted || inFontTable) return;
    out.text += isStruck ? STRUCK + text + STRUCK : text;
    requireCharactersWithin(out.text.length);
  }
  function decodeBytes() {
    if (!bytes.length) return;
    const fontPage = fontPages.get(group.font ?? defaultFont);
    write(
      new TextDecoder(encodingOf(fontPage ?? page)).decode(
        Uint8Array.from(bytes),
      ),
    );
    bytes = [];
  }
  function addBytes(text: string) {
    const skipped = Math.min(toSkip, text.length);
    toSkip -= skipped;
    if (group.isHidden) return;
    const rest = text.slice(skipped);
    if (!bytes.length && !/[^\0-\x7f]/.test(rest)) write(rest);
    else for (let i = 0; i < rest.length; i++) bytes.push(rest.charCodeAt(i));
    // After a space no character is half read.
    if (bytes.length > MOST_HELD_BYTES && bytes.at(-1) === 0x20) decodeBytes();
  }
  function endParagraph({ out } = group) {
    if (out.inTable) return write(" ");
    add(out.text);
    out.text = "";
  }

  function obey(word: string, value: number) {
    const { out } = group;
    if (HIDDEN_GROUPS.has(word) || (isOptional && !SHOWN_GROUPS.has(word)))
      group.isHidden = true;
    isOptional = word === "*";
    hasPictures ||= word === "pict" || word === "NeXTGraphic";
    if (word === "bin") TOKEN.lastIndex += Math.max(0, value);
    else if (word === "uc") group.standIns = value;
    else if (word === "u") {
      write(String.fromCharCode(value & 0xffff));
      toSkip = group.standIns;
    } else if (group.isHidden) return;
    else if (word === "ansicpg") page = value;
    else if (word === "deff") defaultFont = value;
    else if (word === "fonttbl") group.inFontTable = true;
    else if (word === "f") group.font = value;
    else if (word === "plain")
      group = { ...group, font: undefined, isDeleted: false, isStruck: false };
    else if (word === "fcharset" && CHARSET_PAGES[value])
      fontPages.set(group.font, CHARSET_PAGES[value]);
    else if (word === "deleted") group.isDeleted = value !== 0;
    else if (/^striked?$/.test(word)) group.isStruck = value !== 0;
    else if (word === "intbl" || word === "pard")
      out.inTable = word === "intbl";
    else if (word === "cell") {
      out.cells.push(out.text);
      out.text = "";
    } else if (word === "row") add(rowText(out.cells.splice(0)));
    else if (/^(par|sect|page|[\r\n])$/.test(word)) endParagraph();
    else if (ASIDES.test(word)) group.out = noText();
    else write(CHARACTERS.get(word) ?? "");
  }

  for (let at = source.indexOf("{"), count = 1; ; count++) {
    if (count % TOKENS_BETWEEN_PAUSES === 0) await pace();
    TOKEN.lastIndex = at;
    const token = TOKEN.exec(source);
    if (!token) throw new UnreadableFile("damaged");
    const [, word, value = "1", hex, symbol, brace, text] = token;
    if (hex) addBytes(String.fromCharCode(parseInt(hex, 16)));
    else if (text ?? (symbol && "\\{}".includes(symbol)))
      addBytes(text ?? symbol);
    else if (word ?? symbol ?? brace) {
      decodeBytes();
      toSkip = 0;
      if (brace === "{") {
        if (outer.push(group) > MOST_NESTING)
          throw new UnreadableFile("damaged");
        group = { ...group };
      } else if (brace === "}") {
        const { out } = group;
        group = outer.pop()!;
        if (out !== group.out || !outer.length)
          add(rowText([...out.cells, out.text]));
        if (!outer.length) break;
      } else obey(word ?? symbol, +value);
    }
    at = TOKEN.lastIndex;
  }
  return sourceOf(collector.lines, {
    type: "document",
    notices: hasPictures ? [notice("pictures")] : [],
  });
}
