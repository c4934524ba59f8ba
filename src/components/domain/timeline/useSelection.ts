import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";

import { haptic } from "@/native/haptics";
import type { TimelineEntry } from "@/services/library/timeline";

/** The selected records, or null while none is being selected. */
export function useSelection() {
  const [selected, setSelected] = useState<TimelineEntry[] | null>(null);
  const isSelecting = selected !== null;

  useEffect(() => {
    if (!isSelecting || Platform.OS !== "android") return;
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      setSelected(null);
      return true;
    });
    return () => back.remove();
  }, [isSelecting]);

  return {
    selected,
    begin: () => setSelected([]),
    end: () => setSelected(null),
    toggle(entry: TimelineEntry) {
      haptic(isSelecting ? "tick" : "medium");
      setSelected((before) =>
        before?.some(({ id }) => id === entry.id)
          ? before.filter(({ id }) => id !== entry.id)
          : [...(before ?? []), entry],
      );
    },
  };
}
