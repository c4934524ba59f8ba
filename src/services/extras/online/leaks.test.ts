import fs from "node:fs";
import path from "node:path";

import { unzipSync } from "fflate";

import {
  replyWith,
  reroutedTo,
  startLocalServer,
  stopLocalServers,
} from "@/test-utils/local-server";
import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { dayKeyOf } from "@/utils";

afterAll(stopLocalServers);

const KEY = "sk-planted-key-4711";
const STEPS = 918273;
const HERE = { lat: 35.658581, lon: 139.745433 };
const QUESTION = "When is the garden party, and how many steps did I walk?";

/** Uses the recap, the assistant, sync, export and delete, on a diary with planted secrets. */
async function useEverything(settings) {
  const server = await startLocalServer(({ url }, response) =>
    replyWith(url.startsWith("/v1/forecast") ? 503 : 401, {
      error: { message: `Bad key ${KEY}` },
    })(null, response),
  );
  const logs = ["log", "info", "warn", "error", "debug"].map((name) =>
    jest.spyOn(console, name),
  );
  const diary = await openTestDiary({
    device: (real) => ({
      ...reroutedTo(server.origin)(real),
      location: { ...real.location, current: async () => HERE },
      health: { ...real.health, steps: async () => STEPS },
    }),
  });
  await diary.settings.update({
    healthHelper: true,
    places: true,
    cloudProvider: "openai",
    ...settings,
  });
  await diary.start();
  await diary.online.cloud.saveKey("openai", KEY);
  diary.online.cloud.confirm();
  const { record } = await storeRecord(
    diary,
    ["The garden party is on Friday.", "I walk many steps to get there."],
    HERE,
  );
  await diary.queue.add(record.id, ["index", "notes"]);
  await diary.queue.idle();

  const recap = await diary.recaps.generate(
    dayKeyOf(diary.system.now(), diary.system.timeZone()),
  );
  const answers = [
    await diary.assistant.ask(QUESTION),
    await diary.assistant.ask(QUESTION),
  ];
  const parts = [];
  await diary.archive.exportTo({
    freeBytes: Infinity,
    write: async (bytes) => void parts.push(Buffer.from(bytes)),
  });
  const exported = Buffer.concat(
    Object.values(unzipSync(Buffer.concat(parts))),
  ).toString();
  const filesWithKey = fs
    .readdirSync(diary.folders.home, { recursive: true, withFileTypes: true })
    .filter(
      (entry) =>
        entry.isFile() &&
        fs.readFileSync(path.join(entry.parentPath, entry.name)).includes(KEY),
    )
    .map(({ name }) => name);
  await diary.deletion.deleteRecord(record.id);
  const logged = JSON.stringify(logs.map(({ mock }) => mock.calls));
  jest.restoreAllMocks();
  return {
    requests: server.requests,
    recap,
    answers,
    exported,
    filesWithKey,
    logged,
  };
}

test("with every switch off, nothing is asked of the network", async () => {
  const { requests, answers } = await useEverything({});
  expect(answers[0].quotes).not.toEqual([]);
  expect(requests).toEqual([]);
});

test("with every switch on, health values, exact coordinates and the key go nowhere that they don't belong", async () => {
  const { requests, recap, answers, exported, filesWithKey, logged } =
    await useEverything({
      weather: true,
      cloudAI: true,
      webLookups: true,
      cloudSync: true,
    });
  expect(recap.healthJson.steps).toBe(STEPS);
  expect(requests.map(({ headers }) => headers["x-meant-for"])).toEqual([
    "api.open-meteo.com",
    "api.openai.com",
    "api.openai.com",
  ]);
  const [weather, ...cloud] = requests;
  expect(JSON.stringify(requests)).not.toMatch(/918,?273|35\.658|139\.745/);
  expect(JSON.stringify(weather)).not.toMatch(/planted|garden/);
  for (const { headers, url, body } of cloud) {
    expect(headers.authorization).toBe(`Bearer ${KEY}`);
    expect(body).toContain("garden party is on Friday");
    expect(url + body).not.toMatch(/planted|35\.6|139\.7/);
  }

  // The provider refused, so its message stands beside the local answer.
  expect(answers[0]).toMatchObject({
    viaCloud: false,
    remarks: [expect.stringContaining("OpenAI: Bad key …")],
  });
  expect(answers[0].quotes).not.toEqual([]);
  expect(exported).toContain("garden party");
  expect(exported + logged).not.toContain(KEY);
  expect(filesWithKey).toEqual(["cloud-key.openai"]);
});
