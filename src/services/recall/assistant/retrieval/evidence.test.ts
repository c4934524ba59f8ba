import fc from "fast-check";

import { notesTable } from "@/services/database";
import { installScriptedModel, openBeside } from "@/test-utils/scripted-model";
import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";
import { wordsOnDisk } from "@/test-utils/words-on-disk";

import { markKeywords } from "..";

// A Sunday.
const NOW = new Date("2026-03-15T18:00:00Z");
const device = ({ system }) => ({
  system: { ...system, now: () => NOW, timeZone: () => "UTC" },
});
const store = (diary, time, lines, given = {}) =>
  storeRecord(diary, lines, {
    createdAt: `2026-03-${time}:00:00.000Z`,
    ...given,
  });
const smallTalk = (count) =>
  Array.from(
    { length: count },
    (_, n) => `Slide ${n} shows the figures of yet another region.`,
  );

describe("a week's diary", () => {
  let diary, meeting, evening;
  const ask = (question, options = {}) =>
    diary.assistant.ask(question, { afresh: true, ...options });
  beforeAll(async () => {
    diary = await openTestDiary({ ...(await testModels("minilm")), device });
    meeting = await store(
      diary,
      "09T10",
      [
        ...smallTalk(12),
        "So we will not lease the van.",
        "Hold on, the grant came through.",
        "Sign for it, two years.",
        ...smallTalk(12),
        { speaker: "Ben", text: "I'll send the quote to the insurer." },
      ],
      { title: "Fleet", titleIsDefault: false },
    );
    evening = await store(diary, "10T21", [
      "Badminton with Ola, then a long bath.",
      "I owe Ola an explanation.",
    ]);
    await store(diary, "10T08", [
      "Rang my brother.",
      "Piet sounded low.",
      "I said I would paint his boat on the eighteenth.",
    ]);
    await store(diary, "11T09", [
      "The PIN of the library card is 2290.",
      "I lent Kim thirty euros for a taxi.",
    ]);
    await store(diary, "13T12", [
      "Piet cannot do the eighteenth, so it is the first of April instead.",
    ]);
    for (const { id } of await diary.records.list())
      await diary.ai.embeddings.ofSegments(await diary.segments.of(id));
  });

  test("a hit comes with the reversal that follows it", async () => {
    const { text, quotes } = await ask("Did we lease the van?");
    expect(text).toContain(
      "not lease the van. Hold on, the grant came through. Sign for it",
    );
    expect(quotes[0].segmentId).toBe(meeting.segments[12].id);
  });

  test("a later record on the same matter follows, although it has none of the question's words", async () => {
    const { text, quotes } = await ask("What did I promise my brother?");
    expect(text).toMatch(/paint his boat.*\nLater: .*first of April/);
    expect(quotes.slice(0, 2).map(({ isLater }) => isLater)).toEqual([
      false,
      true,
    ]);
  });

  test("a debt is found by how people speak of it", async () => {
    expect((await ask("Who owes me money?")).quotes[0].text).toContain(
      "lent Kim",
    );
  });

  test("half of the question's words make no answer", async () => {
    expect((await ask("What is the PIN of my phone?")).basis).toBe("closest");
  });

  test("a day and a week are told in the order of time", async () => {
    expect((await ask("What did I do on Tuesday?")).text).toMatch(
      /^Rang my brother.*\nBadminton[^\n]*$/,
    );
    expect(
      (await ask("How was my week?")).quotes.map(({ dayKey }) =>
        dayKey.slice(8),
      ),
    ).toEqual(["09", "10", "10", "11", "13"]);
  });

  test("a question about one record is answered from it alone, and leaves with it", async () => {
    const { record } = await store(diary, "14T12", [
      "The van's tyres are worn.",
    ]);
    const aboutRecordId = record.id;
    for (const question of ["What about the van?", "Summarize this"])
      expect((await ask(question, { aboutRecordId })).text).toBe(
        "The van's tyres are worn.",
      );
    expect(
      (await diary.assistant.ask("Any badminton?", { aboutRecordId })).basis,
    ).toBe("none");
    await diary.deletion.deleteRecord(record.id);
    expect(await diary.assistant.history(10)).toEqual([]);
  });

  test("to-dos, promises and the user's own notes answer, and the chat follows their changes", async () => {
    expect((await ask("What are my to-dos?")).text).toBe(
      "I found no open to-dos.",
    );
    const own = await diary.notes.add(
      evening.record.id,
      "todo",
      "Restring the racquet",
    );
    const bens = await diary.notes.add(
      meeting.record.id,
      "todo",
      "Send the quote",
    );
    const { id: segmentId } = meeting.segments.at(-1);
    await diary.commit([
      notesTable.update(bens.id, {
        segmentId,
        ownerSegmentId: segmentId,
        dueDay: "2026-03-20",
      }),
    ]);
    await diary.notes.add(
      evening.record.id,
      "key_point",
      "The locker combination is 7713",
    );
    const bensRow = "Ben: Send the quote (Friday, March 20, 2026)";

    for (const question of [
      "What are my open to-dos?",
      "Was muss ich noch erledigen?",
      "我有哪些待办？",
    ])
      expect((await ask(question)).text).toBe(
        `Restring the racquet\n${bensRow}`,
      );
    for (const question of ["What did Ben promise?", "Any tasks for Friday?"])
      expect((await ask(question)).text).toBe(bensRow);
    expect(await ask("What is the locker combination?")).toMatchObject({
      basis: "quotes",
      text: "The locker combination is 7713",
    });

    await diary.assistant.ask("What are my to-dos?");
    await diary.notes.remove(own.id);
    expect((await diary.assistant.history(1))[0].text).toBe(bensRow);
  });

  test("a record's written overview is the answer, until one of its lines changes", async () => {
    const [source, ...others] = meeting.segments.slice(13);
    await diary.commit([
      {
        sql: `INSERT INTO summary_lines (recordId, role, segmentId, segmentIds, origin, text, sphere, rank)
              VALUES (?, 'overview', ?, ?, 'written', 'A subsidy pays for the van.', 'work', 0)`,
        params: [
          meeting.record.id,
          source.id,
          JSON.stringify([source.id, others.at(-2).id]),
        ],
      },
    ]);
    const turn = await diary.assistant.ask("What was this about?", {
      aboutRecordId: meeting.record.id,
    });
    expect(turn).toMatchObject({
      basis: "written",
      text: "A subsidy pays for the van.",
    });
    await diary.transcripts.editLine(others.at(-2).id, "Other words.");
    expect(wordsOnDisk(diary.folders.home, ["subsidy"])).toEqual([]);
  });

  test("a long line is quoted by its matching part", async () => {
    const other = await openBeside(diary, { device });
    await store(other, "10T10", [
      [
        ...smallTalk(30),
        "The boiler is serviced in May.",
        ...smallTalk(30),
      ].join(" "),
    ]);
    await other.assistant.ask("When is the boiler serviced?");
    const [{ text }] = (await other.assistant.history(1))[0].quotes;
    expect(text).toMatch(/^… .{0,150}boiler is serviced in May.{0,220} …$/);
  });
});

