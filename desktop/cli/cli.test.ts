import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { setTimeout as delay } from "node:timers/promises";

import { temporaryFolder } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";
import {
  joinClips,
  speechClips,
  synthesizedClip,
  wavFile,
} from "@/test-utils/test-speech/test-speech";

import { beginDraft } from "../home/export-draft";

const SCRIPT = path.join(__dirname, "../../scripts/run.js");
const SECOND = Buffer.alloc(32_000, 1);

function commandLine({ models = temporaryFolder() } = {}) {
  const home = temporaryFolder();
  const cwd = temporaryFolder();
  const env = {
    ...process.env,
    npm_package_json: undefined,
    VOICE_DIARY_HOME: home,
    VOICE_DIARY_MODELS: models,
    TZ: "Asia/Tokyo",
    LC_ALL: "en_US.UTF-8",
  };

  function start(...args) {
    const child = spawn(process.execPath, [SCRIPT, "diary", ...args], {
      env,
      cwd,
    });
    const output = { out: "", err: "" };
    child.stdin.on("error", () => {});
    child.stdout.setEncoding("utf8").on("data", (text) => (output.out += text));
    child.stderr.setEncoding("utf8").on("data", (text) => (output.err += text));
    const ended = once(child, "close").then(([status]) => ({
      status,
      ...output,
      get values() {
        return output.out
          .split("\n")
          .filter(Boolean)
          .map((line) => JSON.parse(line));
      },
    }));
    return { child, ended };
  }

  const run = (...args) => start(...args).ended;

  /** A `record` that has written three seconds and is waiting for more. */
  async function recording() {
    const recorder = start("record");
    recorder.child.stdin.write(Buffer.concat([SECOND, SECOND, SECOND]));
    const written = () =>
      fs
        .globSync(`${home}/records/*/chunks/*`)
        .map((file) => fs.statSync(file).size)[0];
    while (written() !== 3 * SECOND.length && recorder.child.exitCode === null)
      await delay(50);
    return recorder;
  }

  const write = (name, text) => (
    fs.writeFileSync(path.join(cwd, name), text),
    name
  );
  return { start, run, recording, write, home, cwd };
}

test("add gives each segment of a Spanish and English recording its language, translates only the Spanish, and links the notes", async () => {
  const { run } = commandLine(await testModels("whisper-small", "minilm"));
  const { samples } = joinClips(
    [
      ...speechClips("es", 2),
      ...["low-1", "low-2", "high-1", "low-3"].map(synthesizedClip),
    ],
    1200,
  );
  const { status, values, err } = await run(
    "add",
    wavFile(samples),
    "--native",
    "en",
  );
  expect({ status, err }).toMatchObject({ status: 0 });
  const [{ segments, notes, timings, ...record }] = values;

  expect(record).toMatchObject({ status: "ready", type: "import_audio" });
  expect(segments.map(({ lang }) => lang).join(" ")).toMatch(
    /^(es )+en( en)*$/,
  );
  for (const { lang, translatedText } of segments)
    expect(translatedText).toEqual(
      lang === "es" ? expect.stringMatching(/\w+ \w+/) : null,
    );
  expect(notes.length).toBeGreaterThan(0);
  expect(segments.map(({ id }) => id)).toEqual(
    expect.arrayContaining(notes.map(({ segmentId }) => segmentId)),
  );
  expect(Object.keys(timings)).toEqual(
    expect.arrayContaining(["transcribe", "translate", "notes"]),
  );
  expect((await run("show", record.id)).values).toEqual([
    { ...record, segments, notes },
  ]);
});

test("--until leaves the later steps to work, which prints only what it changed", async () => {
  const { run } = commandLine(await testModels("whisper-base"));
  const file = wavFile(joinClips(speechClips("es", 1)).samples);
  const [added] = (
    await run("add", file, "--spoken", "es", "--until", "transcript")
  ).values;
  expect(Object.keys(added.timings)).toEqual(["read", "transcribe"]);
  expect(added.segments[0]).toMatchObject({
    lang: "es",
    translationState: null,
  });
  expect((await run("work")).values).toMatchObject([{ id: added.id }]);
  expect(
    (await run("show", added.id)).values[0].segments[0].translationState,
  ).not.toBeNull();
  expect((await run("work")).values).toEqual([]);
});

test("a file that cannot be read gives a failed record and status 1, and the others are still added", async () => {
  const { run, write } = commandLine();
  const { status, values, err } = await run(
    "add",
    "missing.wav",
    write("empty.mp3", ""),
    write("note.txt", "Buy oat milk."),
  );
  expect(status).toBe(1);
  expect(values).toMatchObject([
    { status: "failed", errorText: expect.stringContaining("no such file") },
    { status: "failed", errorText: expect.stringContaining("empty") },
    { status: "ready", segments: [{ text: "Buy oat milk." }] },
  ]);
  expect(err).toMatch(
    /^voice-diary: missing\.wav: .*\nvoice-diary: empty\.mp3: /,
  );
});

