import { useEffect } from "react";

import { useDiary, useDiaryQuery } from "./useDiary";

/** The state of every model, kept current during a download. */
export function useModelLibrary() {
  const { models } = useDiary();
  const query = useDiaryQuery(["model-library"], ["models"], () =>
    models.status(),
  );
  const { refetch } = query;
  useEffect(() => {
    let loading = false;
    let stale = false;
    // One load at a time, and always one more after the last change.
    async function reload() {
      stale = true;
      if (loading) return;
      loading = true;
      while (stale) {
        stale = false;
        await refetch();
      }
      loading = false;
    }
    void reload();
    return models.subscribe(reload);
  }, [models, refetch]);
  return query;
}
