import fc from "fast-check";

import {
  replyWith,
  reroutedTo,
  startLocalServer,
  stopLocalServers,
} from "@/test-utils/local-server";
import { openTestDiary, storeRecord } from "@/test-utils/test-diary";

afterAll(stopLocalServers);

const TODAY = "2026-03-10";
const HERE = { lat: 35.658581, lon: 139.745433 };
const LINES = [
  "We agreed to move the garden party to Friday afternoon.",
  "I will order the lemon cake tomorrow morning.",
];
const forecast = (given = {}) =>
  replyWith(200, {
    daily: {
      time: [TODAY],
      weather_code: [61],
      temperature_2m_max: [14.2],
      temperature_2m_min: [0],
      precipitation_sum: [null],
      ...given,
    },
  });

async function open(settings, { options, device = () => ({}) } = {}) {
  const server = await startLocalServer(forecast());
  const link = { connection: "metered" };
  const diary = await openTestDiary({
    options,
    device: (real) => ({
      ...reroutedTo(server.origin, link)(real),
      system: {
        ...real.system,
        now: () => new Date(`${TODAY}T03:00Z`),
        timeZone: () => "Asia/Tokyo",
      },
      location: { ...real.location, current: async () => HERE },
      ...device(real),
    }),
  });
  await diary.settings.update(settings);
  const { record } = await storeRecord(diary, LINES);
  const queries = () =>
    server.requests.map(({ url }) =>
      Object.fromEntries(new URLSearchParams(url.split("?")[1])),
    );
  return { ...server, diary, link, record, queries };
}

describe("weather", () => {
  test("acceptance check 7: offline, the recap is made without weather and says so", async () => {
    const { diary, link, requests } = await open({ weather: true });
    link.connection = "offline";
    expect(await diary.recaps.generate(TODAY)).toMatchObject({
      dayKey: TODAY,
      weatherJson: { state: "unavailable" },
    });
    expect(requests).toEqual([]);
  });

  test("a day is asked for once, with its date and a place rounded to 0.01°", async () => {
    const { diary, queries } = await open({ weather: true });
    await diary.recaps.generate(TODAY);
    const { weatherJson } = await diary.recaps.generate(TODAY);
    expect(weatherJson).toEqual({
      state: "ready",
      code: 61,
      highC: 14.2,
      lowC: 0,
      rainMm: null,
    });
    expect(queries()).toEqual([
      {
        latitude: "35.66",
        longitude: "139.75",
        daily: expect.any(String),
        timezone: "auto",
        start_date: TODAY,
        end_date: TODAY,
      },
    ]);
  });

  test("no place anywhere is sent with more than two decimals", async () => {
    const { diary, queries } = await open({ weather: true, places: true });
    const degrees = (limit) =>
      fc.double({ min: -limit, max: limit, noNaN: true });
    await fc.assert(
      fc.asyncProperty(degrees(90), degrees(180), async (lat, lon) => {
        await diary.online.weatherFor("2026-03-01", [{ lat, lon }]);
        const { latitude, longitude } = queries().at(-1);
        expect(`${latitude} ${longitude}`).toMatch(/^-?\d+\.\d\d -?\d+\.\d\d$/);
        expect(Math.hypot(latitude - lat, longitude - lon)).toBeLessThan(
          0.0071,
        );
      }),
      { seed: 7, numRuns: 30 },
    );
  });

  test("the present place is never used for another day, nor a record's with Places off", async () => {
    const { diary, requests } = await open({ weather: true });
    expect(await diary.online.weatherFor("2026-03-09", [HERE])).toEqual({
      state: "noPlace",
    });
    expect(requests).toEqual([]);
  });

  test.each([
    [
      "400",
      replyWith(400, {
        error: true,
        reason: "Parameter 'start_date' is out of allowed range",
      }),
    ],
    ["429", replyWith(429)],
    ["a reply that is not JSON", replyWith(200, "<html>")],
    [
      "no figures",
      forecast({
        weather_code: [null],
        temperature_2m_max: [null],
        temperature_2m_min: [null],
      }),
    ],
    ["8 s of silence", () => {}],
  ])(
    "after %s it is unavailable, and the next recap asks again",
    async (_, reply) => {
      const { diary, next } = await open({ weather: true });
      next.push(reply);
      expect((await diary.recaps.generate(TODAY)).weatherJson).toEqual({
        state: "unavailable",
      });
      expect((await diary.recaps.generate(TODAY)).weatherJson.state).toBe(
        "ready",
      );
    },
  );
});

describe("the stand-ins", () => {
  const states = (diary) => diary.database.query("SELECT * FROM syncStates");

  test("look up nothing, and record an etag without an upload", async () => {
    const { diary, record, requests } = await open({
      webLookups: true,
      cloudSync: true,
    });
    await diary.online.sync.catchUp();
    expect(await diary.online.lookUp("cake")).toEqual({
      results: [],
      note: null,
    });
    expect(await states(diary)).toEqual([
      { recordId: record.id, etag: expect.any(String), uploadedAt: null },
    ]);
    await diary.deletion.deleteRecord(record.id);
    expect(await states(diary)).toEqual([]);
    expect(requests).toEqual([]);
  });

  test("a provider is asked only while its switch is on, and a failing one is skipped with a note", async () => {
    const found = [
      { title: "Cake", text: "A sweet.", url: "https://example.org/" },
    ];
    const lookUp = jest
      .fn()
      .mockResolvedValueOnce(found)
      .mockRejectedValue(new Error("down"));
    const { diary } = await open(
      {},
      { options: { lookupProvider: { lookUp } } },
    );
    expect((await diary.online.lookUp("cake")).results).toEqual([]);
    await diary.settings.update({ webLookups: true });
    expect(await diary.online.lookUp("cake")).toEqual({
      results: found,
      note: null,
    });
    expect(await diary.online.lookUp("cake")).toEqual({
      results: [],
      note: { code: "online.lookups.skipped" },
    });
  });

  test("a record is deleted even when its remote copy cannot be, which is tried again later", async () => {
    const put = jest.fn(async () => ({ etag: "1", uploadedAt: null }));
    const remove = jest.fn().mockRejectedValueOnce(new Error("down"));
    const { diary, record } = await open(
      {},
      { options: { syncProvider: { put, remove } } },
    );
    await diary.online.sync.catchUp();
    expect(put).not.toHaveBeenCalled();
    await diary.settings.update({ cloudSync: true });
    await diary.online.sync.catchUp();
    await diary.deletion.deleteRecord(record.id);
    expect(await diary.database.query("SELECT id FROM records")).toEqual([]);
    expect(diary.online.sync.note()).toEqual({ code: "online.sync.skipped" });
    await diary.online.sync.catchUp();
    expect(remove.mock.calls).toEqual([[record.id], [record.id]]);
    expect([await states(diary), diary.online.sync.note()]).toEqual([[], null]);
  });
});
