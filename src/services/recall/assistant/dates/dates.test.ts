import { readDays } from "./dates";

// Today is Thursday 12 March 2026.
test.each([
  ["en", "What did I say yesterday?", "03-11"],
  ["en", "last Tuesday", "03-10"],
  ["en", "the call on Friday", "03-06"],
  ["en", "three days ago", "03-09"],
  ["en", "last week", "03-02", "03-08"],
  ["en", "last month", "02-01", "02-28"],
  ["en", "in January", "01-01", "01-31"],
  ["en", "on 3 February", "02-03"],
  ["en", "on the Monday before February 24, 2026", "02-24"],
  ["en", "the first weekend of February 2026", "02-01", "02-28"],
  ["de", "Was war gestern?", "03-11"],
  ["de", "letzte Woche", "03-02", "03-08"],
  ["fr", "mardi dernier", "03-10"],
  ["fr", "la semaine dernière", "03-02", "03-08"],
  ["es", "¿Qué dije ayer?", "03-11"],
  ["es", "la semana pasada", "03-02", "03-08"],
  ["pt", "O que fiz ontem?", "03-11"],
  ["it", "Cosa ho detto ieri?", "03-11"],
  ["ja", "昨日何を話した？", "03-11"],
  ["ja", "先週の会議", "03-02", "03-08"],
  ["zh", "我昨天说了什么", "03-11"],
  ["zh", "上周二的会", "03-03"],
  ["ko", "어제 회의", "03-11"],
  ["ko", "2월 3일에", "02-03"],
])("%s: %s", (...[lang, question, from, to = from]) => {
  expect(readDays(question, lang, "2026-03-12").days).toEqual({
    from: `2026-${from}`,
    to: `2026-${to}`,
  });
});

test("a month that has not come yet is last year's", () => {
  expect(readDays("in May", "en", "2026-03-12").days.from).toBe("2025-05-01");
});

test.each([
  "May I ask about the rent?",
  "Who comes at 5 pm?",
  "Where is the sun cream?",
  "Who sat with Anna?",
  "Where does Anna live now?",
])("%s names no day", (question) =>
  expect(readDays(question, "en", "2026-03-12")).toBeNull(),
);
