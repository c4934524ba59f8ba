import { Text as Span } from "react-native";

import type { TextPart } from "@/services/recall/search";
import { usePalette } from "@/theme";

/** Goes inside a Text. */
export function Marked({
  parts,
  plainInk,
}: {
  parts: TextPart[];
  /** For a text that may be washed itself, where the accent would be too faint. */
  plainInk?: boolean;
}) {
  const { ink, accentInk, accentWash } = usePalette();
  return parts.map(({ text, isMatch }, at) =>
    isMatch ? (
      <Span
        key={at}
        testID="match"
        style={{
          color: plainInk ? ink : accentInk,
          backgroundColor: accentWash,
        }}
      >
        {text}
      </Span>
    ) : (
      text
    ),
  );
}
