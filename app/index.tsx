import { Redirect } from "expo-router";

import { TimelineScreen } from "@/components/domain/timeline/TimelineScreen";
import { useSettings } from "@/hooks";

export default function TimelineRoute() {
  return useSettings().onboarded ? (
    <TimelineScreen />
  ) : (
    <Redirect href="/onboarding" />
  );
}
