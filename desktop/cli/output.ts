import { messageOf } from "@/utils";

export const FAILED = 1;
export const WRONG_USAGE = 2;

export const print = (value: unknown) =>
  void process.stdout.write(`${JSON.stringify(value)}\n`);

/** One line on standard error. File names and library errors must not reach the terminal as control codes. */
export const tell = (text: string) =>
  void process.stderr.write(
    `${text.replace(/\s*\p{Cc}[\s\p{Cc}]*/gu, " ").trim()}\n`,
  );

export const warn = (error: unknown) =>
  tell(`voice-diary: ${messageOf(error)}`);

export function fail(error: unknown) {
  warn(error);
  process.exitCode = FAILED;
}

/** A reader such as `head` may leave early. The work still ends properly. */
export function outliveClosedPipes() {
  process.stderr.on("error", () => {});
  process.stdout.on("error", (error: NodeJS.ErrnoException) => {
    if (error.code !== "EPIPE" && !process.exitCode) fail(error);
  });
}

/** Ends the process once its output is out. The engines' threads would keep it alive. */
export async function exit() {
  for (const stream of [process.stdout, process.stderr])
    await new Promise((resolve) => stream.write("", resolve));
  process.exit();
}
