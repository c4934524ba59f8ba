import { createContext, use, useEffect, useId, type ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

/** A bar above the screens, such as a running recording's. It takes the status bar's inset from them. */
export const Banner = createContext({ height: 0, topInset: 0 });

/** The insets of an overlay, which covers the banner too. */
export function useWindowInsets() {
  const insets = useSafeAreaInsets();
  return { ...insets, top: Math.max(insets.top, use(Banner).topInset) };
}

/** Every sheet draws this inside itself, because iOS shows no modal beside an open one. */
export const AboveSheets = createContext<ReactNode>(null);

/** For a part that the app and each sheet mount, and that only the newest of them draws. */
export function createNewestHook() {
  const useMounted = create<{ ids: string[] }>(() => ({ ids: [] }));
  return function useIsNewest() {
    const id = useId();
    useEffect(() => {
      useMounted.setState(({ ids }) => ({ ids: [...ids, id] }));
      return () =>
        useMounted.setState(({ ids }) => ({
          ids: ids.filter((other) => other !== id),
        }));
    }, [id]);
    return useMounted(({ ids }) => ids.at(-1) === id);
  };
}
