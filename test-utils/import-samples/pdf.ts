const HELVETICA = "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>";
/** Not embedded, so only the Adobe-Japan1 character maps can tell its letters. */
const MINCHO = `<< /Type /Font /Subtype /Type0 /BaseFont /Ryumin-Light /Encoding /UniJIS-UTF16-H /DescendantFonts [
  << /Type /Font /Subtype /CIDFontType0 /BaseFont /Ryumin-Light /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 4 >>
     /FontDescriptor << /Type /FontDescriptor /FontName /Ryumin-Light /Flags 6 >> >> ] >>`;

export const latinAt = (x: number, y: number, text: string) =>
  `BT /L 10 Tf ${x} ${y} Td (${text}) Tj ET\n`;
export const japaneseAt = (x: number, y: number, text: string) =>
  `BT /J 10 Tf ${x} ${y} Td <${Buffer.from(text, "utf16le").swap16().toString("hex")}> Tj ET\n`;

export interface Scan {
  jpeg: Buffer;
  width: number;
  height: number;
  /** Drawing commands for the page, on which the picture is then small. */
  beside?: string;
}

/** Each page is its drawing commands, or a picture that fills it. */
export function pdf(pages: (string | Scan)[]): Uint8Array {
  const objects = ["<< /Type /Catalog /Pages 2 0 R >>", "", HELVETICA, MINCHO];
  const add = (object: string) => `${objects.push(object)} 0 R`;
  const stream = (content: string, keys = "") =>
    add(
      `<< ${keys} /Length ${content.length} >>\nstream\n${content}\nendstream`,
    );
  const kids = pages.map((page) => {
    const isText = typeof page === "string";
    const picture = isText
      ? ""
      : `/S ${stream(page.jpeg.toString("latin1"), `/Subtype /Image /Width ${page.width} /Height ${page.height} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`)}`;
    const contents = stream(
      isText
        ? page
        : page.beside
          ? `${page.beside}150 0 0 150 72 72 cm /S Do`
          : "612 0 0 792 0 0 cm /S Do",
    );
    return add(
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents ${contents} /Resources << /Font << /L 3 0 R /J 4 0 R >> /XObject << ${picture} >> >> >>`,
    );
  });
  objects[1] = `<< /Type /Pages /Count ${kids.length} /Kids [${kids.join(" ")}] >>`;

  let file = "%PDF-1.4\n";
  const places = objects.map((object, index) => {
    const place = `${String(file.length).padStart(10, "0")} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
    return place;
  });
  const size = objects.length + 1;
  return Buffer.from(
    `${file}xref\n0 ${size}\n0000000000 65535 f \n${places.join("")}trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${file.length}\n%%EOF\n`,
    "latin1",
  );
}
