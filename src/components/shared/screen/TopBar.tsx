import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton, InTopBar, Text } from "@/components/ui";
import { COLUMN_WIDTH, space, TOUCH_TARGET } from "@/theme";

import { Frost, type FrostProps } from "./Frost";

export const TOP_BAR_HEIGHT = 60;

/** Goes back, or to the Timeline from a screen that a link opened. */
export const goBack = () =>
  router.canGoBack() ? router.back() : router.replace("/");

export interface TopBarProps {
  title?: string;
  /** False hides Back and puts the title at the left. A function replaces what Back does. */
  back?: false | (() => void);
  actions?: ReactNode;
}

export function TopBar({
  title,
  back = goBack,
  actions,
  ...frost
}: TopBarProps & FrostProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <View role="banner" style={[styles.bar, { paddingTop: top }]}>
      <Frost {...frost} />
      <InTopBar value>
        <View style={styles.row}>
          {back && (
            <>
              <IconButton
                icon={ChevronLeft}
                label={t("common.back")}
                onPress={back}
              />
              {/* Centres the title, and gives way to a long one. */}
              <View
                style={[
                  styles.balance,
                  { width: Math.max(0, actionsWidth - TOUCH_TARGET) },
                ]}
              />
            </>
          )}
          <View style={styles.title}>
            {!!title && (
              <Text
                role="heading"
                aria-level={1}
                variant={back ? "title" : "heading"}
                center={!!back}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </Text>
            )}
          </View>
          <View
            style={styles.actions}
            onLayout={({ nativeEvent }) =>
              setActionsWidth(nativeEvent.layout.width)
            }
          >
            {actions}
          </View>
        </View>
      </InTopBar>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", zIndex: 1, top: 0, left: 0, right: 0 },
  row: {
    height: TOP_BAR_HEIGHT,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 14,
  },
  balance: { flexShrink: 1000 },
  title: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
  actions: {
    minWidth: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.xs,
  },
});
