import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { corner, themedStyles, TOUCH_TARGET } from "@/theme";

import { Icon } from "./Icon";
import { Tappable } from "./Tappable";

// The marks only draw a state. The row or button around one is the control.
interface MarkProps {
  on: boolean;
}

export function SwitchMark({ on }: MarkProps) {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? 16 : 0, { duration: 200 }) }],
  }));
  return (
    <View style={[styles.track, on && styles.on]}>
      <Animated.View style={[styles.thumb, slide]} />
    </View>
  );
}

export function RadioMark({ on }: MarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.box, styles.ring, on && styles.on]}>
      {on && <View style={styles.dot} />}
    </View>
  );
}

export function CheckMark({ on }: MarkProps) {
  const styles = useStyles();
  return (
    <View style={[styles.box, on && styles.on]}>
      {on && <Icon glyph={Check} size={16} tone="onAccent" />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => unknown;
}

/** A checkbox of its own, for a line whose text does something else when tapped. */
export function Checkbox({ label, checked, onChange }: CheckboxProps) {
  return (
    <Tappable
      round
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={useStyles().target}
    >
      <CheckMark on={checked} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    width: 40,
    height: 24,
    padding: 2,
    borderRadius: corner.round,
    backgroundColor: palette.outline,
  },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: corner.round,
    backgroundColor: palette.onAccent,
  },
  box: {
    width: 22,
    height: 22,
    borderRadius: corner.tight,
    borderWidth: 1.5,
    borderColor: palette.outline,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: { borderRadius: corner.round },
  on: { backgroundColor: palette.accent, borderColor: palette.accent },
  dot: {
    width: 9,
    height: 9,
    borderRadius: corner.round,
    backgroundColor: palette.onAccent,
  },
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
}));
