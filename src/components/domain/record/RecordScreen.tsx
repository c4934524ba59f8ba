import { keepPreviousData } from "@tanstack/react-query";
import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Loaded, Screen } from "@/components/shared";
import { Button } from "@/components/ui";
import { useDiaryQuery, useSettings } from "@/hooks";

import { RecordDetail } from "./RecordDetail";
import type { Opening } from "./useLineCursor";

const FIRST_LINES = 80;

/** Opens on the first lines only, so that a long record shows as soon as a short one. The rest load when needed. */
export function RecordScreen({
  recordId,
  opening,
}: {
  recordId: string;
  opening: Opening | null;
}) {
  const { t } = useTranslation();
  const { nativeLang } = useSettings();
  const [needsAll, setNeedsAll] = useState(false);
  const lineCount = needsAll || opening ? null : FIRST_LINES;
  const query = useDiaryQuery(
    ["record view", recordId, lineCount, nativeLang],
    [`record:${recordId}`, "people"],
    (diary) => diary.timeline.view(recordId, lineCount),
    {
      placeholderData: keepPreviousData,
    },
  );

  if (query.data)
    return (
      <RecordDetail
        view={query.data}
        opening={opening}
        loadAll={() => setNeedsAll(true)}
      />
    );
  return (
    <Screen>
      <Loaded query={query}>
        {() => (
          <EmptyState icon={Trash} title={t("record.gone")}>
            <Button
              kind="secondary"
              label={t("record.toTimeline")}
              onPress={() => router.dismissTo("/")}
            />
          </EmptyState>
        )}
      </Loaded>
    </Screen>
  );
}
