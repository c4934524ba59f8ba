import { create } from "zustand";

/** The export or restore under way. It goes on when its screen is left. */
export const useArchiveWork = create<{
  work: { kind: "exporting" | "restoring"; fraction: number } | null;
}>(() => ({ work: null }));

export async function trackArchiveWork<Result>(
  kind: "exporting" | "restoring",
  run: (onProgress: (fraction: number) => void) => Promise<Result>,
): Promise<Result> {
  function show(exact: number) {
    const fraction = Math.floor(exact * 100) / 100;
    if (fraction !== useArchiveWork.getState().work?.fraction)
      useArchiveWork.setState({ work: { kind, fraction } });
  }
  show(0);
  try {
    return await run(show);
  } finally {
    useArchiveWork.setState({ work: null });
  }
}
