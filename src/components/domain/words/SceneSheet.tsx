import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Field, Group, Row, Sheet } from "@/components/ui";
import { useDiary, useDiaryQuery } from "@/hooks";
import { LONGEST_SCENE } from "@/services/extras/words";

import {
  OtherLanguageRow,
  useOtherLanguage,
} from "../interpreter/PairSettings";
import { NeedsDownload } from "../models/NeedsDownload";

export function SceneSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { words } = useDiary();
  const lang = useOtherLanguage();
  const [scene, setScene] = useState("");
  const lesson = useMutation({
    mutationFn: () => words.learnScene(scene, lang),
  });
  const { data: hasMeaning } = useDiaryQuery(
    ["has meaning"],
    ["models"],
    ({ ai }) => ai.embeddings.available(),
  );

  return (
    <Sheet
      title={t("words.scene.title")}
      onClose={onClose}
      footer={
        <Button
          label={t("words.scene.learn")}
          busy={lesson.isPending}
          disabled={!scene.trim()}
          onPress={() => lesson.mutate()}
        />
      }
    >
      <Field
        label={t("words.scene.label")}
        hint={t("words.scene.example")}
        error={lesson.error?.message}
        maxLength={LONGEST_SCENE}
        returnKeyType="go"
        value={scene}
        onChangeText={setScene}
        onSubmitEditing={() => lesson.isPending || lesson.mutate()}
      />
      <Group>
        <OtherLanguageRow title={t("words.scene.language")} />
      </Group>
      {lesson.data && (
        <Group aria-live="polite">
          {lesson.data.map(({ id, term, meaning }) => (
            <Row key={id} title={term} value={meaning} />
          ))}
        </Group>
      )}
      {hasMeaning === false && (
        <NeedsDownload job="meaning" reason={t("words.scene.needsMeaning")} />
      )}
      {hasMeaning && lesson.isError && (
        <NeedsDownload job="writer" reason={t("words.scene.needsWriter")} />
      )}
    </Sheet>
  );
}