test("a chat is searched, asked about, recapped, named, exported, deleted and restored", async () => {
  const { run, write, cwd } = commandLine();
  const said =
    "The ferry to Naoshima leaves at nine, so we meet at the harbour.";
  const chat = write(
    "chat.txt",
    `13/03/2026, 10:00 - Ana: ${said}\n13/03/2026, 10:01 - Ben: Good, I will bring the tickets.\n`,
  );
  const [record] = (await run("add", chat, "--at", "2026-03-13T15:30:00Z"))
    .values;
  const source = { recordId: record.id, segmentId: record.segments[0].id };
  expect(record.dayKey).toBe("2026-03-14");

  expect((await run("search", "naoshima", "ferry")).values).toMatchObject([
    { ...source, text: said },
  ]);
  const answers = (
    await run("ask", "When does the ferry leave?", "Who brings the tickets?")
  ).values;
  expect(answers.map(({ role }) => role)).toEqual(["assistant", "assistant"]);
  expect(answers[0].quotes[0]).toMatchObject(source);
  expect((await run("recap", "2026-03-14")).values).toMatchObject([
    { dayKey: "2026-03-14" },
  ]);
  expect(
    (await run("name", record.speakers[0].id, "Ana Ruiz")).values,
  ).toMatchObject([{ name: "Ana Ruiz" }]);

  expect((await run("share", record.id, "--as", "notes")).values).toEqual([
    expect.stringMatching(
      /Present: Ana Ruiz, Ben\n.*☐ Ben: I will bring the tickets/s,
    ),
  ]);

  expect((await run("export", "diary.zip")).values).toMatchObject([
    { records: 1, segments: 2 },
  ]);
  expect(fs.readdirSync(cwd).sort()).toEqual(["chat.txt", "diary.zip"]);
  expect(await run("delete", record.id)).toMatchObject({ status: 0, out: "" });
  expect((await run("search", "ferry")).values).toEqual([]);
  expect((await run("restore", "diary.zip")).values).toMatchObject([
    { records: 1 },
  ]);
  expect((await run("search", "ferry")).values).toMatchObject([source]);
});

test("an export never replaces the diary, and one that was killed is cleared away", async () => {
  const { run, write, home, cwd } = commandLine();
  await run("add", write("a.txt", "The key is under the pot."));
  expect(await run("export", path.join(home, "diary.sqlite"))).toMatchObject({
    status: 1,
    err: expect.stringContaining("belongs to a diary"),
  });
  fs.writeFileSync(await beginDraft(home, path.join(cwd, "old.zip")), "PK");
  expect((await run("export", "new.zip")).values).toMatchObject([
    { records: 1 },
  ]);
  expect(fs.readdirSync(cwd).sort()).toEqual(["a.txt", "new.zip"]);
});

test("a diary whose database was cut is listed, and says what happened", async () => {
  const { run, write, home } = commandLine();
  await run("add", write("a.txt", "The key is under the pot."));
  const file = path.join(home, "diary.sqlite");
  fs.truncateSync(file, fs.statSync(file).size - 4096);
  expect(await run("list")).toMatchObject({
    status: 0,
    values: [{ title: "a" }],
    err: expect.stringContaining("was damaged"),
  });
  expect((await run("list")).err).toBe("");
});

test("record keeps standard input to its end, or until Ctrl-C", async () => {
  const { start, recording } = commandLine();
  const whole = start("record");
  whole.child.stdin.end(Buffer.concat(Array(12).fill(SECOND)));
  expect((await whole.ended).values).toMatchObject([
    { status: "queued", durationMs: 12_000 },
  ]);

  const cut = await recording();
  cut.child.kill("SIGINT");
  expect(await cut.ended).toMatchObject({
    status: 0,
    values: [{ status: "queued", durationMs: 3000 }],
  });
});

test("one process works on a diary while others read it, and after kill -9 work restores the recording", async () => {
  const { run, recording } = commandLine();
  const recorder = await recording();
  expect(await run("work")).toMatchObject({
    status: 1,
    err: expect.stringContaining("Another Voice Diary"),
  });
  expect((await run("list")).values).toMatchObject([{ status: "recording" }]);

  recorder.child.kill("SIGKILL");
  await recorder.ended;
  expect((await run("list")).values).toMatchObject([{ status: "recording" }]);
  expect(await run("work")).toMatchObject({
    status: 0,
    values: [{ status: "queued", durationMs: 3000 }],
    err: expect.stringContaining("waits for a model"),
  });
});

test("a reader that has left causes no error, and the work is still done", async () => {
  const { start, run, write } = commandLine();
  const adding = start("add", write("a.txt", "One."), write("b.txt", "Two."));
  adding.child.stdout.destroy();
  expect(await adding.ended).toMatchObject({
    status: 0,
    err: expect.not.stringContaining("EPIPE"),
  });
  expect((await run("list")).values).toHaveLength(2);
});

test("download prints each model's state, and has status 0 once speech is ready", async () => {
  const { run } = commandLine(await testModels("whisper-small"));
  const { status, values } = await run("download", "whisper-small");
  expect(status).toBe(0);
  expect(values).toContainEqual(
    expect.objectContaining({ id: "whisper-small", state: "ready" }),
  );
});

test.each([
  [["nonsense"], 2, "unknown command"],
  [["add", "a.txt", "--at", "2026-02-30"], 2, "a time such as"],
  [["add", "a.txt", "--native", "english"], 2, "zh-Hans"],
  [["add", "a.txt", "--spoken", "en,qq"], 2, "language codes"],
  [["recap", "14.3.2026"], 2, "a date such as"],
  [["show", "nothing"], 1, "record"],
  [["download", "nothing"], 1, "whisper-small"],
  [["download", "--from", "nowhere"], 1, "not a folder"],
  [["restore", "nothing.zip"], 1, "no such file"],
])(
  "%j ends with status %d and one line that names the cause",
  async (args, status, cause) => {
    const ended = await commandLine().run(...args);
    expect(ended).toMatchObject({
      status,
      out: "",
      err: expect.stringMatching(/^voice-diary: .*\n$/),
    });
    expect(ended.err).toContain(cause);
  },
);
