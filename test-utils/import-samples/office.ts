import { strToU8, zipSync } from "fflate";

const TYPES =
  "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

export const zipOf = (entries: Record<string, string | Uint8Array>) =>
  zipSync(
    Object.fromEntries(
      Object.entries(entries).map(([name, content]) => [
        name,
        typeof content === "string" ? strToU8(content) : content,
      ]),
    ),
    { mtime: "2020-01-01" },
  );

const relations = (targets: [type: string, target: string][]) =>
  `<Relationships>${targets.map(([type, target], index) => `<Relationship Id="r${index}" Type="${TYPES}/${type}" Target="${target}"/>`).join("")}</Relationships>`;

const officeFile = (main: string, parts: Record<string, string>) =>
  zipOf({
    "_rels/.rels": relations([["officeDocument", main]]),
    "docProps/core.xml":
      "<cp:coreProperties><dcterms:modified>2023-04-05T06:07:08Z</dcterms:modified></cp:coreProperties>",
    ...parts,
  });

export const wordParagraph = (text: string) =>
  `<w:p><w:pPr><w:spacing w:after="120"/></w:pPr><w:r><w:rPr><w:sz w:val="22"/></w:rPr><w:t>${text}</w:t></w:r></w:p>`;

export const docx = (body: string, footer = "") =>
  officeFile("word/document.xml", {
    "word/document.xml": `<w:document><w:body>${body}</w:body></w:document>`,
    "word/_rels/document.xml.rels": relations([["footer", "footer1.xml"]]),
    "word/footer1.xml": `<w:ftr>${wordParagraph(footer)}</w:ftr>`,
  });

/** The slides' files are numbered backwards, as after they were dragged into another order. */
export function pptx(slides: string[][]) {
  const names = slides.map(
    (_, index) => `slides/slide${slides.length - index}.xml`,
  );
  const shape = (text: string) =>
    `<p:sp><p:txBody><a:p><a:r><a:t>${text}</a:t></a:r></a:p></p:txBody></p:sp>`;
  return officeFile("ppt/presentation.xml", {
    "ppt/presentation.xml": `<p:presentation>${names.map((_, index) => `<p:sldId id="${index}" r:id="r${index}"/>`).join("")}</p:presentation>`,
    "ppt/_rels/presentation.xml.rels": relations(
      names.map((name) => ["slide", name]),
    ),
    ...Object.fromEntries(
      names.map((name, index) => [
        `ppt/${name}`,
        `<p:sld>${slides[index].map(shape).join("")}</p:sld>`,
      ]),
    ),
  });
}

type Cell = string | number | null | [value: number, format: string];

export function xlsx(
  sheetName: string,
  rows: Cell[][],
  { date1904 = false } = {},
) {
  const strings: string[] = [];
  const formats = [
    ...new Set(
      rows.flat().flatMap((cell) => (Array.isArray(cell) ? cell[1] : [])),
    ),
  ];
  function cellOf(cell: Cell, reference: string) {
    if (cell === null) return "";
    if (typeof cell === "string")
      return `<c r="${reference}" t="s"><v>${strings.push(cell) - 1}</v></c>`;
    const [value, format] = Array.isArray(cell) ? cell : [cell, ""];
    return `<c r="${reference}" s="${formats.indexOf(format) + 1}"><f>A1</f><v>${value}</v></c>`;
  }
  const sheet = rows.map(
    (row, y) =>
      `<row>${row.map((cell, x) => cellOf(cell, String.fromCharCode(65 + x) + (y + 1))).join("")}</row>`,
  );
  return officeFile("xl/workbook.xml", {
    "xl/workbook.xml": `<workbook><workbookPr date1904="${date1904}"/><sheet name="${sheetName}" r:id="r0"/></workbook>`,
    "xl/_rels/workbook.xml.rels": relations([
      ["worksheet", "/xl/sheet1.xml"],
      ["sharedStrings", "strings.xml"],
      ["styles", "styles.xml"],
    ]),
    "xl/sheet1.xml": `<worksheet><sheetData>${sheet.join("")}</sheetData></worksheet>`,
    "xl/strings.xml": `<sst>${strings.map((text) => `<si><t>${text}</t><rPh><t>ヨミ</t></rPh></si>`).join("")}</sst>`,
    "xl/styles.xml": `<styleSheet><numFmts>${formats.map((code, index) => `<numFmt numFmtId="${164 + index}" formatCode='${code}'/>`).join("")}</numFmts>
      <cellXfs><xf numFmtId="0"/>${formats.map((_, index) => `<xf numFmtId="${164 + index}"/>`).join("")}</cellXfs></styleSheet>`,
  });
}

export const odt = (body: string, manifest = "") =>
  zipOf({
    "META-INF/manifest.xml": `<manifest:manifest>${manifest}</manifest:manifest>`,
    "content.xml": `<office:document-content><office:body><office:text text:use-soft-page-breaks="true">${body}</office:text></office:body></office:document-content>`,
  });
