import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Manrope_400Regular } from "@expo-google-fonts/manrope/400Regular";
import { Manrope_500Medium } from "@expo-google-fonts/manrope/500Medium";
import { Manrope_600SemiBold } from "@expo-google-fonts/manrope/600SemiBold";
import { Platform, type TextStyle } from "react-native";

export const FONT_FILES = {
  Manrope_400Regular,
  Manrope_500Medium,
  Manrope_600SemiBold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
};

// For other scripts, phones find a system face of the same weight by themselves. Browsers must be told.
const inBrowser = (font: string) => ({
  fontFamily: `${font}, system-ui, sans-serif`,
  fontWeight: /\d+/.exec(font)![0] as TextStyle["fontWeight"],
  fontSynthesis: "none",
});

const face = (
  font: keyof typeof FONT_FILES,
  fontSize: number,
  lineHeight: number,
): TextStyle => ({
  ...(Platform.OS === "web" ? inBrowser(font) : { fontFamily: font }),
  fontSize,
  lineHeight,
  letterSpacing: fontSize > 12 ? fontSize / -100 : 0,
});

export const TYPE_SCALE = {
  timer: face("Manrope_400Regular", 50, 62),
  figure: face("Manrope_500Medium", 30, 38),
  heading: face("Manrope_600SemiBold", 24, 31),
  subheading: face("Manrope_500Medium", 20, 28),
  title: face("Manrope_600SemiBold", 18, 24),
  reading: face("Inter_400Regular", 16, 26),
  body: face("Inter_400Regular", 16, 24),
  item: face("Inter_500Medium", 16, 22),
  strong: face("Inter_600SemiBold", 16, 22),
  detail: face("Inter_400Regular", 14, 20),
  label: face("Inter_500Medium", 14, 20),
  action: face("Inter_600SemiBold", 14, 20),
  footnote: face("Inter_400Regular", 13, 18),
  caption: face("Inter_500Medium", 12, 17),
};

export type TypeRole = keyof typeof TYPE_SCALE;
