import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";

import { RECORD_ICONS } from "@/components/shared";
import { Icon, Tappable, Text, TextSheet } from "@/components/ui";
import { useDiary, useFormat } from "@/hooks";
import { nameOfRecord } from "@/models";
import { fileUrl } from "@/native/file-url/file-url";
import { corner, space, themedStyles, TOUCH_TARGET } from "@/theme";
import type { DiaryRecord } from "@/services/database";

export function RenameSheet({
  record,
  onClose,
}: {
  record: DiaryRecord;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { records } = useDiary();
  // Saving a default title as it is would stop it from following the interface language.
  const save = (title: string) =>
    title !== record.title && records.rename(record.id, title);
  return (
    <TextSheet
      title={t("common.rename")}
      label={t("record.title")}
      initial={record.title}
      onSave={save}
      onClose={onClose}
    />
  );
}

export function RecordHeading({ record }: { record: DiaryRecord }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [renaming, setRenaming] = useState(false);
  const facts = [
    format.dateTime(record.createdAt, record.timeZone),
    nameOfRecord(record) !== record.title && record.title,
    record.placeLabel,
  ];
  return (
    <>
      <View>
        <Tappable
          accessibilityHint={t("common.rename")}
          onPress={() => setRenaming(true)}
          style={styles.title}
        >
          <Text role="heading" aria-level={1} variant="heading">
            {nameOfRecord(record)}
          </Text>
        </Tappable>
        <View style={styles.facts}>
          <Icon glyph={RECORD_ICONS[record.type]} size={16} tone="faint" />
          <Text variant="detail" tone="soft" style={styles.factsText}>
            {facts.filter(Boolean).join(" · ")}
          </Text>
        </View>
      </View>
      {record.type === "photo_text" && record.sourcePath && (
        <Photo key={record.sourcePath} path={record.sourcePath} />
      )}
      {renaming && (
        <RenameSheet record={record} onClose={() => setRenaming(false)} />
      )}
    </>
  );
}

/** Left out when the file is no picture: the record's error says so. */
function Photo({ path }: { path: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [broken, setBroken] = useState(false);
  if (broken) return null;
  return (
    <Image
      accessible
      accessibilityLabel={t("record.photo")}
      source={{ uri: fileUrl(path) }}
      resizeMode="contain"
      onError={() => setBroken(true)}
      style={styles.photo}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  title: {
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: space.xs,
    paddingVertical: space.xs,
  },
  facts: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.xs,
  },
  factsText: { flex: 1 },
  photo: {
    width: "100%",
    height: 260,
    borderRadius: corner.card,
    backgroundColor: palette.card,
  },
}));
