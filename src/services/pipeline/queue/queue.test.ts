import {
  DiaryError,
  errorTextOf,
  MESSAGES,
  withErrorText,
} from "@/localization";
import { createNodeDevice } from "@/native/node-device";
import { temporaryFolder } from "@/test-utils/test-diary";
import { recordsTable, segmentsTable } from "@/services/database";

import { openCore } from "../core";

const open = (home = temporaryFolder()) =>
  openCore(createNodeDevice({ home, models: home }));

async function queued(core, given = {}) {
  const record = core.records.draft({
    type: "voice",
    status: "queued",
    ...given,
  });
  await core.queue.add(
    record.id,
    ["transcribe"],
    [recordsTable.insert(record)],
  );
  return record.id;
}

const line = (core, recordId, text) =>
  segmentsTable.insert(core.segments.draft({ recordId, text }));
const texts = async (core, id) =>
  (await core.segments.of(id)).map(({ text }) => text);

async function drain(core) {
  await core.queue.run();
  await core.queue.idle();
}

test("a record goes through its steps in order and ends ready", async () => {
  const core = await open();
  const ran = [];
  core.queue.handle("transcribe", async ({ record, cursor }) => {
    const writes = [line(core, record.id, `line ${cursor ?? 0}`)];
    return cursor === 2
      ? { state: "done", writes }
      : { state: "more", cursor: cursor + 1, progress: 0.5, writes };
  });
  for (const kind of ["notes", "translate"])
    core.queue.handle(kind, async () => (ran.push(kind), { state: "done" }));
  const id = await queued(core);
  await drain(core);
  expect(await texts(core, id)).toEqual(["line 0", "line 1", "line 2"]);
  expect(ran).toEqual(["translate", "notes"]);
  expect((await core.records.get(id)).status).toBe("ready");
});

test("a short record overtakes a long one between steps", async () => {
  const core = await open();
  const order = [];
  core.queue.handle("transcribe", async ({ record, cursor }) => {
    order.push(record.title);
    if (record.title === "short" || cursor) return { state: "done" };
    await queued(core, {
      title: "short",
      durationMs: 30_000,
      createdAt: "2020-01-01T00:00:00Z",
    });
    return { state: "more", cursor: 1, progress: 0.5 };
  });
  await queued(core, { title: "long", durationMs: 3_600_000 });
  await drain(core);
  expect(order).toEqual(["long", "short", "long"]);
});

test("a wake that comes during the step is not missed", async () => {
  const core = await open();
  let steps = 0;
  core.queue.handle("transcribe", async () => {
    if (steps++) return { state: "done" };
    await core.queue.wake("model");
    return { state: "waiting", waitingFor: "model" };
  });
  const id = await queued(core);
  await drain(core);
  expect((await core.records.get(id)).status).toBe("ready");
});

test("a failure names its cause, and Retry goes on from the cursor", async () => {
  const core = await open();
  let broken = true;
  core.queue.handle("transcribe", async ({ record, cursor }) => {
    if (!cursor)
      return {
        state: "more",
        cursor: 1,
        progress: 0.5,
        writes: [line(core, record.id, "first")],
      };
    if (broken) throw new Error("The disk is unplugged");
    return { state: "done", writes: [line(core, record.id, "second")] };
  });
  const id = await queued(core);
  await drain(core);
  expect(withErrorText(await core.records.get(id))).toMatchObject({
    status: "failed",
    errorText: "The disk is unplugged",
  });
  broken = false;
  await core.queue.retry(id);
  await core.queue.idle();
  expect(withErrorText(await core.records.get(id))).toMatchObject({
    status: "ready",
    errorText: null,
  });
  expect(await texts(core, id)).toEqual(["first", "second"]);
});

test("a job in which the app died twice fails instead of running again", async () => {
  const home = temporaryFolder();
  const id = await queued(await open(home));
  for (let death = 0; death < 2; death++) {
    const dying = await open(home);
    await new Promise((entered) => {
      dying.queue.handle(
        "transcribe",
        () => (entered(), new Promise(() => {})),
      );
      dying.queue.run();
    });
  }
  const core = await open(home);
  core.queue.handle("transcribe", async () => ({ state: "done" }));
  await drain(core);
  expect(withErrorText(await core.records.get(id))).toMatchObject({
    status: "failed",
    errorText: expect.stringContaining("twice"),
  });
});

test("the writes of a step are dropped when its job was restarted meanwhile", async () => {
  const core = await open();
  let steps = 0;
  core.queue.handle("transcribe", async ({ record }) => {
    if (steps++ === 0) await core.queue.add(record.id, ["transcribe"]);
    return { state: "done", writes: [line(core, record.id, `run ${steps}`)] };
  });
  const id = await queued(core);
  await drain(core);
  expect(await texts(core, id)).toEqual(["run 2"]);
});

test("notes wait for the end of a live recording whose speech model fills the memory", async () => {
  const core = await open();
  const model = {
    engine: "speech",
    key: "big",
    size: "huge",
    load: async () => {},
    release: async () => {},
  };
  const ran = [];
  core.queue.handle("transcribe", ({ record }) =>
    core.memory.use(model, async () =>
      record.status === "recording"
        ? { state: "waiting", waitingFor: "audio" }
        : { state: "done" },
    ),
  );
  core.queue.handle(
    "notes",
    async ({ record }) => (ran.push(record.title), { state: "done" }),
  );
  await queued(core, { title: "earlier" });
  const live = await queued(core, { title: "live", status: "recording" });
  await drain(core);
  expect(ran).toEqual([]);
  await core.commit([recordsTable.update(live, { status: "queued" })]);
  await core.queue.wake("audio");
  await core.queue.idle();
  expect(ran.sort()).toEqual(["earlier", "live"]);
});

test("a hold is lifted only by its own release", async () => {
  const core = await open();
  core.queue.handle("transcribe", async () => ({ state: "done" }));
  const first = core.queue.hold(["transcribe"]);
  const second = core.queue.hold();
  const id = await queued(core);
  first();
  first();
  await drain(core);
  expect((await core.records.get(id)).status).toBe("queued");
  second();
  await core.queue.idle();
  expect((await core.records.get(id)).status).toBe("ready");
});

test("a stored failure is shown in the language of the day", async () => {
  const core = await open();
  await core.settings.update({ uiLang: "en" });
  core.queue.handle("transcribe", async () => {
    throw new DiaryError("speech.noAudio");
  });
  const id = await queued(core);
  await drain(core);
  await core.settings.update({ uiLang: "ja" });
  expect(errorTextOf(await core.records.get(id))).toBe(
    MESSAGES.ja.speech.noAudio,
  );
});
