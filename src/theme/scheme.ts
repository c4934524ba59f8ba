import { createContext, use } from "react";
import { StyleSheet } from "react-native";

import { PALETTES, type Palette, type Scheme } from "./palette/palette";

export const SchemeContext = createContext<Scheme>("light");

export const useScheme = () => use(SchemeContext);
export const usePalette = () => PALETTES[useScheme()];

/** Builds a style sheet once for each scheme, and returns the hook that picks one. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (palette: Palette) => Sheet,
) {
  const sheets: Partial<Record<Scheme, Sheet>> = {};
  const sheetFor = (scheme: Scheme) =>
    (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
