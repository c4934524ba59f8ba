/** The share sheet opens the app with a link that is no route. What was shared is taken in by the diary itself. */
export const redirectSystemPath = ({ path }: { path: string }) =>
  /^([\w.+-]+:)?\/*expo-sharing\b/.test(path) ? "/import" : path;
