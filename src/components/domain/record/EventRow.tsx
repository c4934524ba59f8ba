import Bookmark from "lucide-react-native/icons/bookmark";
import MicOff from "lucide-react-native/icons/mic-off";
import Pause from "lucide-react-native/icons/pause";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import type { TranscriptRow } from "@/services/library/timeline";
import { space, themedStyles } from "@/theme";
import { formatDuration } from "@/utils";

const GAP_ICONS = { call: Phone, pause: Pause, stall: MicOff };

/** A marker or a gap, as a rule between the cards. */
export function EventRow({
  event,
}: {
  event: Exclude<TranscriptRow, { kind: "line" }>;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const isMarker = event.kind === "marker";
  const tone = isMarker ? "caution" : "faint";
  return (
    <View style={styles.event}>
      <View style={styles.rule} />
      <Icon
        glyph={isMarker ? Bookmark : GAP_ICONS[event.reason]}
        size={14}
        tone={tone}
        filled={isMarker}
      />
      <Text variant="caption" tone={tone} style={styles.text}>
        {isMarker
          ? t("record.markerAt", { time: formatDuration(event.atMs) })
          : t(`record.gap.${event.reason}`, {
              length: format.span(event.lengthMs),
            })}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  event: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  rule: {
    flex: 1,
    minWidth: space.sm,
    height: 1,
    backgroundColor: palette.fill,
  },
  text: { flexShrink: 1 },
}));
