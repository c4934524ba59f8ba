import fc from "fast-check";

import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { wordsOnDisk } from "@/test-utils/words-on-disk";
import {
  peopleTable,
  recordsTable,
  segmentsTable,
  speakersTable,
} from "@/services/database";

import { markMatches, phrasesOf } from ".";

const find = async (diary, words, filters = {}) =>
  (await diary.search.find({ words, ...filters })).hits;
const texts = async (diary, words, filters = {}) =>
  (await find(diary, words, filters)).map((hit) => hit.text);
const marked = (text, words) =>
  markMatches(text, phrasesOf(words))
    .map((part) => (part.isMatch ? `[${part.text}]` : part.text))
    .join("");
const addNote = (diary, recordId, kind, text, segmentId) =>
  diary.commit([
    {
      sql: `INSERT INTO notes (id, recordId, kind, text, segmentId, done, origin, touched, rank, sourceWords)
            VALUES (?, ?, ?, ?, ?, 0, 'user', 1, 0, '')`,
      params: [diary.system.newId(), recordId, kind, text, segmentId],
    },
  ]);

const LINES = {
  tokyo: "明日は東京で会議があります。",
  simplified: "我们下周开会讨论预算问题",
  traditional: "這個預算裡還有著很多問題",
  korean: "내일 오후에 회의가 있습니다",
  assembly: "국회 의원을 만났다",
  cafe: "Meet me at the Café Zürich on Große Straße",
  wide: "ＷｉＦｉ password is ｶﾞｲﾄﾞ１２３",
  percent: "Sales rose 50% in March",
  people: "About 50 people came",
  star: 'She wrote "five * six" and did NOT explain',
  party: "Don't miss the e-mail 🎉",
  grouped: "The roof costs €48.500 or $52,000",
  ungrouped: "We walked 17000 steps",
  arabic: "كَتَبَ الطَّالِبُ رِسَالَةً",
  hebrew: "תּוֹדָה רַבָּה",
  different: "A different supermarket",
};

describe("what is found", () => {
  let diary;
  beforeAll(async () => {
    diary = await openTestDiary();
    await storeRecord(diary, Object.values(LINES));
  });

  test.each([
    ["東京", "tokyo"],
    ["东京", "tokyo"],
    ["会", "tokyo simplified"],
    ["预算", "simplified traditional"],
    ["預算", "simplified traditional"],
    ["里还有着", "traditional"],
    ["회의", "korean"],
    ["회의".normalize("NFD"), "korean"],
    ["京東", ""],
  ])("failure case: %s is found inside sentences", async (words, names) => {
    expect(await texts(diary, words)).toEqual(
      names.split(" ").flatMap((name) => LINES[name] ?? []),
    );
  });

  test.each([
    ["CAFE zurich", "cafe"],
    ["strasse", "cafe"],
    ["zür", "cafe"],
    ["ｃａｆｅ", "cafe"],
    ["wifi", "wide"],
    ["ガイド123", "wide"],
    ["がいど", "wide"],
    ["don’t", "party"],
    ["e-mail", "party"],
    ["🎉", "party"],
    ["48500", "grouped"],
    ["$52000", "grouped"],
    ["17,000", "ungrouped"],
    ["الطالب", "arabic"],
    ["رِسالة", "arabic"],
    ["תודה", "hebrew"],
    ["market", "different"],
    ["rent", ""],
    ["50%", "percent"],
    ["%", "percent"],
    ["*", "star"],
    ['"five', "star"],
    ["NOT", "star"],
    ["did NOT explain", "star"],
    ["sales NOT people", ""],
    ["sales OR people", ""],
    ["sal*", ""],
    ["s_les", ""],
    ["NEAR(sales rose)", ""],
    ["terms: sales", ""],
    [" ... ", ""],
  ])(
    "%s is plain text, whatever its case, width or accents",
    async (words, name) => {
      expect(await texts(diary, words)).toEqual(name ? [LINES[name]] : []);
    },
  );

  test("no input breaks a search, and an endless one is refused", async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.string({ unit: "binary" }),
        fc.string(),
        async (a, b) => {
          for (const text of await texts(diary, a + b))
            expect(Object.values(LINES)).toContain(text);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
    await expect(find(diary, "a".repeat(501))).rejects.toThrow("500");
  });
});

