import { toUnitLength } from "@/utils";
import { voiceFrom } from "@/utils/voice";

import { groupVoices } from "./grouping";

let seed = 1;
const direction = () =>
  toUnitLength(
    Float32Array.from(
      { length: 192 },
      () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647 - 0.5,
    ),
  );
const PEOPLE = [direction(), direction(), direction()];

/** As with real embeddings, two turns by one person have a cosine of about 0.6. */
function turnOf(person, seconds) {
  const noise = direction();
  return voiceFrom(
    toUnitLength(
      PEOPLE[person].map((value, index) => value + 0.8 * noise[index]),
    ),
    2,
    seconds,
  );
}

const grouped = (...args) =>
  groupVoices(...args)
    .map((group) => group.sort().join(""))
    .sort();

it("finds the people with no count given", () => {
  expect(
    grouped([0, 1, 0, 2, 1, 0].map((person) => turnOf(person, 5))),
  ).toEqual(["025", "14", "3"]);
});

it("makes no person of a moment, but keeps a stranger who says one sentence in an hour", () => {
  expect(grouped([turnOf(0, 3600), turnOf(1, 0.8)])).toEqual(["01"]);
  expect(grouped([turnOf(0, 3600), turnOf(1, 4)])).toEqual(["0", "1"]);
});

it("follows the user over the sound", () => {
  const voices = [turnOf(0, 5), turnOf(0, 5), turnOf(1, 5)];
  expect(grouped(voices, ["ann", "bob", "bob"])).toEqual(["0", "12"]);
});
