import fc from "fast-check";

import { unpackedNgrams } from "./detect/ngram-table";
import packed from "./detect/ngrams.json";
import { traditionalConverter } from "./script/traditional";

describe("the packed table of letter groups", () => {
  const { ngrams, languages } =
    require("../../../node_modules/eld/src/ngrams/extrasmall.js").ngramsData;
  const unpacked = unpackedNgrams(packed.buckets);

  it("holds the installed eld's data; if not, run scripts/make-ngrams.ts", () => {
    const differing = Object.keys(ngrams).filter(
      (ngram) =>
        JSON.stringify(unpacked[ngram]) !== JSON.stringify(ngrams[ngram]),
    );
    expect(differing).toEqual([]);
    expect(packed.languages).toEqual(languages);
  });

  it("has no entry that eld lacks", () => {
    fc.assert(
      fc.property(fc.stringMatching(/^ ?[a-z]{1,4} ?$/), (ngram) => {
        expect(unpacked[ngram]).toEqual(ngrams[ngram]);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

it("writes Traditional Chinese as OpenCC's own converter does, whatever it has read before", () => {
  const { Converter, Locale } = require("opencc-js/cn2t");
  const whole = Converter({ from: "cn", to: "tw" });
  const growing = traditionalConverter();
  const { normalizationChain, conversionChain } = Locale.configs.s2tw;
  const words = [normalizationChain, conversionChain]
    .flat(2)
    .flatMap((table) => table.split("|"))
    .map((entry) => entry.split(" ")[0]);
  const word = fc.nat(words.length - 1).map((index) => words[index]);
  fc.assert(
    fc.property(fc.array(fc.oneof(word, fc.string())), (parts) => {
      expect(growing(parts.join(""))).toBe(whole(parts.join("")));
    }),
    { seed: 1, numRuns: 500 },
  );
  expect(words.filter((text) => growing(text) !== whole(text))).toEqual([]);
});
