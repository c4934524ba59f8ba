import fc from "fast-check";

import { installScriptedModel } from "@/test-utils/scripted-model";
import { openTestDiary } from "@/test-utils/test-diary";

const numbered = ({ user }) => `Line number ${/\d+/.exec(user)} of today.`;

async function translateInTurn(ai, count, between = () => {}) {
  let context = [];
  for (let at = 0; at < count; at++) {
    const line = { text: `Línea número ${at + 100} de hoy.`, lang: "es" };
    const text = await ai.translate(line.text, "es", "en", context);
    context = [
      ...context,
      { ...line, translation: { text, lang: "en" } },
    ].slice(-2);
    await between();
  }
}

test("each prompt goes on from the last one and its reply, within a bounded window", async () => {
  const diary = await openTestDiary();
  const { prompts } = installScriptedModel(diary, numbered);
  await translateInTurn(diary.ai, 100);
  const continued = prompts.slice(1).filter(({ history }, at) => {
    const last = prompts[at];
    return (
      JSON.stringify(history) ===
      JSON.stringify([
        ...last.history,
        { user: last.user, assistant: numbered(last) },
      ])
    );
  });
  expect(continued.length).toBeGreaterThan(90);
  expect(
    Math.max(...prompts.map(({ history }) => history.length)),
  ).toBeLessThan(30);
});

test("a chat that the engine no longer holds is not read again", async () => {
  const diary = await openTestDiary();
  const { prompts } = installScriptedModel(diary, numbered);
  await translateInTurn(diary.ai, 8, () => diary.memory.releaseAll());
  expect(prompts.at(-1).history).toHaveLength(prompts[2].history.length);
});

test("another record's lines are no context", async () => {
  const diary = await openTestDiary();
  const { prompts } = installScriptedModel(diary, numbered);
  await translateInTurn(diary.ai, 3);
  await translateInTurn(diary.ai, 1);
  expect(prompts.at(-1)).toEqual(prompts[0]);
});

test("each retry samples anew", async () => {
  const diary = await openTestDiary();
  const { prompts } = installScriptedModel(diary, () => "");
  await translateInTurn(diary.ai, 1);
  await translateInTurn(diary.ai, 1);
  expect(prompts[1].seed).not.toBe(prompts[3].seed);
});

test("nothing of the prompt or of an earlier line is shown, wherever the model puts it", async () => {
  const diary = await openTestDiary();
  const earlier = {
    text: "Hoy ha llovido durante toda la mañana.",
    lang: "es",
    translation: { text: "It rained all through the morning.", lang: "en" },
  };
  const right = "My sister is arriving on the last train from Seville tonight.";
  let spoil;
  installScriptedModel(diary, (prompt) => spoil(prompt));
  const leak = fc.constantFrom(
    ({ system }) => system,
    ({ user }) => user.split(":")[0] + ":",
    ({ history }) => history.at(-1).user,
    ({ history }) =>
      history.at(-1).user.includes("llovido")
        ? earlier.translation.text
        : "Note: this is informal.",
    () => "Translation:",
    () => "(Note: this is informal.)",
  );
  await fc.assert(
    fc.asyncProperty(leak, fc.boolean(), async (leaked, isFirst) => {
      spoil = (prompt) =>
        isFirst ? `${leaked(prompt)} ${right}` : `${right} ${leaked(prompt)}`;
      const shown = await diary.ai.translate(
        "Mi hermana llega esta noche en el último tren de Sevilla.",
        "es",
        "en",
        [earlier],
      );
      expect([right, null]).toContain(shown);
    }),
    { seed: 1, numRuns: 60 },
  );
});
