// The model was trained on up to 128 tokens: about 450 letters, or 150 Chinese characters.
const MOST_WEIGHT = 450;
const DENSE_SCRIPTS_FROM = 0x0900;

/** Cuts a text, at spaces where it has them, into pieces that the model reads whole. */
export function windowsOf(given: string): string[] {
  // The tokenizer expands ligatures, so they are counted expanded.
  const text = given.normalize("NFKC").trim();
  const windows: string[] = [];
  let start = 0;
  let space = 0;
  let weight = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code <= 0x20) space = at;
    weight += code < DENSE_SCRIPTS_FROM ? 1 : 3;
    const isInsidePair = code >= 0xdc00 && code <= 0xdfff;
    if (weight <= MOST_WEIGHT || isInsidePair) continue;
    const end = space > (start + at) / 2 ? space : at;
    windows.push(text.slice(start, end));
    start = end;
    at = end - 1;
    weight = 0;
  }
  windows.push(text.slice(start));
  const spoken = windows.filter((piece) => piece.trim());
  return spoken.length ? spoken : ["."];
}
