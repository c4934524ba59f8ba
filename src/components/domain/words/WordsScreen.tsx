import BookA from "lucide-react-native/icons/book-a";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Dock, EmptyState, ListScreen, Loaded } from "@/components/shared";
import { Button, Group, Row } from "@/components/ui";
import { useDiary, useDiaryQuery, useFormat } from "@/hooks";
import { space } from "@/theme";
import { logged } from "@/utils";

import { NeedsDownload } from "../models/NeedsDownload";

import { SceneSheet } from "./SceneSheet";
import { ReviewSheet, WordSheet } from "./WordSheets";

export function WordsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const [sheet, setSheet] = useState<
    { wordId: string } | "scene" | "review" | null
  >(null);
  const close = () => setSheet(null);
  const query = useDiaryQuery(
    ["words"],
    ["words", "models"],
    async ({ words, ai, system }) => {
      const all = await words.list();
      const now = system.now().toISOString();
      return {
        all,
        dueCount: all.filter(({ dueAt }) => dueAt <= now).length,
        canTranslate: await ai.can("translate"),
      };
    },
  );
  const { all = [], dueCount, canTranslate = false } = query.data ?? {};
  const lacksMeanings = !canTranslate && all.some(({ meaning }) => !meaning);
  const opened =
    typeof sheet === "object" && all.find(({ id }) => id === sheet?.wordId);
  const { words } = useDiary();
  useEffect(() => {
    if (canTranslate) words.fillMeanings().catch(logged("word meanings"));
  }, [canTranslate, words]);

  return (
    <>
      <ListScreen
        title={t("words.title")}
        data={all}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Group style={styles.spaced}>
            <Row
              title={item.term}
              value={format.language(item.lang)}
              subtitle={[item.meaning, item.scene].filter(Boolean).join(" · ")}
              onPress={() => setSheet({ wordId: item.id })}
            />
          </Group>
        )}
        ListHeaderComponent={
          lacksMeanings ? (
            <View style={styles.spaced}>
              <NeedsDownload
                job="translator"
                reason={t("words.needsTranslator")}
              />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <Loaded query={query}>
            {() => (
              <EmptyState
                icon={BookA}
                title={t("words.emptyTitle")}
                body={t("words.emptyBody")}
              />
            )}
          </Loaded>
        }
        dock={
          <Dock>
            {!!dueCount && (
              <Button
                label={t("words.review.start", {
                  number: format.number(dueCount),
                })}
                onPress={() => setSheet("review")}
              />
            )}
            <Button
              kind="secondary"
              label={t("words.scene.title")}
              onPress={() => setSheet("scene")}
            />
          </Dock>
        }
      />
      {sheet === "scene" && <SceneSheet onClose={close} />}
      {sheet === "review" && <ReviewSheet onClose={close} />}
      {opened && (
        <WordSheet word={opened} canTranslate={canTranslate} onClose={close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ spaced: { marginBottom: space.sm } });
