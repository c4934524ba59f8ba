import { useTranslation } from "react-i18next";
import { Text as Span } from "react-native";

import { usePalette } from "@/theme";

/** Stands in running text for speech that could not be made out. */
export function UnclearMark() {
  const { t } = useTranslation();
  const { accentInk } = usePalette();
  return (
    <Span style={{ color: accentInk, textDecorationLine: "underline" }}>
      [{t("speech.unclear")}]
    </Span>
  );
}
