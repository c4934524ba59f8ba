const BLUE = "#4361EE";

const shared = {
  accent: BLUE,
  accentWash: `${BLUE}29`,
  onAccent: "#FFFFFF",
  good: "#18A23B",
  goodWash: "#18A23B29",
  caution: "#FFAB1B",
  cautionWash: "#FFAB1B29",
  danger: "#FF3B13",
  dangerWash: "#FF3B1329",
  orange: "#F7931A",
  cyan: "#16BAC5",
};

/** Names that end in "Ink" are for text, and keep 4.5:1 on the page, on a card and on their own wash. */
const light = {
  ...shared,
  page: "#F4F5F6",
  card: "#FFFFFF",
  inset: "#F4F5F6",
  hairline: "#EEF0F1",
  fill: "#E9EBEC",
  well: "#E9EBEC",
  raised: "#FFFFFF",
  outline: "#7F888D",
  frost: "#F4F5F6C7",
  scrim: "#090A0B52",
  ripple: "#090A0B1A",
  inverted: "#242526",
  onInverted: "#FFFFFF",
  ink: "#090A0B",
  softInk: "#4C5357",
  faintInk: "#666E73",
  accentInk: "#3450D6",
  goodInk: "#0B6B24",
  cautionInk: "#855200",
  dangerInk: "#B52206",
};

export type Palette = typeof light;

const dark: Palette = {
  ...shared,
  page: "#090A0B",
  card: "#131516",
  inset: "#1D1F21",
  hairline: "#1D1F21",
  fill: "#27292C",
  well: "#131516",
  raised: "#27292C",
  outline: "#697176",
  frost: "#090A0BC7",
  scrim: "#000000A3",
  ripple: "#F4F5F61A",
  inverted: "#E4E5E6",
  onInverted: "#131516",
  ink: "#F4F5F6",
  softInk: "#AEB5B9",
  faintInk: "#8A9398",
  accentInk: "#8FA2F6",
  goodInk: "#4CCB6C",
  cautionInk: "#FFBB47",
  dangerInk: "#FF7C61",
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/** Hues that tell a record's speakers apart, each with its ink for either scheme. */
const VOICE_HUES = [
  { hue: BLUE, light: light.accentInk, dark: dark.accentInk },
  { hue: shared.orange, light: "#8A4A00", dark: "#FAB35C" },
  { hue: shared.cyan, light: "#06666D", dark: "#4FD3DC" },
  { hue: "#A04EE8", light: "#7526BA", dark: "#C998F5" },
  { hue: shared.good, light: light.goodInk, dark: dark.goodInk },
  { hue: "#E84393", light: "#A8165C", dark: "#F58CBE" },
];

export function voiceColors(index: number, scheme: Scheme) {
  const voice = VOICE_HUES[index % VOICE_HUES.length];
  return { wash: `${voice.hue}29`, ink: voice[scheme] };
}
