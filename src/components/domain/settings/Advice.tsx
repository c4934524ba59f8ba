import Ear from "lucide-react-native/icons/ear";
import Handshake from "lucide-react-native/icons/handshake";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, Icon, Section, Text } from "@/components/ui";
import { space } from "@/theme";

const POINTS = [
  { name: "consent", icon: Handshake },
  { name: "check", icon: Ear },
  { name: "medical", icon: Stethoscope },
] as const;

export function Advice() {
  const { t } = useTranslation();
  return (
    <Section label={t("settings.advice.title")}>
      <Card style={styles.card}>
        {POINTS.map(({ name, icon }) => (
          <View key={name} style={styles.point}>
            <Icon glyph={icon} size={22} tone="soft" />
            <Text variant="detail" tone="soft" style={styles.text}>
              {t(`settings.advice.${name}`)}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  point: { flexDirection: "row", gap: space.md },
  text: { flex: 1 },
});
