const ROMAN = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});
const LARGEST_SPELLED = 3999;

function roman(number: number) {
  let rest = number;
  let text = "";
  for (const [letters, value] of ROMAN)
    for (; rest >= value; rest -= value) text += letters;
  return text;
}

/** After z come aa and bb, as word processors count. */
const letter = (number: number) =>
  String.fromCharCode(97 + ((number - 1) % 26)).repeat(Math.ceil(number / 26));

/** An item's number in the style that its list's first item has: "a", "A", "i", "I", or else digits. */
export function listNumber(number: number, style = "1"): string {
  if (!/^[ai]$/i.test(style) || !(number >= 1 && number <= LARGEST_SPELLED))
    return String(number);
  const text = /a/i.test(style) ? letter(number) : roman(number);
  return style === style.toUpperCase() ? text.toUpperCase() : text;
}
