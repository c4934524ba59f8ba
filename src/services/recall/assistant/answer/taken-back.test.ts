import { overridingPassage } from "./taken-back";

const VENUE = [
  ["The quiz is at Nora's flat."],
  ["Nora is away, so the quiz has moved to the pub."],
];
const MEAL = [
  ["Shall we have curry?", "Yes.", "No, wait, soup is quicker.", "Soup, then."],
];

test.each([
  ["Where is the quiz?", "The quiz is at Nora's flat.", VENUE, true],
  ["Where is the quiz?", "The quiz is at the pub.", VENUE, false],
  ["Where is the quiz?", "It moved from Nora's flat to the pub.", VENUE, false],
  [
    "Who feeds the hens in May?",
    "Omar feeds the hens in May.",
    [
      ["Omar will feed the hens in May."],
      ["Omar is away in May.", "Now Liv feeds the hens."],
    ],
    true,
  ],
  [
    "Who feeds the hens in May?",
    "Omar feeds the hens in May.",
    [
      ["Omar will feed the hens in May."],
      ["Omar is in Peru for all of May.", "Liv will feed the hens."],
    ],
    true,
  ],
  [
    "What is Ida allergic to?",
    "Sesame.",
    [
      ["Ida is allergic to sesame."],
      ["Ida's friend writes the music.", "We are done."],
    ],
    false,
  ],
  [
    "When is the quiz?",
    "On the fourth.",
    [["The quiz is on the fourth."], ["The quiz slips to the ninth of May."]],
    true,
  ],
  ["What did we eat?", "You had curry.", MEAL, true],
  ["What did we eat?", "You had soup.", MEAL, false],
  [
    "What did the tyres cost?",
    "The tyres cost 90 euros.",
    [["The tyres were 90 euros."], ["The trip has moved to May."]],
    false,
  ],
])("“%s” “%s”", (question, text, said, expected) => {
  const passages = said.map((lines) =>
    lines.map((one) => ({ text: one, lang: "en" })),
  );
  const brief = {
    question,
    lang: "en",
    quotes: said.map(() => ({ isLater: false })),
  };
  expect(overridingPassage(text, passages, brief) !== null).toBe(expected);
});
