import type { Archive } from "../archive/archive";
import { orderOfLocale } from "../chat/stamps";

const ACCOUNTING = (number: string) => `#,##0${number} ;(#,##0${number})`;

/** The formats that a workbook may use by number, without spelling them out. */
function builtInFormats(locale?: string): Record<string, string> {
  // These follow the reader's region, in a spreadsheet program too.
  const date = { mdy: "m/d/yyyy", dmy: "dd/mm/yyyy", ymd: "yyyy/m/d" }[
    orderOfLocale(locale)
  ];
  const asianDates = [
    27, 28, 29, 30, 31, 34, 35, 36, 50, 51, 52, 53, 54, 55, 56, 57, 58,
  ];
  return {
    ...Object.fromEntries(asianDates.map((id) => [id, "yyyy/m/d"])),
    ...Object.fromEntries(
      [5, 6, 37, 38, 41, 42].map((id) => [id, ACCOUNTING("")]),
    ),
    ...Object.fromEntries(
      [7, 8, 39, 40, 43, 44].map((id) => [id, ACCOUNTING(".00")]),
    ),
    1: "0",
    2: "0.00",
    3: "#,##0",
    4: "#,##0.00",
    9: "0%",
    10: "0.00%",
    11: "0.00E+00",
    12: "# ?/?",
    13: "# ??/??",
    14: date,
    15: "d-mmm-yy",
    16: "d-mmm",
    17: "mmm-yy",
    18: "h:mm AM/PM",
    19: "h:mm:ss AM/PM",
    20: "h:mm",
    21: "h:mm:ss",
    22: `${date} h:mm`,
    32: "h:mm",
    33: "h:mm:ss",
    45: "mm:ss",
    46: "[h]:mm:ss",
    47: "mm:ss.0",
    48: "##0.0E+0",
  };
}

const DAYS_FROM_1900_TO_1904 = 1462;

/** Returns a function that writes a stored number as a cell of a style shows it. */
export async function readCellFormats(
  archive: Archive,
  stylesPath: string,
  options: { locale?: string; countsFrom1904: boolean },
) {
  const { format, isDateFormat, isValidFormat } = await import("numfmt");
  const formats = builtInFormats(options.locale);
  const formatIds: string[] = [];
  let list = "";
  await archive.parse(stylesPath, {
    open(name, { numFmtId = "0", formatCode }) {
      if (name === "numFmts" || name === "cellXfs") list = name;
      if (list === "numFmts" && formatCode) formats[numFmtId] = formatCode;
      if (list === "cellXfs" && name === "xf") formatIds.push(numFmtId);
    },
    close(name) {
      if (name === list) list = "";
    },
  });

  return (value: number, style: number): string => {
    const pattern = formats[formatIds[style]];
    // "General" would round a long number to fit a column, and turn a phone number into 4.9E+12.
    if (!pattern || /^(general|@)$/i.test(pattern) || !isValidFormat(pattern))
      return String(+value.toPrecision(15));
    const isShifted =
      options.countsFrom1904 &&
      isDateFormat(pattern) &&
      !/\[[hms]/i.test(pattern);
    return format(pattern, isShifted ? value + DAYS_FROM_1900_TO_1904 : value);
  };
}
