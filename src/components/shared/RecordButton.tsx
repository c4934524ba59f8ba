import { View } from "react-native";

import { Icon, Tappable, type Glyph } from "@/components/ui";
import { corner, lift, themedStyles } from "@/theme";

interface Props {
  /** Read by screen readers. */
  label: string;
  icon: Glyph;
  /** Blue and glowing, as while recording. */
  live?: boolean;
  filled?: boolean;
  onPress: () => unknown;
}

/** The large round button in the middle of a dock. */
export function RecordButton({ label, icon, live, filled, onPress }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, live && styles.live]}>
      <Tappable
        aria-label={label}
        onPress={() => onPress()}
        style={styles.face}
      >
        <Icon
          glyph={icon}
          size={filled ? 22 : 28}
          tone={live ? "onAccent" : "onInverted"}
          filled={filled}
        />
      </Tappable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  disc: {
    width: 72,
    height: 72,
    borderRadius: corner.round,
    backgroundColor: palette.inverted,
    boxShadow: lift.control,
  },
  live: {
    backgroundColor: palette.accent,
    boxShadow: `0 0 24px ${palette.accent}80`,
  },
  face: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.round,
    overflow: "hidden",
  },
}));
