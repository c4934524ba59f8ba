import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";

import { RecorderScreen } from "@/components/domain/recorder/RecorderScreen";
import { useRecordAction } from "@/hooks/use-record-action/useRecordAction";

/** Widgets and shortcuts open it with `?start=1`. */
export default function RecorderRoute() {
  const { start } = useLocalSearchParams<{ start?: string }>();
  const record = useRecordAction();
  useEffect(() => {
    if (!start) return;
    router.setParams({ start: undefined });
    void record();
  }, [start, record]);
  return <RecorderScreen />;
}
