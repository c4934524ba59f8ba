import { logger } from "react-native-logs";

type Follower = (line: string) => void;

const MOST_FRAMES = 4;
const IDENTIFIER = /^[\w.]{1,60}$/;
const STACK_FRAME = /^\s+at (?:async )?([\w.<>]+) \(/gm;

const followers = new Set<Follower>();

const log = logger.createLogger({
  dateFormat: "iso",
  transport: ({ msg }) => followers.forEach((follow) => follow(msg)),
});

/** Passes on each line from now on, until the returned function is called. */
export function followLog(follower: Follower) {
  followers.add(follower);
  return () => void followers.delete(follower);
}

/** An error's kind, codes and functions. Its message can quote a file's name or the user's words, so that is left out. */
function outline(error: unknown): string {
  if (!(typeof error === "object" && error)) return typeof error;
  const { name, code, errcode, message, stack, cause } = error as Record<
    string,
    unknown
  >;
  const codes = [name, code, errcode].filter(
    (part) => part !== undefined && IDENTIFIER.test(String(part)),
  );
  const trace = String(stack).replace(String(message), "");
  const functions = [...trace.matchAll(STACK_FRAME)]
    .slice(0, MOST_FRAMES)
    .map(([, inFunction]) => `at ${inFunction}`);
  const causes = cause ? [`from ${outline(cause)}`] : [];
  return [...codes, ...functions, ...causes].join(" ");
}

/** `place` says what was being done. It is fixed text, never the user's. */
export const logFailure = (place: string, error: unknown) =>
  log.error(`${place}: ${outline(error)}`);

export const logEvent = (
  place: string,
  figures: Record<string, number | boolean> = {},
) => log.info(`${place} ${JSON.stringify(figures)}`);

/** For the `catch` of work that may fail without stopping anything: logs the failure, and gives `fallback`. */
export const logged =
  <Fallback = void>(place: string, fallback?: Fallback) =>
  (error: unknown) => {
    logFailure(place, error);
    return fallback as Fallback;
  };
