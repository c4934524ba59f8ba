import Bookmark from "lucide-react-native/icons/bookmark";
import MicOff from "lucide-react-native/icons/mic-off";
import Pause from "lucide-react-native/icons/pause";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Tappable, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import type { Gap, Marker } from "@/services/database";
import { corner, space, themedStyles, TOUCH_TARGET } from "@/theme";
import { formatDuration } from "@/utils";

const GAP_ICONS = { call: Phone, pause: Pause, stall: MicOff };

/** A rule between the cards, where nothing was recorded. */
export function GapRow({ gap: { reason, lengthMs } }: { gap: Gap }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  return (
    <View style={styles.event}>
      <View style={styles.rule} />
      <Icon glyph={GAP_ICONS[reason]} size={14} tone="faint" />
      <Text variant="caption" tone="faint" style={styles.text}>
        {t(`record.gap.${reason}`, { length: format.span(lengthMs) })}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

interface MarkerProps {
  marker: Marker;
  chosen: boolean;
  onPress: () => void;
}

export function MarkerRow({ marker, chosen, onPress }: MarkerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = formatDuration(marker.atMs);
  return (
    <Tappable role="link" onPress={onPress} style={styles.event}>
      <View style={styles.rule} />
      <View style={[styles.flag, chosen && styles.chosen]}>
        <Icon filled glyph={Bookmark} size={14} tone="caution" />
        <Text variant="caption" tone="caution" style={styles.text}>
          {marker.label
            ? `${time} · ${marker.label}`
            : t("record.markerAt", { time })}
        </Text>
      </View>
      <View style={styles.rule} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  event: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingBottom: space.sm,
  },
  rule: {
    flex: 1,
    minWidth: space.sm,
    height: 1,
    backgroundColor: palette.fill,
  },
  flag: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corner.panel,
  },
  chosen: { backgroundColor: palette.cautionWash },
  text: { flexShrink: 1 },
}));
