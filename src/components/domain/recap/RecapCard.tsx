import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import User from "lucide-react-native/icons/user";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Chip,
  Group,
  IconButton,
  Row,
  Section,
  TextSheet,
  Wrap,
} from "@/components/ui";
import { useDiary, useFormat } from "@/hooks";
import { nameOfRecord, type RecapLine, type RecapSection } from "@/models";
import { space } from "@/theme";
import type { DiaryRecord } from "@/services/database";

import { openSource } from "../notes/open-source";
import { SourcedLine } from "../notes/SourcedLine";

const QUOTED = /^["“„«「]/;
const NAMES: RecapSection[] = ["people", "mentioned"];

interface Props {
  section: RecapSection;
  lines: RecapLine[];
  records: DiaryRecord[];
}

export function RecapCard({ section, lines, records }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { places } = useDiary();
  const [naming, setNaming] = useState<RecapLine | null>(null);

  function lineOf(line: RecapLine, key: number) {
    const { text, kind, speaker, meaning, owner, dueDay, done, isRough } = line;
    const record = records.find(({ id }) => id === line.recordId);
    const time = record && format.time(record.createdAt, record.timeZone);
    const open = () => openSource(line);
    if (NAMES.includes(section))
      return <Chip key={key} icon={User} label={text} onPress={open} />;
    if (section === "words")
      return <Row key={key} title={text} subtitle={meaning} onPress={open} />;
    if (section === "places")
      return (
        <Row
          key={key}
          icon={MapPin}
          title={text || t("recap.unnamedPlace")}
          value={time}
          onPress={open}
          trailing={
            <IconButton
              icon={Pencil}
              size={18}
              tone="faint"
              label={t("recap.namePlace")}
              onPress={() => setNaming(line)}
            />
          }
        />
      );
    return (
      <SourcedLine
        key={key}
        style={styles.line}
        text={
          section === "said" && !isRough && !QUOTED.test(text)
            ? t("recap.quote", { text })
            : text
        }
        struck={done}
        lead={[
          done ? t("notes.todos.done") : kind && t(`notes.one.${kind}`),
          owner,
          !done && dueDay && t("notes.due", { day: format.day(dueDay) }),
        ]}
        details={[
          isRough && t("record.translation.rough"),
          speaker !== owner && speaker,
          record && nameOfRecord(record),
        ]}
        onPress={open}
      />
    );
  }

  const Holder = NAMES.includes(section) ? Wrap : Group;
  return (
    <Section label={t(`recap.section.${section}`)}>
      <Holder>{lines.map(lineOf)}</Holder>
      {naming && (
        <TextSheet
          title={t("recap.namePlace")}
          label={t("recap.placeName")}
          initial={naming.text}
          onSave={(name) => places.rename(naming.recordId, name)}
          onClose={() => setNaming(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: space.lg } });
