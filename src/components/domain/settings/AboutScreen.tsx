import Constants from "expo-constants";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { Screen } from "@/components/shared";
import { Card, Group, Row, Section, Text } from "@/components/ui";
import { CREDITS } from "@/constants/credits/credits";
import { CATALOGUE } from "@/services/ai/models/catalogue/catalogue";
import { corner, space } from "@/theme";

import { Credits } from "./Credits";

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.about.title")}>
      <View style={styles.brand}>
        <Image
          aria-hidden
          source={require("@/assets/images/icon.png")}
          style={styles.icon}
        />
        <Text variant="heading">{t("common.appName")}</Text>
        <Text variant="detail" tone="soft">
          {t("settings.about.version", {
            version: Constants.expoConfig?.version,
          })}
        </Text>
      </View>
      <Card>
        <Text>{t("settings.about.promise")}</Text>
        <Text variant="detail" tone="soft">
          {t("settings.languages.modelMade")}
        </Text>
      </Card>
      <Section
        label={t("settings.about.engines")}
        footnote={t("settings.about.espeak")}
      >
        <Credits credits={CREDITS.engines} />
      </Section>
      <Section label={t("models.title")}>
        <Credits credits={CATALOGUE} />
      </Section>
      <Section label={t("settings.about.data")}>
        <Credits credits={CREDITS.data} />
      </Section>
      <Group>
        <Row
          title={t("settings.about.libraries")}
          value={String(CREDITS.libraries.length)}
          onPress={() => router.push("/settings/libraries")}
        />
      </Group>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: space.xs, paddingVertical: space.lg },
  icon: {
    width: 80,
    height: 80,
    marginBottom: space.sm,
    borderRadius: corner.panel,
  },
});
