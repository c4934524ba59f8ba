import { useIsFocused } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, View } from "react-native";

import { Dock, Screen } from "@/components/shared";
import { Button, Icon, Text, type Glyph } from "@/components/ui";
import { corner, space, themedStyles } from "@/theme";

export const STEP_COUNT = 3;

export interface StepProps {
  /** From 1. */
  number: number;
  onBack: () => void;
  onNext: () => unknown;
  onSkip: () => unknown;
}

interface Props extends StepProps {
  icon: Glyph;
  title: string;
  body: string;
  /** The dock's buttons, the main one first. */
  buttons: ReactNode;
  children?: ReactNode;
}

export function Step({
  number,
  onBack,
  onSkip,
  icon,
  title,
  body,
  buttons,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const canStepBack = useIsFocused() && number > 1;
  // The steps are one route, so Android's Back would leave the app.
  useEffect(() => {
    if (Platform.OS !== "android" || !canStepBack) return;
    const presses = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => presses.remove();
  }, [canStepBack, onBack]);
  return (
    <Screen
      title={t("common.appName")}
      back={number > 1 && onBack}
      actions={
        <Button
          small
          kind="plain"
          label={t("onboarding.skip")}
          onPress={onSkip}
        />
      }
      dock={<Dock>{buttons}</Dock>}
    >
      <View style={styles.head}>
        <View style={styles.halo}>
          <Icon glyph={icon} size={28} tone="accent" />
        </View>
        <Text variant="caption" tone="faint">
          {t("onboarding.step", { number, total: STEP_COUNT })}
        </Text>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Text tone="soft">{body}</Text>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  head: { gap: space.sm, paddingVertical: space.sm },
  halo: {
    alignSelf: "flex-start",
    padding: space.md,
    marginBottom: space.sm,
    borderRadius: corner.round,
    backgroundColor: palette.accentWash,
  },
}));
