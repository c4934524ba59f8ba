/** Words that ask, and so say nothing of the subject, beyond each language's stop words. */
export const ASKING_WORDS: Record<string, string> = {
  en: "whom whose tell told says saying talk talked talking speak spoke mention mentioned discuss discussed happen happened remind remember please anyone anybody someone somebody ever type she hers",
  es: "quién quiénes cuándo dónde cuál cuáles cuánto cuánta cuántos cuántas dijo dije dijimos dijeron habló hablé hablamos pasó hice hicimos hizo alguien ellos ellas",
  fr: "quand quoi comment pourquoi combien quel quelle quels quelles dit parlé passé quelqu",
  de: "wann worüber warum gesprochen erzählt passiert geredet",
  pt: "onde quanto quantos quantas porque disse dissemos falou falei falamos aconteceu fiz fizemos fez alguém sobre",
  it: "quando detto parlato successo fatto qualcuno riguardo",
  zh: "什么 怎么 为什么 多少 哪里 哪个 关于 说 聊 谈 讲 提到 发生 时候",
  ja: "何 誰 言 話 時 私 僕 彼 彼女",
  ko: "뭐 무엇 무슨 누가 누구 언제 어디 얼마 어떻 말했 했어 했나 했지 얘기 이야 대해 내가 제가 있었",
};

/** The asker speaks of their own words or deeds. */
export const ABOUT_ME =
  /\b(?:i|yo|dije|je|j'ai|ich|eu|io)\b|我(?![们們])|私|僕|내가|제가/i;

/** The question goes on with the subject of the one before it. */
export const SAME_SUBJECT =
  /^\W*(?:and|so|but|also|then|(?:what|how) about|y|et|und|e)\s|\b(?:it|there|else|eso|cela|dort|davon|dazu|isso)\b|\b(?:that|this|those|them)\W*$|(?:^|\s)(?:ça|là|allí)(?![a-z])|它|那[个個里裡]|呢[?？]?$|それ|その|そこ|그[거것건럼]|거기/i;

/** It speaks of someone who was named before. */
export const SAME_PERSON =
  /\b(?:he|she|him|her|his|they|their|ella|ellos|elle|ils|er|sie|ele|ela|lui|lei|loro)\b|(?:^|\s)él(?![a-z])|-t-il\b|[他她彼]|그[는가녀]/i;
