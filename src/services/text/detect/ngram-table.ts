// eld's own table is 50,000 objects, and making them holds the thread for a quarter of a second.
// Packed into strings, an entry is read only when a text has it.
type Scores = Record<number, number>;
type Ngrams = Record<string, Scores | undefined>;

const BUCKETS = 2048;

function bucketOf(ngram: string) {
  let hash = 0;
  for (let at = 0; at < ngram.length; at++)
    hash = (hash * 31 + ngram.charCodeAt(at)) % BUCKETS;
  return hash;
}

/** An entry is a line: the letters, a tab, then each language and its score. */
export function packNgrams(ngrams: Record<string, Scores>) {
  const buckets = Array<string>(BUCKETS).fill("\n");
  for (const [ngram, scores] of Object.entries(ngrams))
    buckets[bucketOf(ngram)] += `${ngram}\t${Object.entries(scores)}\n`;
  return buckets;
}

export function unpackedNgrams(buckets: string[]) {
  function scoresOf(ngram: string) {
    const bucket = buckets[bucketOf(ngram)];
    const found = bucket.indexOf(`\n${ngram}\t`);
    if (found < 0) return undefined;
    const start = found + ngram.length + 2;
    const pairs = bucket.slice(start, bucket.indexOf("\n", start)).split(",");
    const scores: Scores = {};
    for (let at = 0; at < pairs.length; at += 2)
      scores[Number(pairs[at])] = Number(pairs[at + 1]);
    return scores;
  }
  return new Proxy<Ngrams>({}, { get: (_, ngram: string) => scoresOf(ngram) });
}
