import { useLocalSearchParams } from "expo-router";

import { RecordScreen } from "@/components/domain/record/RecordScreen";

export default function RecordRoute() {
  const { id, segment, play } = useLocalSearchParams<{
    id: string;
    segment?: string;
    play?: string;
  }>();
  return (
    <RecordScreen
      key={id}
      recordId={id}
      opening={segment ? { segmentId: segment, play: play === "1" } : null}
    />
  );
}