test("a writer's Yes does not stand against a later No, and a day may be written in digits", async () => {
  const diary = await openTestDiary({ device });
  await store(diary, "09T10", ["I think I will sell the canoe to Piet."]);
  await store(diary, "10T10", [
    "I am not going to sell Piet the canoe.",
    "We talked for hours.",
    "Cold out.",
    "Windy too.",
    "He leaves on the twenty ninth.",
  ]);
  let reply = "Yes, you will sell the canoe.";
  installScriptedModel(diary, () => reply);
  expect(
    (await diary.assistant.ask("Do I think I will sell the canoe?")).basis,
  ).toBe("quotes");
  reply = "Piet is going on the 29th.";
  expect((await diary.assistant.ask("When is Piet going?")).text).toBe(reply);
});

test("whatever Search finds, the assistant does not deny", async () => {
  const diary = await openTestDiary({ device });
  const { record } = await store(
    diary,
    "10T10",
    ["Das Monatsgehalt: 3.200 für Will", "Just okay, really"],
    { title: "Quarterly", titleIsDefault: false },
  );
  await store(diary, "11T10", [], { title: "Receipt", titleIsDefault: false });
  await diary.places.rename(record.id, "Boathouse");
  for (const words of [
    "Gehalt",
    "3200",
    "Will",
    "really",
    "quarter",
    "What about the boathouse?",
    "receipt",
  ])
    expect([words, (await diary.assistant.ask(words)).basis]).toEqual([
      words,
      expect.stringMatching(/quotes|closest/),
    ]);
});

test("quotes never hold more than 400 words, or words that the diary lacks", async () => {
  const diary = await openTestDiary({ device });
  const line = fc.array(
    fc.constantFrom("kettle", "fig", "a", "ox.", "\n", "水壶"),
    { minLength: 1, maxLength: 400, size: "max" },
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(line, { minLength: 1, maxLength: 5 }),
      fc.constantFrom("Any kettle?", "What happened on Tuesday?"),
      async (lines, question) => {
        await store(
          diary,
          "10T10",
          lines.map((words) => words.join(" ")),
        );
        const { quotes } = await diary.assistant.ask(question, {
          afresh: true,
        });
        expect(
          quotes
            .map(({ text }) => text)
            .join(" ")
            .split(/\s+/).length,
        ).toBeLessThanOrEqual(400);
        for (const { segmentId, text } of quotes.flatMap(
          (quote) => quote.lines,
        ))
          expect((await diary.segments.get(segmentId)).text).toContain(
            text.replace(/^… | …$/g, ""),
          );
      },
    ),
    { seed: 4, numRuns: 25 },
  );
});

test("a question's words are marked in any form", () => {
  const marked = (question, text) =>
    markKeywords(
      question,
      "en",
    )(text).flatMap((part) => (part.isMatch ? part.text : []));
  expect(marked("Who booked the ferries?", "I am booking the ferry.")).toEqual([
    "booking",
    "ferry",
  ]);
  expect(marked("预算是多少？", "這個預算很高")).toEqual(["預算"]);
});
