import sharp from "sharp";

import type { Diary } from "@/services";

import type { Scan } from "./pdf";

export * from "./office";
export * from "./pdf";

const FONT =
  require.resolve("@expo-google-fonts/public-sans/500Medium/PublicSans_500Medium.ttf");

/** A picture of some text, in a font that every checkout has. */
export async function pictureOf(
  text: string,
  { points = 40, width = 1000 } = {},
) {
  const ink = await sharp({
    text: {
      text,
      font: `Public Sans Medium ${points}`,
      fontfile: FONT,
      width,
      spacing: Math.round(points / 4),
      rgba: true,
    },
  })
    .png()
    .toBuffer();
  const paper = {
    top: 60,
    bottom: 60,
    left: 60,
    right: 60,
    background: "#f3efe4",
  };
  return sharp(await sharp(ink).flatten(paper).extend(paper).png().toBuffer());
}

export async function scanOf(
  text: string,
  options?: Parameters<typeof pictureOf>[1],
): Promise<Scan> {
  const { data, info } = await (
    await pictureOf(text, options)
  )
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  return { jpeg: data, width: info.width, height: info.height };
}

/** What a record holds now, with each line's sender. */
export async function contentsOf(diary: Diary, id: string) {
  const record = await diary.records.require(id);
  const segments = await diary.segments.of(id);
  const speakers = await diary.speakers.of(id);
  const labels = new Map(
    speakers.map((speaker) => [speaker.id as string | null, speaker.label]),
  );
  const lines = segments.map((segment) => ({
    ...segment,
    sender: labels.get(segment.speakerId),
  }));
  return {
    ...record,
    lines,
    texts: lines.map(({ text }) => text),
    senders: [...labels.values()],
  };
}

/** Adds a file and runs the `read` job alone. */
export async function importFile(
  diary: Diary,
  name: string,
  content: string | Uint8Array,
  madeAt?: string,
) {
  const path = `scratch/${diary.system.newId()}`;
  await diary.files.write(
    path,
    typeof content === "string" ? Buffer.from(content) : content,
  );
  const { record, isRepeat } = await diary.imports.addFile({
    path,
    name,
    madeAt,
  });
  await diary.queue.run(["read"]);
  await diary.queue.idle();
  return { ...(await contentsOf(diary, record.id)), isRepeat };
}
