import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, useSyncExternalStore } from "react";
import { AccessibilityInfo, Keyboard, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useMessages } from "@/stores/messages";
import { corner, lift, space, themedStyles } from "@/theme";

import { Icon } from "../Icon";
import { Text } from "../Text";

const ABOVE_DOCK = 136;
const SHORTEST_STAY_MS = 3000;
const READING_MS_PER_CHARACTER = 70;

function onKeyboardChange(listener: () => void) {
  const events = [
    Keyboard.addListener("keyboardDidShow", listener),
    Keyboard.addListener("keyboardDidHide", listener),
  ];
  return () => events.forEach((event) => event.remove());
}

// The browser's Keyboard has no `metrics`, and is never visible.
const keyboardHeight = () =>
  Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;

export function MessagePill({
  text,
  failed,
}: {
  text: string;
  failed: boolean;
}) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const keyboard = useSyncExternalStore(onKeyboardChange, keyboardHeight);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const stay = Math.max(
      SHORTEST_STAY_MS * (failed ? 2 : 1),
      text.length * READING_MS_PER_CHARACTER,
    );
    const timer = setTimeout(
      () => useMessages.setState({ message: null }),
      stay,
    );
    return () => clearTimeout(timer);
  }, [text, failed]);
  return (
    <Animated.View
      entering={FadeIn.duration(200)}
      style={[
        styles.place,
        { bottom: Math.max(bottom, keyboard) + ABOVE_DOCK },
      ]}
    >
      <View role={failed ? "alert" : "status"} style={styles.pill}>
        {failed && <Icon glyph={TriangleAlert} size={18} tone="onInverted" />}
        <Text variant="label" tone="onInverted" style={styles.text}>
          {text}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  place: {
    position: "absolute",
    zIndex: 2,
    left: space.lg,
    right: space.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  pill: {
    maxWidth: "100%",
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.sheet,
    backgroundColor: palette.inverted,
    boxShadow: lift.popover,
  },
  text: { flexShrink: 1 },
}));
