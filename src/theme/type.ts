import { Manrope_400Regular } from "@expo-google-fonts/manrope/400Regular";
import { Manrope_500Medium } from "@expo-google-fonts/manrope/500Medium";
import { Manrope_600SemiBold } from "@expo-google-fonts/manrope/600SemiBold";
import { PublicSans_400Regular } from "@expo-google-fonts/public-sans/400Regular";
import { PublicSans_500Medium } from "@expo-google-fonts/public-sans/500Medium";
import { PublicSans_600SemiBold } from "@expo-google-fonts/public-sans/600SemiBold";
import { Platform, type TextStyle } from "react-native";

export const FONT_FILES = {
  Manrope_400Regular,
  Manrope_500Medium,
  Manrope_600SemiBold,
  PublicSans_400Regular,
  PublicSans_500Medium,
  PublicSans_600SemiBold,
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
  heading: face("Manrope_600SemiBold", 24, 32),
  subheading: face("Manrope_500Medium", 20, 28),
  title: face("Manrope_600SemiBold", 18, 24),
  reading: face("PublicSans_400Regular", 17, 27),
  body: face("PublicSans_400Regular", 16, 24),
  strong: face("PublicSans_600SemiBold", 16, 22),
  detail: face("PublicSans_400Regular", 14, 20),
  label: face("PublicSans_500Medium", 14, 20),
  action: face("PublicSans_600SemiBold", 14, 20),
  caption: face("PublicSans_500Medium", 12, 17),
};

export type TypeRole = keyof typeof TYPE_SCALE;
