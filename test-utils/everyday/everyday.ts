/**
 * Everyday talk in each language, written and labelled by a model. A line starts with its speaker, A or B, and with
 * what the notes should make of it: T a to-do, D a decision, and "-" neither.
 */
const TALK = {
  en: `A- Um, long day. I had to wait an hour at the bank.
AT Tomorrow I need to, uh, renew my passport.
A- Maybe one day I'll learn the piano.
A- We haven't decided on the summer trip yet.
AD Shall we have Mum's birthday dinner at the Thai place on Saturday?
B- Sounds good.
AT Could you order the cake?
B- Sure.
BT I'll pick up Grandpa at six.
BD By the way, we decided to sell the old car.
A- I have to say, the soup was wonderful.`,
  es: `A- Eh, qué día tan largo. Tuve que esperar una hora en el banco.
AT Mañana tengo que, eh, renovar el pasaporte.
A- Quizás algún día aprenderé a tocar el piano.
A- Todavía no hemos decidido el viaje de verano.
AD ¿Qué te parece cenar el sábado en el tailandés por el cumpleaños de mamá?
B- Perfecto.
AT ¿Puedes encargar la tarta?
B- Claro.
BT Yo recojo al abuelo a las seis.
BD Por cierto, hemos decidido vender el coche viejo.
A- Tengo que decir que la sopa estaba buenísima.`,
  fr: `A- Euh, quelle longue journée. J'ai dû attendre une heure à la banque.
AT Demain je dois, euh, renouveler mon passeport.
A- Un jour, j'apprendrai peut-être le piano.
A- On n'a pas encore décidé pour les vacances d'été.
AD Et si on fêtait l'anniversaire de maman samedi au restaurant thaï ?
B- Ça marche.
AT Tu peux commander le gâteau ?
B- Bien sûr.
BT Je passe prendre papi à six heures.
BD Au fait, on a décidé de vendre la vieille voiture.
A- Je dois dire que la soupe était délicieuse.`,
  de: `A- Ähm, langer Tag. Ich musste eine Stunde in der Bank warten.
AT Morgen muss ich, äh, meinen Reisepass verlängern.
A- Vielleicht werde ich irgendwann Klavier lernen.
A- Wegen der Sommerreise haben wir noch nichts entschieden.
AD Sollen wir Mamas Geburtstag am Samstag beim Thailänder feiern?
B- Klingt gut.
AT Kannst du die Torte bestellen?
B- Klar.
BT Ich hole Opa um sechs ab.
BD Übrigens, wir haben beschlossen, das alte Auto zu verkaufen.
A- Ich muss sagen, die Suppe war wunderbar.`,
  pt: `A- Ahn, que dia longo. Tive que esperar uma hora no banco.
AT Amanhã eu preciso, ahn, renovar o passaporte.
A- Talvez um dia eu vou aprender piano.
A- Ainda não decidimos a viagem de verão.
AD Que tal jantar no tailandês no sábado, no aniversário da mãe?
B- Combinado.
AT Você pode encomendar o bolo?
B- Claro.
BT Eu busco o vovô às seis.
BD Aliás, decidimos vender o carro velho.
A- Tenho que dizer que a sopa estava ótima.`,
  it: `A- Ehm, che giornata lunga. Ho dovuto aspettare un'ora in banca.
AT Domani devo, ehm, rinnovare il passaporto.
A- Forse un giorno imparerò a suonare il piano.
A- Non abbiamo ancora deciso il viaggio estivo.
AD Che ne dici di festeggiare il compleanno della mamma sabato al tailandese?
B- Va bene.
AT Puoi ordinare la torta?
B- Certo.
BT Passo io a prendere il nonno alle sei.
BD A proposito, abbiamo deciso di vendere la macchina vecchia.
A- Devo dire che la zuppa era buonissima.`,
  "zh-Hans": `A- 嗯，今天真累。在银行等了一个小时。
AT 明天我得，呃，去换护照。
A- 也许有一天我会学钢琴。
A- 暑假去哪儿还没决定。
AD 妈妈生日，咱们周六去那家泰国餐厅怎么样？
B- 好啊。
AT 你能订一下蛋糕吗？
B- 没问题。
BT 我六点去接爷爷。
BD 对了，我们决定把旧车卖掉。
A- 不得不说，那个汤真好喝。`,
  "zh-Hant": `A- 嗯，今天真累。在銀行等了一個小時。
AT 明天我得，呃，去換護照。
A- 也許有一天我會學鋼琴。
A- 暑假去哪裡還沒決定。
AD 媽媽生日，我們週六去那家泰國餐廳怎麼樣？
B- 好啊。
AT 你可以訂一下蛋糕嗎？
B- 沒問題。
BT 我六點去接爺爺。
BD 對了，我們決定把舊車賣掉。
A- 不得不說，那個湯真好喝。`,
  ja: `A- えーと、長い一日だった。銀行で一時間も待たされた。
AT 明日は、えっと、パスポートを更新しなきゃ。
A- いつかピアノを習えたらいいな。
A- 夏の旅行はまだ決まっていない。
AD お母さんの誕生日、土曜日にタイ料理の店はどう？
B- いいね。
AT ケーキを注文してくれる？
B- わかった。
BT 六時におじいちゃんを迎えに行くね。
BD そういえば、古い車は売ることにしたよ。
A- あのスープは本当においしかった。`,
  ko: `A- 음, 긴 하루였어. 은행에서 한 시간이나 기다려야 했어.
AT 내일은, 어, 여권을 갱신해야 돼.
A- 언젠가 피아노를 배우면 좋겠다.
A- 여름 여행은 아직 못 정했어.
AD 엄마 생신에 토요일 태국 식당 어때?
B- 좋아.
AT 케이크 좀 주문해 줄래?
B- 알았어.
BT 내가 여섯 시에 할아버지 모시러 갈게.
BD 참, 오래된 차는 팔기로 했어.
A- 그 수프 정말 맛있더라.`,
};

const KINDS = { T: "todo", D: "decision" } as const;

export const EVERYDAY_TALK = Object.entries(TALK).map(([nativeLang, talk]) => ({
  nativeLang: nativeLang as keyof typeof TALK,
  lines: talk
    .split("\n")
    .map((line) => ({
      speaker: line[0],
      text: line.slice(3),
      lang: nativeLang.slice(0, 2),
    })),
  kinds: talk.split("\n").map((line) => KINDS[line[1] as keyof typeof KINDS]),
}));
