import type { InstalledModel } from "@/models";
import type { Statement } from "@/native";
import { yieldThread, poolVectors, toUnitLength } from "@/utils";
import type { Segment } from "@/services/database";

import type { ModelLibrary } from "../models";
import type { ModelDeps } from "../memory/model-memory";

import { nearestLines } from "./nearest/nearest";
import { cosineOfPacked, packVector, sketchOf, unpackVector } from "./packing";
import { windowsOf } from "./windows";

// Few enough that a question never waits long behind a record.
const TEXTS_A_BATCH = 8;
const LINES_A_READ = 64;

type StoredText = Pick<Segment, "id" | "text">;

export interface Embeddings {
  available(): Promise<boolean>;
  /** Unit vectors that are comparable across languages, or null without the model. */
  embed(texts: string[]): Promise<Float32Array[] | null>;
  /** The same for stored lines, worked out once and kept until a line changes. */
  ofSegments(segments: StoredText[]): Promise<Float32Array[] | null>;
  /** The `seq` of about the nearest lines in the whole diary, among those with a kept vector. */
  nearest(target: Float32Array, count: number): Promise<number[]>;
  /** The cosine to `target` of each of these lines that has a kept vector, by `seq`. */
  closeness(target: Float32Array, seqs: number[]): Promise<Map<number, number>>;
}

// The line may have been edited or deleted while the model worked.
const keepVector = (
  seq: number,
  text: string,
  vector: Float32Array,
  packed: Uint8Array,
): Statement => ({
  sql: "INSERT OR REPLACE INTO line_vectors SELECT seq, ?, ? FROM segments WHERE seq = ? AND text = ?",
  params: [sketchOf(seq, vector), packed, seq, text],
});

export function createEmbeddings({
  device: { embedder },
  database,
  commit,
  system,
  memory,
  models,
}: ModelDeps & { models: ModelLibrary }): Embeddings {
  async function embedWith({ id, files }: InstalledModel, texts: string[]) {
    const loadable = {
      engine: "embedder",
      key: id,
      size: "small" as const,
      load: () => embedder.load(files.model, system.engineThreads),
      release: () => embedder.release(),
    };
    const vectors: Float32Array[] = [];
    for (let at = 0; at < texts.length; at += TEXTS_A_BATCH) {
      const cut = texts.slice(at, at + TEXTS_A_BATCH).map(windowsOf);
      const raw = await memory.use(loadable, () => embedder.embed(cut.flat()));
      for (const windows of cut)
        vectors.push(
          poolVectors(
            raw.splice(0, windows.length).map(toUnitLength),
            windows.map(({ length }) => length),
          ),
        );
    }
    return vectors;
  }

  async function readOrEmbed(model: InstalledModel, lines: StoredText[]) {
    const rows = await database.query<
      StoredText & { seq: number; vector: Uint8Array | null }
    >(
      `SELECT id, seq, text, vector FROM segments LEFT JOIN line_vectors USING (seq)
       WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(lines.map(({ id }) => id))],
    );
    const stored = lines.map(({ id, text }) =>
      rows.find((row) => row.id === id && row.text === text),
    );
    const fresh = await embedWith(
      model,
      lines.filter((_, at) => !stored[at]?.vector).map(({ text }) => text),
    );
    const writes: Statement[] = [];
    const vectors = stored.map((row) => {
      if (row?.vector) return unpackVector(row.vector);
      const vector = fresh.shift()!;
      const packed = packVector(vector);
      if (row) writes.push(keepVector(row.seq, row.text, vector, packed));
      return unpackVector(packed);
    });
    await commit(writes);
    return vectors;
  }

  return {
    available: async () => (await models.installed("meaning")) !== null,
    async embed(texts) {
      const model = await models.installed("meaning");
      return model && embedWith(model, texts);
    },
    async ofSegments(segments) {
      const model = await models.installed("meaning");
      if (!model) return null;
      const vectors: Float32Array[] = [];
      for (let at = 0; at < segments.length; at += LINES_A_READ) {
        const lines = segments.slice(at, at + LINES_A_READ);
        vectors.push(...(await readOrEmbed(model, lines)));
        await yieldThread();
      }
      return vectors;
    },
    nearest: (target, count) => nearestLines(database, target, count),
    async closeness(target, seqs) {
      const rows = await database.query<{ seq: number; vector: Uint8Array }>(
        "SELECT seq, vector FROM line_vectors WHERE seq IN (SELECT value FROM json_each(?))",
        [JSON.stringify(seqs)],
      );
      await yieldThread();
      return new Map(
        rows.map(({ seq, vector }) => [seq, cosineOfPacked(vector, target)]),
      );
    },
  };
}
