import { useQuery, type UseQueryOptions } from "@tanstack/react-query";

import type { Diary } from "@/services";
import { useOpenDiary, type Followed } from "@/stores";

// The root layout shows no screen before the diary is open.
export const useDiary = () => useOpenDiary((state) => state.diary!);
export const useSettings = () => useOpenDiary((state) => state.settings!);

/** Loads from the diary, and again after each change that it follows. "record" follows every record. */
export function useDiaryQuery<Data>(
  queryKey: unknown[],
  follows: Followed[],
  load: (diary: Diary) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, "enabled" | "placeholderData">,
) {
  const diary = useDiary();
  return useQuery({
    queryKey,
    queryFn: () => load(diary),
    meta: { follows },
    ...options,
  });
}
