import Trash from "lucide-react-native/icons/trash";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Icon, Tappable, Text } from "@/components/ui";
import { haptic } from "@/native/haptics";
import { space, themedStyles } from "@/theme";

const BUTTON_WIDTH = 96;
const SLIDE = { duration: 180 };
// A browser follows a drag with a click, which is no tap.
const CLICK_AFTER_DRAG_MS = 300;

interface Props {
  /** The list reuses rows; a new id closes this one. */
  id: string;
  onPress: () => void;
  onDelete?: () => unknown;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A row that slides left to show Delete. A long press and a screen reader's action do the same. */
export function SwipeToDelete({
  id,
  onPress,
  onDelete,
  style,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shift = useSharedValue(0);
  const [openId, setOpenId] = useState<string | null>(null);
  const [dragging, setDragging] = useState(false);
  const isOpen = openId === id;
  useEffect(() => shift.set(0), [id, shift]);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }],
  }));

  function settle(open: boolean) {
    shift.set(withTiming(open ? -BUTTON_WIDTH : 0, SLIDE));
    setOpenId(open ? id : null);
    setTimeout(() => setDragging(false), CLICK_AFTER_DRAG_MS);
  }

  function beginDrag() {
    setDragging(true);
    setOpenId(id);
  }

  const pan = Gesture.Pan()
    .enabled(!!onDelete)
    .activeOffsetX([-12, 12])
    .failOffsetY([-12, 12])
    .onStart(() => scheduleOnRN(beginDrag))
    .onChange(({ changeX }) =>
      shift.set(Math.min(0, Math.max(-BUTTON_WIDTH, shift.get() + changeX))),
    )
    .onEnd(({ velocityX }) =>
      scheduleOnRN(settle, shift.get() + velocityX / 10 < -BUTTON_WIDTH / 2),
    );

  function press() {
    if (dragging) return;
    if (isOpen) settle(false);
    else onPress();
  }

  function remove() {
    settle(false);
    haptic("medium");
    onDelete?.();
  }

  return (
    <View>
      {isOpen && (
        <Tappable onPress={remove} style={styles.button}>
          <Icon glyph={Trash} size={20} tone="danger" />
          <Text variant="caption" tone="danger" center>
            {t("common.delete")}
          </Text>
        </Tappable>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.front, slide]}>
          <Tappable
            onPress={press}
            style={style}
            {...(onDelete && {
              onLongPress: isOpen ? undefined : remove,
              accessibilityActions: [
                { name: "delete", label: t("common.delete") },
              ],
              onAccessibilityAction: remove,
            })}
          >
            {children}
          </Tappable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  front: { backgroundColor: palette.card },
  button: {
    position: "absolute",
    top: 0,
    bottom: 0,
    right: 0,
    width: BUTTON_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    backgroundColor: palette.dangerWash,
  },
}));
