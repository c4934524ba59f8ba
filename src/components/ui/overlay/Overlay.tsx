import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import { corner, space, usePalette } from "@/theme";

import { InTopBar } from "../Button";

const IOS_DISMISSAL_MS = 350;
const CLOSING_DRAG = 96;
const SPRING = { duration: 280, dampingRatio: 1 };
let settledAt = 0;

/** iOS refuses to present or dismiss anything while a modal is still going away. */
export function afterOverlays(present: () => void) {
  const timer = setTimeout(present, Math.max(0, settledAt - Date.now()));
  return () => clearTimeout(timer);
}

export async function overlaysSettled() {
  if (settledAt > Date.now()) await new Promise<void>(afterOverlays);
}

export function noteOverlayClosed() {
  if (Platform.OS === "ios") settledAt = Date.now() + IOS_DISMISSAL_MS;
}

interface Props {
  label: string;
  onClose: () => void;
  /** Places the panel in the window. */
  layout: StyleProp<ViewStyle>;
  panel: StyleProp<ViewStyle>;
  /** How far the panel rises as it appears. */
  rise: number;
  clear?: boolean;
  /** The top of a sheet. It gets a grabber, and dragging it down closes the sheet. */
  grip?: ReactNode;
  /** Drawn over the panel. */
  above?: ReactNode;
  children: ReactNode;
}

/** What sheets, dialogs and menus share. It shows for as long as it is mounted. */
export function Overlay({
  label,
  onClose,
  layout,
  panel,
  rise,
  clear,
  grip,
  above,
  children,
}: Props) {
  const { t } = useTranslation();
  const { grabber, scrim } = usePalette();
  const [presented, setPresented] = useState(Platform.OS !== "ios");
  useEffect(() => afterOverlays(() => setPresented(true)), []);
  useEffect(() => noteOverlayClosed, []);

  const arrival = useSharedValue(0);
  useEffect(() => {
    if (presented) arrival.set(withSpring(1, SPRING));
  }, [presented, arrival]);
  const dragged = useSharedValue(0);
  // It springs back even so, since closing may first ask about typed text.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, finished) => {
      if (finished && translationY + velocityY / 10 > CLOSING_DRAG) onClose();
      dragged.set(withSpring(0, SPRING));
    });
  const fade = useAnimatedStyle(() => ({ opacity: arrival.get() }));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - arrival.get()) * rise + dragged.get() }],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={presented}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* Android finds no gesture in a modal that lacks a root of its own. */}
      <GestureHandlerRootView>
        <InTopBar value={false}>
          {!clear && (
            <Animated.View
              style={[
                StyleSheet.absoluteFill,
                { backgroundColor: scrim },
                fade,
              ]}
            />
          )}
          <KeyboardAvoidingView behavior="padding" style={styles.window}>
            <Animated.View
              style={[styles.window, layout]}
              onAccessibilityEscape={onClose}
            >
              <Animated.View style={[styles.panel, panel, slide]}>
                {grip && (
                  <GestureDetector gesture={drag}>
                    <View collapsable={false}>
                      <View
                        style={[styles.grabber, { backgroundColor: grabber }]}
                      />
                      {grip}
                    </View>
                  </GestureDetector>
                )}
                {children}
              </Animated.View>
              <Pressable
                role="button"
                aria-label={t("common.dismiss")}
                onPress={onClose}
                style={StyleSheet.absoluteFill}
              />
            </Animated.View>
            {above}
          </KeyboardAvoidingView>
        </InTopBar>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  grabber: {
    width: 36,
    height: 5,
    marginTop: space.sm,
    alignSelf: "center",
    borderRadius: corner.round,
  },
  panel: { zIndex: 1, flexShrink: 1 },
});
