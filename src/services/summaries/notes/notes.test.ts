import fc from "fast-check";

import { EVERYDAY_TALK } from "@/test-utils/everyday/everyday";
import { takeNotes } from "@/test-utils/meetings";
import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";
import { nameOfRecord } from "@/models";
import { markersTable, segmentsTable } from "@/services/database";

import { tidy } from "./tidy";

const textsOf = (notes, kind) =>
  notes.filter((note) => note.kind === kind).map(({ text }) => text);
const outcomesOf = (notes) => notes.filter(({ kind }) => kind !== "key_point");
const turns = (...texts) =>
  texts.map((text, at) => ({ text, speaker: at % 2 ? "Ben" : "Ana" }));

const PLANNING = turns(
  "The survey shows that most customers leave because delivery takes over five days.",
  "Delivery from the northern warehouse is slow because it has only one loading dock.",
  "We decided to move the delivery contract to Speedline.",
  "I'll send the signed contract to the lawyer by Friday.",
  "I need to book the inspection of the warehouse tomorrow.",
);

let diary;
beforeAll(
  async () => (diary = await openTestDiary(await testModels("minilm"))),
);

describe("chosen notes", () => {
  test.each(EVERYDAY_TALK)(
    "everyday talk in $nativeLang gives its to-dos and decisions, and no others",
    async ({ lines, kinds }) => {
      const { notes } = await takeNotes(diary, lines);
      const found = outcomesOf(notes).sort((a, b) => a.at - b.at);
      expect(found.map(({ at, kind }) => [at, kind])).toEqual(
        kinds.flatMap((kind, at) => (kind ? [[at, kind]] : [])),
      );
    },
  );

  test("90 minutes with decisions at minutes 3, 45 and 88 give all three, each linked to its audio", async () => {
    const subjects = [
      "printer",
      "car park",
      "canteen",
      "lift",
      "roof",
      "server",
      "garden",
    ];
    const lines = turns(
      ...Array.from(
        { length: 1080 },
        (_, at) =>
          `The ${subjects[at % 7]} was busy again on floor ${at % 11}, as people said.`,
      ),
    );
    const decisions = {
      3: "We decided to hire two more nurses.",
      45: "So we agreed to close the Leeds office.",
      88: "Let's go with the blue logo.",
    };
    for (const [minute, text] of Object.entries(decisions))
      lines[minute * 12].text = text;
    const { notes } = await takeNotes(diary, lines, { audioPath: "audio.wav" });
    const minutes = outcomesOf(notes).map(
      ({ kind, startMs }) => `${kind} ${startMs / 60_000}`,
    );
    expect(minutes.sort()).toEqual([
      "decision 3",
      "decision 45",
      "decision 88",
    ]);
  });

  test.each([
    [[]],
    [["Testing, one two three four."]],
    [["What a lovely day today."]],
  ])(
    "an empty or five-word record gets no invented notes: %j",
    async (lines) => {
      expect((await takeNotes(diary, lines)).notes).toEqual([]);
    },
  );

  test("a one-minute thought gets no padding, and no decision or task", async () => {
    const { notes } = await takeNotes(diary, [
      "Um, so I walked along the river this morning and the fog was still on the water.",
      "It made me think of the summers at my grandmother's house.",
      "She used to make us carry the water up from the well, and we had to peel all the potatoes.",
      "I'll never forget the smell of that kitchen. Maybe I'll go back there some day, I don't know.",
      "I have to say I feel calmer than I have in weeks. Anyway, that's all.",
    ]);
    expect(notes.map(({ kind }) => kind).join()).toMatch(/^(key_point)?$/);
  });

  test("a proposal that is agreed to and taken back in one breath is no decision", async () => {
    const { notes } = await takeNotes(
      diary,
      turns(
        "Let's put the rate up to a hundred and ten a night.",
        "Yes... wait, no, the neighbours charge ninety. Let's say ninety-five.",
        "Fine, we'll go with ninety-five.",
      ),
    );
    expect(textsOf(notes, "decision").join()).toMatch(/ninety-five/);
    expect(textsOf(notes, "decision").join()).not.toMatch(/hundred/);
  });

  test("a later reversal overrides an earlier decision, and what is said twice is noted once", async () => {
    const { notes } = await takeNotes(
      diary,
      turns(
        "We decided to hold the launch party on Friday.",
        "We agreed to hire a photographer.",
        "Yes, we agreed to hire a photographer, good.",
        "Actually, let's move the launch party to Monday instead.",
      ),
    );
    expect(textsOf(notes, "decision").sort()).toEqual([
      expect.stringContaining("party to Monday"),
      expect.stringContaining("photographer"),
    ]);
  });

  test("a line that points back is shown with what it points at, and a refused request is no to-do", async () => {
    const { notes } = await takeNotes(
      diary,
      turns(
        "Does the insurance cover water damage?",
        "I'll look into that.",
        "Can you paint the fence too?",
        "No, sorry.",
      ),
    );
    expect(textsOf(notes, "todo")).toEqual([
      "Does the insurance cover water damage? — I'll look into that.",
    ]);
  });

  test("a dictated list is kept whole", async () => {
    const errands =
      "call Anna,call Ben,buy milk,book the ferry,pay the rent,return the drill,renew my passport,email the school,order printer ink,fix the gate,cancel the magazine,collect the parcel".split(
        ",",
      );
    const { notes } = await takeNotes(
      diary,
      errands.map((errand) => `I need to ${errand}.`),
    );
    expect(textsOf(notes, "todo")).toHaveLength(errands.length);
  });

  test("tasks and decisions that differ by one word are all kept", async () => {
    const said = [
      "I need to email the floor plan to Ida by Monday.",
      "I need to email the floor plan to Raj by Monday.",
      "I have to cancel the gas contract.",
      "I have to cancel the phone contract.",
      "Actually, I also have to cancel the gym contract.",
      "Don't forget to read the instructions for the oven.",
      "We agreed to invite Carl.",
      "We agreed not to invite Dora.",
    ];
    const { notes } = await takeNotes(diary, said);
    expect(
      outcomesOf(notes)
        .map(({ at }) => at)
        .sort(),
    ).toEqual([...said.keys()]);
  });

  test("what is taken back is no note", async () => {
    const { notes } = await takeNotes(diary, [
      "I will book the minibus tomorrow.",
      "Let's go with the red chairs. No, wait. Let's go with the green stools.",
      "Never mind the minibus, I don't need to book it.",
    ]);
    expect(outcomesOf(notes).map(({ text }) => text)).toEqual([
      "Let's go with the green stools.",
    ]);
  });

  test.each([
    [
      [
        "Shall we go with the oak?",
        "Yes, oak. Actually no, that's too heavy for the floor.",
      ],
    ],
    [
      [
        "I'll drive Dad to the station on Friday.",
        "Don't bother, he's taking a taxi.",
      ],
    ],
    [["We'll book the Tuesday flight.", "It's sold out."]],
  ])("what a reply undoes is no note: %j", async (talk) =>
    expect(outcomesOf((await takeNotes(diary, turns(...talk))).notes)).toEqual(
      [],
    ),
  );

  test("a proposal gives way to the decision that answers it", async () => {
    const talk = turns(
      "Let's rent a bigger hall.",
      "Too dear. We'll hold two sittings in the old one.",
    );
    const { notes } = await takeNotes(diary, talk);
    expect(textsOf(notes, "decision").join()).not.toContain("bigger hall");
  });

  test("a task goes to whoever takes it on", async () => {
    const talk = turns(
      "The seed order has to go in by Friday.",
      "Leave that with me.",
    );
    expect(outcomesOf((await takeNotes(diary, talk)).notes)).toMatchObject([
      { kind: "todo", owner: "Ben" },
    ]);
  });

  test.each([
    "<attached: 0042-PHOTO.jpg>",
    "Item | Owner | Deadline",
    "We're out of light bulbs.",
    "We could, but the rent is high.",
  ])("“%s” is neither a decision nor a to-do", async (text) =>
    expect(outcomesOf((await takeNotes(diary, [text])).notes)).toEqual([]),
  );

  test("a sentence that nothing explains is left out", async () => {
    const { notes } = await takeNotes(diary, ["I need to call him about it."]);
    expect(notes).toEqual([]);
  });

  test("what was said before a marker is a key point", async () => {
    const { record } = await takeNotes(
      diary,
      PLANNING.concat(
        turns(
          ..."Yes. Right. Hm. Okay. The spare key is under the pot.".split(
            /(?<=\.) /,
          ),
        ),
      ),
    );
    await diary.commit([
      markersTable.insert({
        id: "marker",
        recordId: record.id,
        atMs: 47_000,
        createdAt: record.createdAt,
      }),
    ]);
    await diary.notes.regenerate(record.id);
    await diary.queue.idle();
    expect(textsOf(await diary.notes.ofRecord(record.id), "key_point")[0]).toBe(
      "The spare key is under the pot.",
    );
  });

  test("a record is named by its key phrases until it has a title", async () => {
    const { record } = await takeNotes(diary, PLANNING);
    const name = async () => nameOfRecord(await diary.records.get(record.id));
    expect(await name()).toMatch(/delivery|warehouse/i);
    await diary.records.rename(record.id, "Logistics");
    expect(await name()).toBe("Logistics");
  });

  test("cues work without the meaning model", async () => {
    const { notes } = await takeNotes(await openTestDiary(), PLANNING);
    expect(
      outcomesOf(notes)
        .map(({ at }) => at)
        .sort(),
    ).toEqual([2, 3, 4]);
  });

  test.each([
    [
      "en",
      "Um, so, we we need to, uh, check the mi minutes.",
      "We need to check the minutes.",
    ],
    ["en", "The ER wants a 5 mm screw.", "The ER wants a 5 mm screw."],
    ["en", "Buy vitamin d drops.", "Buy vitamin d drops."],
    ["fr", "Euh, nous nous voyons demain.", "Nous nous voyons demain."],
    ["zh", "嗯，然后我我明天去银行。", "我明天去银行。"],
  ])("tidying in %s: %s", (lang, said, expected) =>
    expect(tidy(said, lang)).toBe(expected),
  );

  test("tidying only ever leaves words out", () => {
    const word = fc.constantFrom(
      ..."um uh, so we we the plan plan, I'll not 25 you know, and send".split(
        " ",
      ),
    );
    fc.assert(
      fc.property(fc.array(word, { maxLength: 20 }), (said) => {
        const wordsOf = (text) => text.toLowerCase().match(/[\w']+/g) ?? [];
        const all = wordsOf(said.join(" "));
        const kept = wordsOf(tidy(said.join(" "), "en"));
        let at = 0;
        for (const one of kept)
          expect((at = all.indexOf(one, at) + 1)).toBeGreaterThan(0);
        expect(kept.includes("not")).toBe(all.includes("not"));
      }),
      { seed: 1 },
    );
  });
});

test.each([
  [3.6, false],
  [5.5, true],
  [7.4, true],
])(
  "a phone that reports %s GiB shows key points: %s",
  async (gibibytes, shown) => {
    const phone = await openTestDiary({
      device: (real) => ({
        system: { ...real.system, memoryBytes: gibibytes * 2 ** 30 },
      }),
    });
    const { notes } = await takeNotes(phone, PLANNING);
    expect([
      phone.notes.showsKeyPoints(),
      textsOf(notes, "key_point").length > 0,
    ]).toEqual([shown, shown]);
    expect(textsOf(notes, "todo")).toHaveLength(2);
  },
);

test("ticks, edits, additions and removals survive regeneration and a new transcript", async () => {
  const { record, notes, segments } = await takeNotes(diary, PLANNING);
  const idAt = (at) => notes.find((note) => note.at === at).id;
  await diary.notes.edit(idAt(2), "Speedline takes over");
  await diary.notes.setDone(idAt(3), true);
  await diary.notes.remove(idAt(4));
  await diary.notes.add(record.id, "todo", "Tell the drivers");

  async function regenerated(lines) {
    await diary.notes.regenerate(record.id);
    await diary.queue.idle();
    const now = outcomesOf(await diary.notes.ofRecord(record.id));
    return now.map(({ text, done, segmentId }) => [
      text,
      done,
      lines.findIndex(({ id }) => id === segmentId),
    ]);
  }
  const expected = [
    ["Speedline takes over", false, 2],
    [PLANNING[3].text, true, 3],
    ["Tell the drivers", false, -1],
  ];
  expect(await regenerated(segments)).toEqual(expected);

  const again = segments.map((line) => ({
    ...line,
    id: `new-${line.id}`,
    startMs: line.startMs + 900,
    text: line.text.replace("signed", "sealed").replace("book", "book in"),
  }));
  await diary.commit([
    ...segments.map(({ id }) => segmentsTable.remove(id)),
    ...again.map((line) => segmentsTable.insert(line)),
  ]);
  expect(await regenerated(again)).toEqual(
    expected.with(1, [again[3].text, true, 3]),
  );
  await expect(diary.notes.edit(idAt(2), " ")).rejects.toThrow(
    "Type something",
  );
});

test("a task is found by what was said, when its translation blurs it", async () => {
  const reader = await openTestDiary(await testModels("minilm"));
  await reader.settings.update({ nativeLang: "de" });
  const translatedText = "Ich benötige Blumen für die Hochzeit bestellen.";
  const { record } = await storeRecord(reader, [
    {
      text: "Tengo que encargar flores para la boda.",
      lang: "es",
      translatedText,
      translatedLang: "de",
      translationState: "checked",
    },
  ]);
  await reader.queue.add(record.id, ["notes"]);
  await reader.queue.run(["notes"]);
  await reader.queue.idle();
  expect(await reader.notes.ofRecord(record.id)).toMatchObject([
    { kind: "todo", text: translatedText },
  ]);
});
