import Constants from "expo-constants";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { Screen } from "@/components/shared";
import { Card, Group, Row, Section, Text } from "@/components/ui";
import { CREDITS } from "@/constants/credits/credits";
import { CATALOGUE } from "@/services/ai/models/catalogue/catalogue";
import { corner, space } from "@/theme";

function Credits({
  label,
  credits,
  footnote,
}: {
  label: string;
  credits: { title: string; licence: string }[];
  footnote?: string;
}) {
  return (
    <Section label={label} footnote={footnote}>
      <Group>
        {credits.map(({ title, licence }) => (
          <Row key={title} title={title} subtitle={licence} />
        ))}
      </Group>
    </Section>
  );
}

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
      <Credits
        label={t("settings.about.engines")}
        credits={CREDITS.engines}
        footnote={t("settings.about.espeak")}
      />
      <Credits label={t("models.title")} credits={CATALOGUE} />
      <Credits label={t("settings.about.data")} credits={CREDITS.data} />
      <Section label={t("settings.about.libraries")}>
        <Card style={styles.libraries}>
          {Object.entries(CREDITS.libraries).map(([licence, names]) => (
            <View key={licence}>
              <Text variant="action">{licence}</Text>
              <Text variant="detail" tone="soft">
                {names.join(", ")}
              </Text>
            </View>
          ))}
        </Card>
      </Section>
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
  libraries: { gap: space.lg },
});
