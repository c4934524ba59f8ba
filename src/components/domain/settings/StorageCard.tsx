import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Loaded } from "@/components/shared";
import { Card, Text, Wrap } from "@/components/ui";
import { useDiaryQuery, useFormat } from "@/hooks";
import { storageUse } from "@/services/backup/storage-use";
import { corner, space, themedStyles, usePalette } from "@/theme";

const PARTS = [
  { name: "audio", color: "accent" },
  { name: "text", color: "orange" },
  { name: "models", color: "cyan" },
] as const;

export function StorageCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const format = useFormat();
  // Not every step of a job: adding up a large diary takes seconds.
  const query = useDiaryQuery(["storage"], ["records", "models"], storageUse);
  return (
    <Loaded query={query}>
      {({ used, free }) => (
        <Card>
          <Wrap style={styles.totals}>
            <Text variant="strong">
              {t("settings.storage.used", {
                size: format.size(used.audio + used.text + used.models),
              })}
            </Text>
            <Text variant="detail" tone="soft">
              {t("settings.storage.free", { size: format.size(free) })}
            </Text>
          </Wrap>
          <View style={styles.bar}>
            {PARTS.map(
              ({ name, color }) =>
                used[name] > 0 && (
                  <View
                    key={name}
                    style={{
                      flex: used[name],
                      minWidth: 4,
                      backgroundColor: palette[color],
                    }}
                  />
                ),
            )}
          </View>
          {PARTS.map(({ name, color }) => (
            <View key={name} style={styles.part}>
              <View style={[styles.dot, { backgroundColor: palette[color] }]} />
              <Text variant="detail" style={styles.name}>
                {t(`settings.storage.${name}`)}
              </Text>
              <Text variant="detail" tone="soft" tabular>
                {format.size(used[name])}
              </Text>
            </View>
          ))}
        </Card>
      )}
    </Loaded>
  );
}

const useStyles = themedStyles(() => ({
  totals: { justifyContent: "space-between" },
  bar: {
    height: 8,
    flexDirection: "row",
    gap: 2,
    marginVertical: space.xs,
    borderRadius: corner.round,
    overflow: "hidden",
  },
  part: { flexDirection: "row", alignItems: "center", gap: space.sm },
  dot: { width: 8, height: 8, borderRadius: corner.round },
  name: { flex: 1 },
}));
