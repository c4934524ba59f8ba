import { QueryClient, type QueryFilters } from "@tanstack/react-query";
import { create } from "zustand";

import type { Settings } from "@/models";
import { openDevice } from "@/native/open-device";
import { openDiary, type Diary } from "@/services";
import { messageOf } from "@/utils";
import type { Change } from "@/services/database";

interface DiaryState {
  diary: Diary | null;
  settings: Settings | null;
  /** Why the diary could not be opened. */
  openError: string | null;
  /** What went wrong in recovery. The diary is usable all the same. */
  startError: string | null;
}

export const useOpenDiary = create<DiaryState>(() => ({
  diary: null,
  settings: null,
  openError: null,
  startError: null,
}));

/** A topic, or one record. */
export type Followed = keyof Change | `record:${string}`;

export const diaryQueries = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      retry: false,
      staleTime: Infinity,
      gcTime: 30_000,
    },
    mutations: { networkMode: "always" },
  },
});

const REFRESH_GAP_MS = 150;
const changed = new Set<string>();
let refreshing = false;

// A busy queue announces changes faster than screens can reload, so they are gathered.
async function refreshScreens() {
  if (refreshing) return;
  refreshing = true;
  while (changed.size) {
    const topics = new Set(changed);
    changed.clear();
    const isStale = (topic: Followed) =>
      topics.has(topic) ||
      (topics.has("records") && topic.startsWith("record"));
    const stale: QueryFilters = {
      predicate: ({ meta }) =>
        (meta?.follows as Followed[] | undefined)?.some(isStale) ?? false,
    };
    // Invalidating alone would join a first load, which may have read before the change.
    // Silent and in one tick, so that whoever awaits a cancelled load gets its replacement.
    void diaryQueries.cancelQueries(stale, { silent: true });
    await diaryQueries.invalidateQueries(stale);
    await new Promise((resolve) => setTimeout(resolve, REFRESH_GAP_MS));
  }
  refreshing = false;
}

async function open() {
  const diary = await openDiary(await openDevice());
  diary.changes.on("*", (topic, recordId) => {
    changed.add(topic);
    if (recordId) changed.add(`record:${recordId}`);
    if (topic === "settings")
      useOpenDiary.setState({ settings: diary.settings.get() });
    void refreshScreens();
  });
  // Screens do not wait for recovery.
  void diary
    .start()
    .then(([error]) =>
      useOpenDiary.setState({ startError: error ? messageOf(error) : null }),
    );
  useOpenDiary.setState({
    diary,
    settings: diary.settings.get(),
    openError: null,
  });
  return diary;
}

let opening: Promise<Diary> | null = null;

/** Opens the app's one diary, for the screens or for a background task. After a failure, calling it again retries. */
export function launchDiary(): Promise<Diary> {
  opening ??= open().catch((error: unknown) => {
    opening = null;
    useOpenDiary.setState({ openError: messageOf(error) });
    throw error;
  });
  return opening;
}
