/** Words that ask, and so say nothing of the subject, beyond each language's stop words. */
export const ASKING_WORDS: Record<string, string> = {
  en: "whom whose tell told says saying talk talked talking speak spoke mention mentioned discuss discussed happen happened remind remember please anyone anybody someone somebody ever she hers recording record entry memo",
  es: "quién quiénes cuándo dónde cuál cuáles cuánto cuánta cuántos cuántas dijo dije dijimos dijeron habló hablé hablamos pasó hice hicimos hizo qué cómo tal alguien ellos ellas",
  fr: "quand quoi comment pourquoi combien quel quelle quels quelles dit parlé passé quelqu",
  de: "wann wohin woher worüber warum gesprochen erzählt passiert geredet gemacht heißt",
  pt: "onde quanto quantos quantas porque disse dissemos falou falei falamos aconteceu fiz fizemos fez alguém sobre",
  it: "quando detto parlato successo fatto qualcuno riguardo",
  zh: "什么 怎么 为什么 多少 哪里 哪个 关于 说 聊 谈 讲 提到 发生 时候 怎么样 过得 一下 吗 呢 谁 做 干 哪 些 有 还",
  ja: "何 誰 言 話 時 私 僕 彼 彼女",
  ko: "뭐 무엇 무슨 누가 누구 언제 어디 얼마 어떻 말했 했어 했나 했지 얘기 이야 대해 내가 제가 있었",
};

/** The asker speaks of their own words or deeds. */
export const ABOUT_ME =
  /\b(?:i|yo|dije|je|j'ai|ich|eu|io)\b|我(?![们們])|私|僕|내가|제가/i;

/** "And Ben?" */
export const GOES_ON =
  /^\W*(?:and|so|but|also|then|(?:what|how) about|y|et|und|e)\s|呢[?？]?$|^(?:では|じゃあ|그럼)/i;

/** It points at something that was spoken of before. The "there" of "Is there a party?" points at nothing. */
export const SAME_SUBJECT =
  /\b(?:it|else|eso|cela|dort|davon|dazu|isso)\b|\b(?:that|this|those|them|there|das)\W*$|(?:^|\s)(?:ça|là|allí)(?![a-z])|它|那[个個里裡]|それ|その|そこ|그[거것건]|거기/i;

/** Ways to ask for what the diary keeps apart from its lines. The first that fits counts. */
export const INTENTS = {
  todos:
    /\b(?:(?:open|outstanding|pending|remaining) )?(?:to-?dos?(?: list)?|to do list|tasks?|action items?)\b|\b(?:still )?(?:ha(?:ve|s)|needs?|got|left|supposed) to do\b|\b(?:offenen? )?aufgaben\b|\b(?:noch )?(?:zu )?erledigen\b|\bnoch (?:zu )?tun\b|\btareas?\b|\bpendientes?\b|\b(?:que|por) hacer\b|\btâches?\b|(?:à|dois-je|je dois) faire\b|\btarefas?\b|\bpendências\b|\b(?:que|preciso|a) fazer\b|\b(?:da|devo) fare\b|\bcompiti\b|待[办辦](?:事[项項])?|任[务務]|要做(?:的事)?|やること|タスク|할 ?일|해야 ?[할하]\S*/i,
  promises:
    /\b(?:promis\w*|agreed? to do|commit(?:ted)? to|verspr[eo]ch\w*|zugesagt|promet[\wíóé]*|promess\w*)|答[应應]|承[诺諾]|約束|약속\S*/i,
  decisions:
    /\b(?:decid[\wíóé]*|decis[\wóõã]*|entschied\w*|entscheid\w*|beschl[ou]ss\w*|décid[\wé]*|décision\w*)|[决決]定|決め|決ま|결정\S*/i,
  summary:
    /\b(?:summar\w*|sum up|recap|overview|(?:main|key) points?|gist|zusammen(?:fass|gefasst)\w*|fasse?\b|worum(?: ging| geht)?|res[uú]m\w*|résum[\wé]*|de qué (?:se )?trat[\wó]*|riass\w*)|[总總][结結]|概括|摘要|要約|まとめ|요약\S*/i,
};
export type Intent = keyof typeof INTENTS;

/**
 * Nobody says "he owes me" on the day that they lend, so a question about debts is looked up as what they do say.
 * Its meaning carries over to other languages.
 */
export const OWED_TO_ME = {
  asked:
    /\b(?:owes? me|(?:ha(?:s|ve) to )?pay me back|schulde[nt] mir|me deben?|me doi(?:t|vent)|m[ei] devem?)\b(?: (?:any |some )?money| geld| dinero| de l['’]argent| dinheiro| (?:dei )?soldi)?|欠我的?[钱錢]?/i,
  said: "I lent money, to be paid back",
};

/** It speaks of someone who was named before. */
export const SAME_PERSON =
  /\b(?:he|she|him|her|his|they|their|ella|ellos|elle|ils|er|sie|ele|ela|lui|lei|loro)\b|(?:^|\s)él(?![a-z])|-t-il\b|[他她彼]|그[는가녀]/i;

/** How people say that something no longer holds. */
export const CHANGE_OF_PLAN =
  /\b(?:instead|after all|now|no longer|chang(?:e of plan|ed)|moved|postponed|cancel\w*|resched\w*|(?:is|called) off|doch|jetzt|statt\w*|verschoben|abgesagt|al final|ahora|ya no|en (?:vez|lugar) de|aplaz\w*|finalement|plutôt|annul\w*|reporté|afinal|agora|adiad[oa]|invece|alla fine|rimandat[oa])(?![a-z])|改|取消|推[迟遲]|延期|変更|中止|やっぱり|취소|변경|대신/i;

/** Times that count from the day on which they are said. */
export const RELATIVE_TIME =
  /\b(?:yesterday|tomorrow|(?:last|next) (?:week|month|year)|gestern|(?:letzte|nächste)[nr]? (?:woche|monat)|ayer|(?:semana|mes) (?:pasad[oa]|que viene)|hier soir|demain|(?:semaine|mois) (?:dernier|dernière|prochaine?)|ontem|ieri|domani)\b|昨[天日]|明[天日]|[上下]个?月|[先来][週月]|어제|내일/i;

export const ASKS_WHEN =
  /\b(?:when|(?:what|which) (?:day|date|month|year)|wann|cu[aá]ndo|quand|quando)\b|什[么麼][时時]候|哪[天一]|いつ|언제/i;

export const ASKS_AMOUNT =
  /\b(?:how (?:much|many|old)|wie ?viele?|wie (?:alt|teuer|hoch)|cu[aá]nt[oa]s?|combien|quant[oaie]s?)\b(?! (?:de )?t[ie]*mp)|多少|几[岁个]|幾[歲個]|いくら|いくつ|얼마|몇/i;

export const ASKS_NAME =
  /\b(?:what(?:['’]s| is| was) .*\b(?:name|called)|se llama|s['’]appelle|se chama|si chiama)\b/i;

export const YES = /^(?:yes|ja|s[ií]|sì|oui|sim|是的?|はい|네)[,.!，、。]/i;
export const YES_OR_NO = new RegExp(
  `${YES.source}|^(?:no|nein|non|não|不是?|いいえ|아니요)[,.!，、。]`,
  "i",
);