test("any line is found by its own words, with the match marked", async () => {
  const diary = await openTestDiary();
  const word = fc.string({ unit: "grapheme", minLength: 1, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(word, { minLength: 1, maxLength: 4 }),
      async (words) => {
        fc.pre(phrasesOf(words.at(-1)).length > 0);
        const line = words.join(" ");
        await storeRecord(diary, [line]);
        expect(await texts(diary, words.at(-1), { limit: 500 })).toContain(
          line,
        );
        const parts = markMatches(line, phrasesOf(words.at(-1)));
        expect(parts.some((part) => part.isMatch)).toBe(true);
        expect(parts.map((part) => part.text).join("")).toBe(line);
      },
    ),
    { seed: 2, numRuns: 200 },
  );
});

test("marks cover what was typed, as it is written", () => {
  expect(marked(LINES.cafe, "cafe zur")).toBe(
    "Meet me at the [Café] [Zür]ich on Große Straße",
  );
  expect(marked("這個預算", "预算")).toBe("這個[預算]");
  expect(marked(`${"and so on ".repeat(30)}the end`, "end")).toMatch(
    /^….{20,40}\[end\]$/,
  );
});

test("a word is found and marked inside a compound, and a number however it is grouped", async () => {
  const diary = await openTestDiary();
  const text = "Die Küchentischlampe kostet 1.250 Euro";
  await storeRecord(diary, [{ text, lang: "de" }]);
  for (const words of ["Lampe", "tisch", "1250 lampe"])
    expect(await texts(diary, words)).toEqual([text]);
  expect(marked(text, "tisch 1250")).toBe(
    "Die Küchen[tisch]lampe kostet [1.250] Euro",
  );
});

test("a place that the user named is found until it is removed", async () => {
  const diary = await openTestDiary();
  const { record } = await storeRecord(diary, ["Hello"]);
  await diary.places.rename(record.id, "Boathouse");
  expect(await find(diary, "boath")).toMatchObject([
    { kind: "title", recordId: record.id, placeLabel: "Boathouse" },
  ]);
  await diary.places.unname(record.id);
  expect(await find(diary, "boath")).toEqual([]);
});

test("a message counts on the day that it was sent, and one record can be searched alone", async () => {
  const diary = await openTestDiary();
  const { record } = await storeRecord(
    diary,
    [
      { text: "ski in winter", sentAt: "2026-01-05T12:00:00.000Z" },
      { text: "ski in spring", sentAt: "2026-04-20T23:30:00.000Z" },
    ],
    {
      type: "chat",
      createdAt: "2026-01-05T12:00:00.000Z",
      timeZone: "Asia/Tokyo",
    },
  );
  await storeRecord(diary, ["ski shop"], {
    createdAt: "2026-02-01T12:00:00.000Z",
  });
  expect(
    await find(diary, "ski", { fromDay: "2026-04-21", toDay: "2026-04-21" }),
  ).toMatchObject([{ text: "ski in spring", dayKey: "2026-04-21" }]);
  expect(await texts(diary, "ski", { toDay: "2026-01-31" })).toEqual([
    "ski in winter",
  ]);
  expect(await texts(diary, "ski", { recordId: record.id })).toEqual([
    "ski in spring",
    "ski in winter",
  ]);
});

test("titles, translations and notes are found, and follow every change", async () => {
  const diary = await openTestDiary();
  const { record, segments } = await storeRecord(diary, [
    "予算が足りない",
    "Call the plumber",
  ]);
  const [first, second] = segments;
  expect(await find(diary, "budget")).toEqual([]);

  await diary.records.rename(record.id, "Budget talk");
  await diary.commit([
    segmentsTable.update(first.id, { translatedText: "The budget is short" }),
  ]);
  await addNote(diary, record.id, "todo", "Raise the budget", first.id);
  await addNote(diary, record.id, "todo", "Call the plumber", second.id);
  expect(await find(diary, "budg")).toMatchObject([
    { kind: "title", segmentId: null, text: "Budget talk" },
    { kind: "note", segmentId: first.id, noteText: "Raise the budget" },
    { kind: "line", segmentId: first.id, text: "予算が足りない" },
  ]);
  expect(await find(diary, "plumber")).toMatchObject([
    { kind: "line", startMs: 5000 },
  ]);

  await diary.commit([
    segmentsTable.update(second.id, { text: "Call the dentist" }),
  ]);
  expect(await find(diary, "plumber")).toMatchObject([{ kind: "note" }]);
  expect(await texts(diary, "dentist")).toEqual(["Call the dentist"]);
});

