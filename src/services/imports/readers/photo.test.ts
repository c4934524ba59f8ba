import sharp from "sharp";

import {
  contentsOf,
  importFile,
  latinAt,
  pdf,
  pictureOf,
  scanOf,
} from "@/test-utils/import-samples/import-samples";
import { openTestDiary } from "@/test-utils/test-diary";
import { hasTestModel, testModels } from "@/test-utils/test-models/test-models";
import { readDictionary } from "@/services/ai/photo/dictionary";
import { readLine } from "@/services/ai/photo/read-line";
import { withErrorText } from "@/localization";

const SIGN = ["Visitor Parking", "North Entrance"];
const sign = () => pictureOf(SIGN.join("\n"));

const withModel = hasTestModel("photo") ? test : test.skip;

let diary;
beforeAll(async () => {
  if (hasTestModel("photo"))
    diary = await openTestDiary(await testModels("photo"));
});

withModel(
  "acceptance check 10: an English photo of a sign gives a photo_text record with its text",
  async () => {
    const photo = (await sign())
      .rotate(-90)
      .withExif({
        IFD2: {
          DateTimeOriginal: "2024:03:25 10:00:00",
          OffsetTimeOriginal: "+09:00",
        },
        IFD3: { GPSLatitudeRef: "N" },
      })
      .withMetadata({ orientation: 6 });
    const record = await importFile(
      diary,
      "IMG_0412.JPG",
      await photo.jpeg().toBuffer(),
    );
    expect(record).toMatchObject({
      type: "photo_text",
      status: "ready",
      title: "Photo text",
      texts: SIGN,
      createdAt: "2024-03-25T01:00:00.000Z",
    });

    const kept = await sharp(
      await diary.files.read(record.sourcePath),
    ).metadata();
    expect([kept.format, kept.width > kept.height, kept.exif]).toEqual([
      "jpeg",
      true,
      undefined,
    ]);
    expect(await diary.files.list(`records/${record.id}`)).toHaveLength(1);
  },
);

withModel.each([90, 180, 270, 12, -25])(
  "a picture that is turned by %d° reads the same",
  async (degrees) => {
    const turned = (await sign()).rotate(degrees, { background: "#f3efe4" });
    expect(
      (await importFile(diary, "a.png", await turned.png().toBuffer())).texts,
    ).toEqual(SIGN);
  },
);

withModel.each([
  ["no text", " . "],
  [
    "German",
    "Bitte keine Fahrräder vor der Einfahrt abstellen, sonst werden sie entfernt",
  ],
])(
  "a picture with %s gives “No supported text found”, and is kept",
  async (_, text) => {
    const record = await importFile(
      diary,
      "a.png",
      await (await pictureOf(text)).png().toBuffer(),
    );
    expect(withErrorText(record)).toMatchObject({
      status: "failed",
      errorText: "No supported text found",
      texts: [],
    });
    expect(await diary.files.size(record.sourcePath)).toBeGreaterThan(0);
  },
);

withModel("a scanned PDF gives its text, or a clear error", async () => {
  const record = await importFile(
    diary,
    "a.pdf",
    pdf([latinAt(72, 700, "Typed"), await scanOf(SIGN.join("\n"))]),
  );
  expect(record.lines.map(({ text, anchor }) => [text, anchor.number])).toEqual(
    [
      ["Typed", 1],
      [SIGN[0], 2],
      [SIGN[1], 2],
    ],
  );
  expect(
    withErrorText(await importFile(diary, "b.pdf", pdf([await scanOf(" . ")]))),
  ).toMatchObject({
    status: "failed",
    errorText: expect.stringContaining("No supported text found in this scan"),
  });
});

withModel(
  "a partly readable PDF names the pages that gave no text",
  async () => {
    const typed = latinAt(72, 700, "Typed");
    const blot = await scanOf(" . ");
    const record = await importFile(
      diary,
      "a.pdf",
      pdf([typed, blot, typed, "", blot, blot, blot]),
    );
    expect(withErrorText(record)).toMatchObject({
      status: "ready",
      errorText: "Pages on which no text could be read: 2, 5–7",
    });
  },
);

withModel(
  "a photo and a scan wait for the photo model, and go on when it is there",
  async () => {
    const before = await openTestDiary();
    const photo = await importFile(
      before,
      "a.png",
      await (await sign()).png().toBuffer(),
    );
    const scan = await importFile(
      before,
      "a.pdf",
      pdf([latinAt(72, 700, "Typed"), await scanOf(SIGN[0])]),
    );
    for (const { id, status } of [photo, scan])
      expect([status, await before.queue.jobsOf(id)]).toMatchObject([
        "queued",
        [{ kind: "read", waitingFor: "model" }],
      ]);
    await before.close();

    const after = await openTestDiary({
      home: before.folders.home,
      ...(await testModels("photo")),
    });
    await after.queue.run(["read"]);
    await after.queue.idle();
    expect((await contentsOf(after, photo.id)).texts).toEqual(SIGN);
    expect((await contentsOf(after, scan.id)).texts).toEqual([
      "Typed",
      SIGN[0],
    ]);
  },
);

test("the published dictionaries keep their blanks, digits and quotes", () => {
  const yaml =
    "PostProcess:\n  name: CTCLabelDecode\n  character_dict:\n  - \u3000\n  - 가\n  - '0'\n  - ''''\n  - \"\\U0001F567\"\n";
  expect(readDictionary(Buffer.from(yaml), "inference.yml")).toEqual([
    "",
    "\u3000",
    "가",
    "0",
    "'",
    "🕧",
    " ",
  ]);
});

test.each([
  ["Korean, where the usual reader is unsure", 0.4, "서울"],
  ["the usual reader's text, where it is sure", 0.99, "AB"],
])("with a scripted engine, a line gives %s", async (_, usualScore, text) => {
  const run = async (model) => ({
    indices: new Uint8Array(Float32Array.of(1, 1, 0, 2).buffer),
    scores: new Uint8Array(
      new Float32Array(4).fill(model === "reader" ? usualScore : 0.95).buffer,
    ),
  });
  const readers = {
    engine: { run },
    dictionaries: { reader: ["", "A", "B"], koreanReader: ["", "서", "울"] },
  };
  const picture = { width: 8, height: 8, rgba: new Uint8Array(256) };
  expect(
    (
      await readLine(
        readers,
        picture,
        { x: 4, y: 4, width: 8, height: 8, angle: 0 },
        false,
      )
    ).text,
  ).toBe(text);
});
