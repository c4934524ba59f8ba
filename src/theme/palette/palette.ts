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
  page: "#F5F5F8",
  card: "#FFFFFF",
  inset: "#F5F5F8",
  hairline: "#F0F0F4",
  fill: "#E9E9EE",
  well: "#E9E9EE",
  raised: "#FFFFFF",
  outline: "#84858D",
  highlight: `${BLUE}29`,
  grabber: "#C8C8CE",
  scrim: "#07070852",
  ripple: "#0707081A",
  inverted: "#1E2226",
  onInverted: "#FFFFFF",
  ink: "#0F1214",
  softInk: "#4A4F57",
  faintInk: "#686B74",
  accentInk: "#3450D6",
  goodInk: "#0B6B24",
  cautionInk: "#855200",
  dangerInk: "#B52206",
};

export type Palette = typeof light;

const dark: Palette = {
  ...shared,
  page: "#070708",
  card: "#0F1214",
  inset: "#1A1D21",
  hairline: "#1A1D21",
  fill: "#22262B",
  well: "#0F1214",
  raised: "#22262B",
  outline: "#6C6F78",
  highlight: `${BLUE}52`,
  grabber: "#3A3F45",
  scrim: "#000000A3",
  ripple: "#F5F5F81A",
  inverted: "#F0F0F4",
  onInverted: "#0F1214",
  ink: "#F5F5F8",
  softInk: "#B0B1B8",
  faintInk: "#8E9099",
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
