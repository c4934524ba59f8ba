import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import { usePalette } from "@/theme";

const IOS_DISMISSAL_MS = 350;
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
  above,
  children,
}: Props) {
  const { t } = useTranslation();
  const { scrim } = usePalette();
  const [presented, setPresented] = useState(Platform.OS !== "ios");
  useEffect(() => afterOverlays(() => setPresented(true)), []);
  useEffect(() => noteOverlayClosed, []);

  const arrival = useSharedValue(0);
  useEffect(() => {
    if (presented)
      arrival.set(withSpring(1, { duration: 280, dampingRatio: 1 }));
  }, [presented, arrival]);
  const fade = useAnimatedStyle(() => ({ opacity: arrival.get() }));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - arrival.get()) * rise }],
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
      {!clear && (
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: scrim }, fade]}
        />
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.window}>
        <Animated.View
          style={[styles.window, layout]}
          onAccessibilityEscape={onClose}
        >
          <Animated.View style={[styles.panel, panel, slide]}>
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
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  panel: { zIndex: 1, flexShrink: 1 },
});
