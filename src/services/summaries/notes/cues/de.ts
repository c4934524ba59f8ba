import type { Lexicon } from "./types";

const DAY = "(?:montag|dienstag|mittwoch|donnerstag|freitag|samstag|sonntag)";
const DOING =
  "(?:schicke?|sende|rufe?|kaufe?|buche?|bringe?|hole?|schreibe?|besorge?|bestelle?|reserviere?|erledige?|prüfe?|kläre?|bereite|melde?|frage?(?! mich))";

export const de: Lexicon = {
  filler: "ä+h+m*|ö+h+m*|h+m+|m+h?m+|ehm",
  opener:
    "und|aber|also|naja|na ja|okay|ok|übrigens|ach ja|ach|tja|(?:ja|nein|gut|genau|so|klar|super|hallo|prima)(?=,)",
  aside: "weißt du|also|sozusagen|quasi|ne|ja|sag ich mal|na ja",
  joint: "aber|denn|und (?:dann|ich|wir)|also",

  task: "erinnere? mich|nicht vergessen|vergiss nicht|vergesst nicht|denkt? (?:bitte )?(?:daran|dran)|(?:daran|dran) denken|^aufgaben?|^to ?do|nächsten? schritte?|kümmer\\S+ (?:\\S+ )?(?:mich|sich|dich)|zuständig|verantwortlich für|übern(?:ehme|immt|immst)|fällig",
  promise: `ich (?:muss|werde|sollte noch)|(?:muss|werde) ich|^muss|ich ${DOING}|${DOING} ich|mache? ich|ich mache? (?:das|die|den)|habe? (?:\\S+ ){0,2}versprochen|hat mich gebeten`,
  request:
    "(?:kannst|könntest|würdest) du|(?:könnt|könntet) ihr|(?:können|könnten|würden) sie bitte|bitte \\S+|\\S+ bitte|(?:schick|gib|bring|sag)t? (?:mir|uns)|^(?:nehmen|machen|bringen) sie|^(?:\\S+ ){1,3}(?:kaufen|anrufen|buchen|bezahlen|abholen)$",
  duty: "müssen|musst|müsst|muss|soll|sollst|wir werden|werden wir|wird (?:\\S+ )+\\S+en$|schickt|bereitet|schreibt|bringt",
  errand:
    "\\S*(?:schick|send|ruf|buch|kauf|bestell|zahl|überweis|schreib|bereit|erledig|reich|prüf|klär|frag|kontaktier|organisier|aktualisier|reparier|druck|verlänger|kündig|hol|bring|besorg|reservier|bestätig|vereinbar|abgeb|erstell)(?:e|en|t)|fertig|termin",
  due: `(?<!(?:heute|guten|am) )morgen|übermorgen|heute (?:abend|nachmittag|noch)|(?:bis|am|nächsten|vor) ${DAY}|(?:diese|nächste[nr]?) (?:woche|monat|meeting|mal)|bis (?:zum|ende|spätestens)|wochenende|frist|spätestens`,

  decided:
    "entschieden|beschlossen|geeinigt|(?:sich|uns) (?:alle )?einig|vereinbart|entschlossen|(?:die|unsere|meine) entscheidung (?:ist|steht|lautet)|^entscheidung|^beschluss|abgemacht|(?:wir bleiben|bleiben wir|es bleibt) (?:bei|beim|dabei)|wir nehmen|nehmen wir(?! (?:mal )?an)|genehmigt|steht fest",
  resolve:
    "wir (?:verschieben|streichen|behalten|verwenden|nutzen|starten|verzichten|treffen uns|wechseln|lassen)|(?:verschieben|streichen|behalten|verwenden|nutzen|starten|verzichten|treffen|wechseln|machen|lassen) wir|(?:ist|wird) (?:\\S+ ){0,5}(?:abgesagt|verschoben|gestrichen|bestätigt)|der plan ist|ab (?:jetzt|sofort)",
  proposal:
    "wir sollten|sollten wir|sollen wir|wollen wir|wir wollen|lasst? uns|ich schlage vor|schlage ich vor|wie wäre?(?:'s| es)|was (?:hältst du|haltet ihr)|am besten|wir machen",
  requirement:
    "wir brauchen|(?:muss|soll|wird) (?:\\S+ )+(?:sein|haben|bleiben|kosten)",
  choice:
    "(?:verwend|nutz|behalt|streich|weglass|verzicht|aufnehm|wähl|konzentrier|ersetz|verkauf)\\S+|nur|höchstens|mindestens",
  reversal:
    "statt|stattdessen|anstatt|doch (?:nicht|lieber|kein\\S*)|nicht mehr|planänderung|anders überlegt|vergiss (?:das|den|die)|abgesagt|versch(?:ieben|oben)",

  self: "ich|mich|mir",
  addressee: "du|ihr|dich",
  thirdPerson: "er|ihn|ihm",
  past: "(?:habe?n?|ist) (?:\\S+ ){0,6}(?:\\S*ge\\S+(?:t|en)|bezahlt|bestellt|überwiesen|besorgt)$|erledigt",
  retraction: "warte|moment|doch nicht|vergiss (?:es|das|den|die)",

  stress:
    "wichtig\\S*|haupt\\S+|problem|risiko|ziel|ergebnis\\S*|weil|bedeutet|budget|kostet|prozent|nachricht|endlich|ersten mal|glücklich|froh|stolz|sorgen|gemerkt|gelernt",
  hedge:
    "vielleicht|eventuell|möglicherweise|wahrscheinlich|wenn|falls|ob|hoffentlich|irgendwann|weiß nicht|zum beispiel|immer|manchmal|oft|gestern|nie",
  void: "(?:nicht|nichts) (?:\\S+ ){0,2}(?:entschieden|beschlossen|geeinigt|vereinbart)|noch entscheiden|(?:muss|musst|müssen|brauchst) (?:\\S+ ){0,2}nicht(?! vergessen)|nicht nötig|(?:habe?|hab ich) (?:\\S+ )?(?:schon|bereits)|musste|nie vergessen",
  chatter:
    "muss (?:ich )?(?:\\S+ )?(?:sagen|zugeben|gestehen)|fangen wir (?:\\S+ )?an|folie|tagesordnung|guten (?:morgen|tag|abend)|danke|vielen dank|willkommen|bis (?:später|dann|bald)|wie geht|ich heiße|wiederholen|(?:zeigen|erklären|vorstellen)$|bitte (?:schön|sehr)|wie bitte",
  pointer:
    "^(?:das (?:ist|war|mache?|übernehme)|es|er|dies)|(?:darum|mache? ich|ich mache? das|ich das|übernehme das)(?: morgen| heute)?$",
  unfinished: "der|die|den|dem|eine|einen|und|oder|aber|dass|weil|für|von",
  question: "^(?:was|warum|wie|wer|wo|wann) (?:ist|sind|hast|habt|soll|kann)",

  consent:
    "einverstanden|abgemacht|perfekt|passt|klingt gut|gute idee|(?:na |alles )?klar|natürlich|gerne?|mache? ich|machen wir|in ordnung|super|prima|kein problem|👍",
  nod: "ja|okay|ok|gut|genau|stimmt",
  refusal: "nein|nee|leider|tut mir leid|geht nicht|lieber nicht|(?:ja )?aber",
};
