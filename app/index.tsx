import { Screen } from "@/components/shared";

export default function TimelineRoute() {
  return <Screen back={false} title="Voice Diary" />;
}
