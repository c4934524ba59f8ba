// Repacks eld's table of letter groups (Apache-2.0, Nito T.M.): npx tsx scripts/make-ngrams.ts
import { writeFileSync } from "node:fs";

import { packNgrams } from "@/services/text/detect/ngram-table";

const { ngrams, ...rest } =
  require("../node_modules/eld/src/ngrams/extrasmall.js").ngramsData;

writeFileSync(
  "src/services/text/detect/ngrams.json",
  `${JSON.stringify({ ...rest, buckets: packNgrams(ngrams) }, null, 2)}\n`,
);
