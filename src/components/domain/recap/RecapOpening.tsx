import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Group, Notice, Section } from "@/components/ui";
import { useFormat } from "@/hooks";
import { nameOfRecord, type DayRecap } from "@/models";
import type { DiaryRecord } from "@/services/database";
import { space } from "@/theme";

import { openSource } from "../notes/open-source";
import { LinkedParagraph } from "../notes/Overview";
import { SourcedLine } from "../notes/SourcedLine";

const open = ({ recordId, segmentIds }: DayRecap["overview"][0]) =>
  openSource({ recordId, segmentId: segmentIds[0] });

/** The day in a few written sentences, or else one block for each record. */
export function RecapOpening({
  recap,
  records,
}: {
  recap: DayRecap;
  records: DiaryRecord[];
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { overview, overviewState, dayKey } = recap;
  if (!overview.length) return null;
  const footnote = t(
    overview.some(({ isWritten }) => isWritten)
      ? "notes.written"
      : "notes.chosen",
  );
  if (overviewState === "written")
    return (
      <Section footnote={footnote}>
        <LinkedParagraph lines={overview} onPress={open} />
      </Section>
    );
  return (
    <Section footnote={footnote}>
      {overviewState === "failed" && <Notice text={t("notes.writerFailed")} />}
      <Group>
        {overview.map((block) => {
          const record = records.find(({ id }) => id === block.recordId);
          return (
            <SourcedLine
              key={block.recordId}
              style={styles.line}
              text={block.text}
              lead={[
                record?.dayKey === dayKey &&
                  format.time(record.createdAt, record.timeZone),
              ]}
              details={[
                record && nameOfRecord(record),
                block.isRough && t("record.translation.rough"),
              ]}
              onPress={() => open(block)}
            />
          );
        })}
      </Group>
    </Section>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: space.lg } });
