import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Loaded } from "@/components/shared";
import { Button, Sheet, Text, TextSheet } from "@/components/ui";
import { useAction, useDiary, useDiaryQuery } from "@/hooks";
import { REVIEW_GRADES, type ReviewGrade } from "@/models";
import { space } from "@/theme";
import type { Word } from "@/services/database";

import { QuoteCard } from "../assistant/QuoteCard";

import { Drill } from "./Drill";

/** The word's meaning, and the line that it came from. */
function Explanation({ word, onLeave }: { word: Word; onLeave: () => void }) {
  const { data: source } = useDiaryQuery(
    ["word source", word.id],
    ["record"],
    ({ words }) => words.sourceOf(word),
  );
  return (
    <>
      {!!word.meaning && <Text center>{word.meaning}</Text>}
      {source && <QuoteCard quote={source} onOpen={onLeave} />}
    </>
  );
}

export function WordSheet({
  word,
  canTranslate,
  onClose,
}: {
  word: Word;
  canTranslate: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { words } = useDiary();
  const [remove] = useAction(() => words.dismiss(word.id).then(onClose));
  const [retry, retrying] = useAction(() => words.retryMeaning(word.id));
  const [isTyping, setTyping] = useState(false);
  if (isTyping)
    return (
      <TextSheet
        allowEmpty
        title={word.term}
        label={t("words.meaning.label")}
        initial={word.meaning}
        onSave={(text) => words.typeMeaning(word.id, text)}
        onClose={onClose}
      />
    );
  return (
    <Sheet title={word.term} onClose={onClose}>
      <Explanation word={word} onLeave={onClose} />
      <Drill word={word} />
      {!word.meaning && canTranslate && (
        <Button
          kind="secondary"
          label={t("words.meaning.find")}
          busy={retrying}
          onPress={retry}
        />
      )}
      <Button
        kind="secondary"
        label={t("words.meaning.type")}
        onPress={() => setTyping(true)}
      />
      <Button kind="danger" label={t("words.remove")} onPress={remove} />
    </Sheet>
  );
}

function ReviewCard({ word, onClose }: { word: Word; onClose: () => void }) {
  const { t } = useTranslation();
  const { words } = useDiary();
  const [isShown, setShown] = useState(false);
  const [isGraded, setGraded] = useState(false);
  const [grade] = useAction((chosen: ReviewGrade) =>
    words.review(word.id, chosen),
  );
  async function gradeOnce(chosen: ReviewGrade) {
    setGraded(true);
    setGraded(await grade(chosen));
  }
  return (
    <>
      <Text variant="figure" center>
        {word.term}
      </Text>
      <Drill word={word} />
      {isShown ? (
        <>
          <Explanation word={word} onLeave={onClose} />
          <View style={styles.grades}>
            {REVIEW_GRADES.map((name) => (
              <Button
                key={name}
                kind="secondary"
                label={t(`words.review.${name}`)}
                disabled={isGraded}
                onPress={() => gradeOnce(name)}
                style={styles.grade}
              />
            ))}
          </View>
        </>
      ) : (
        <Button label={t("words.review.show")} onPress={() => setShown(true)} />
      )}
    </>
  );
}

export function ReviewSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const query = useDiaryQuery(["review queue"], ["words"], ({ words }) =>
    words.due(),
  );
  return (
    <Sheet title={t("words.review.title")} onClose={onClose}>
      <Loaded query={query}>
        {([word]) =>
          word ? (
            <ReviewCard key={word.id} word={word} onClose={onClose} />
          ) : (
            <Text tone="soft" center>
              {t("words.review.done")}
            </Text>
          )
        }
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grades: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  grade: { flexBasis: "45%", flexGrow: 1 },
});