test("a small phone's hidden key points are not found", async () => {
  const diary = await openTestDiary({
    device: ({ system }) => ({
      system: { ...system, memoryBytes: 3.6 * 2 ** 30 },
    }),
  });
  const { record } = await storeRecord(diary, []);
  await addNote(diary, record.id, "key_point", "Rent is up", null);
  await addNote(diary, record.id, "todo", "Pay the rent", null);
  expect(await texts(diary, "rent")).toEqual(["Pay the rent"]);
});

test("pages run from the newest record, and filters narrow them", async () => {
  const diary = await openTestDiary();
  const store = (day, type, speaker) =>
    storeRecord(diary, [{ text: `tea ${day} a`, speaker }, `tea ${day} b`], {
      type,
      createdAt: `2026-03-0${day}T23:30:00Z`,
      timeZone: "Asia/Tokyo",
    });
  const { speakers } = await store(2, "voice", "Anna");
  await store(3, "chat", "Ben");
  const oldest = await store(1, "voice", "Ben");
  await diary.commit([
    peopleTable.insert({ id: "anna", name: "Anna" }),
    speakersTable.update(speakers[0].id, { personId: "anna" }),
  ]);

  const pages = [];
  let after = null;
  do {
    const page = await diary.search.find({ words: "tea", limit: 4, after });
    pages.push(page.hits.map((hit) => hit.text.slice(4)).join());
    after = page.next;
  } while (after);
  expect(pages).toEqual(["3 a,3 b,2 a,2 b", "1 a,1 b"]);
  expect(await texts(diary, "tea", { personId: "anna" })).toEqual(["tea 2 a"]);
  expect(await texts(diary, "tea a", { types: ["chat"] })).toEqual(["tea 3 a"]);
  expect(
    await texts(diary, "tea a", { fromDay: "2026-03-03", toDay: "2026-03-03" }),
  ).toEqual(["tea 2 a"]);

  await diary.commit([
    recordsTable.update(oldest.record.id, {
      createdAt: "2026-04-01T00:00:00Z",
    }),
  ]);
  expect(await texts(diary, "tea a")).toEqual([
    "tea 1 a",
    "tea 3 a",
    "tea 2 a",
  ]);
});

test("a beginning shared by very many words finds them all", async () => {
  const diary = await openTestDiary();
  await storeRecord(
    diary,
    Array.from({ length: 60 }, (_, n) => `order${n}`),
  );
  expect(await find(diary, "order", { limit: 99 })).toHaveLength(60);
  expect(await find(diary, "order1", { limit: 99 })).toHaveLength(11);
});

test("acceptance check 11: a deleted or edited line leaves search and the bytes of every file", async () => {
  const diary = await openTestDiary();
  const filler = (n) =>
    Array.from({ length: 40 }, (_, at) => `filler${n}x${at} words`);
  await storeRecord(diary, filler(0));
  const doomed = await storeRecord(diary, ["The Xylophonist sold 麒麟"], {
    title: "Quokkas",
  });
  const edited = await storeRecord(diary, ["A wombatish secret"]);
  for (let n = 1; n < 20; n++) {
    await storeRecord(diary, filler(n));
    expect(await find(diary, "xylophonist")).toHaveLength(1);
  }

  await diary.commit([
    segmentsTable.update(edited.segments[0].id, { text: "A secret" }),
  ]);
  await diary.deletion.deleteRecord(doomed.record.id);

  expect(
    wordsOnDisk(diary.folders.home, [
      "filler3x7",
      "ylophonist",
      "uokkas",
      "麒",
      "ombatish",
    ]),
  ).toEqual(["filler3x7"]);
  expect(await find(diary, "xylophonist")).toEqual([]);
  await diary.device.database.script(
    "INSERT INTO search_text (search_text) VALUES ('integrity-check')",
  );
});
