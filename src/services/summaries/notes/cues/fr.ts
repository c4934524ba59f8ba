import type { Lexicon } from "./types";

const DAY = "(?:lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche)";
const TO_WHOM =
  "(?:(?:te|vous|lui|leur|le|la|les|me|en|y|aussi|encore|absolument) |[ltm]')*";
const ACT = `${TO_WHOM}(?!(?:être|dire|avouer|admettre|reconnaître|voir|avoir)(?: |$))\\S+(?:er|ir|re)`;

export const fr: Lexicon = {
  filler: "h?e+u+h+|h+u*m+|m+h?m+|bah|hein",
  opener:
    "et|mais|donc|alors|du coup|en fait|enfin|voilà|ok|ouais|bref|au fait|sinon|puis|(?:bon|bon ben|oui|non|bien|d'accord|écoute|super|parfait|salut)(?=,)",
  aside: "tu vois|tu sais|quoi|genre|enfin|bon|en fait|du coup|voilà",
  joint: "mais|parce que|donc|du coup|et (?:puis|je|on)",

  task: "rappelle[sz]? moi de|(?:n')?oublie[sz]? pas|(?:ne )?pas oublier|pense[rz]? à \\S+(?:er|ir|re)|^à faire|^tâches?|^actions?|prochaines étapes|assure[sz]? (?:toi|vous)|(?:s'|t'|m')occupe\\S*|(?:se|te|me) charge\\S*|responsable d\\S+",
  promise: `je m'en (?:occupe|charge)|je (?:dois|vais|devrai) ${ACT}|faut (?:\\S+ )?que (?:je|j'\\S+)|(?:je ${TO_WHOM}|j')\\S+rai|(?:je ${TO_WHOM}|j')(?:envoie|appelle|apporte|ramène|réserve|prépare|achète|rappelle|confirme|vérifie|passe prendre)|j'ai promis|m'a demandé de`,
  request: `(?:peux tu|pourrais tu|pouvez vous|pourriez vous|tu peux|tu pourrais|tu pourras|vous pouvez) ${ACT}|s'il (?:te|vous) plaît|stp|svp|merci de ${ACT}|faut que (?:tu|vous)|(?:envoie|envoyez|passe|dis|rappelle) (?:moi|nous|lui)|^(?:faites|prenez|apportez|appeler|appelle|acheter|achète|envoyer|envoie|payer|réserver|réserve)`,
  duty: `(?:faut|faudra|faudrait|doit|doivent|devons|devez|dois|devra|va|allons|vas|reste à) ${ACT}|faut qu'on|\\S{3,}(?:era|eront|erons|ira|dra)`,
  errand:
    "(?:[jltm]')?(?:envo[iy]|enverr|appel|rappel|téléphon|réserv|ach[eè]t|pa[iy]|écri|rédig|prépar|termin|fini|rend|sign|reli|vérifi|demand|contact|organis|répar|imprim|renouvel|annul|récupér|apport|command|confirm|dépos)\\S{1,5}|mettre à jour|rendez vous",
  due: `demain|ce (?:soir|week end)|cet après midi|cette semaine|${DAY}(?! dernier)|prochaine?|d'ici|avant (?:le|la fin|midi)|date limite|dès que possible`,

  decided:
    "décidé|convenu|(?:mis|tombés) d'accord|(?:la|notre|ma) décision (?:finale )?est|^décision|(?:tout le monde est|tous) d'accord|on (?:part|reste) (?:sur|avec)|(?:on a|avons|j'ai) (?:choisi|opté|retenu|validé|voté)|c'est (?:acté|validé|réglé|entendu)|on (?:retient|valide|opte)|va pour",
  resolve:
    "on (?:ne )?(?:garde|prend|laisse tomber|annule|reporte|décale|lance|abandonne|choisit|se retrouve|se voit|passe à|utilise|maintient)|(?:on va|nous allons|on ne va pas) (?:utiliser|garder|lancer|annuler|reporter|changer|vendre|embaucher)|(?:est|sont) (?:annulé|reporté|repoussé|confirmé|décalé)e?s?|le plan c'est|désormais (?:on|nous|je)|à partir de maintenant",
  proposal:
    "on (?:devrait|pourrait|veut|va|fait|dit)|nous (?:devrions|voulons)|je (?:propose|suggère)|^et si|pourquoi pas|ça (?:te|vous) (?:dit|va)|(?:vaut|vaudrait) mieux|le mieux",
  requirement: "doit (?:être|avoir|rester)|sera|il nous faut",
  choice:
    "(?:utilis|gard|supprim|enl[eè]v|abandonn|inclu|ajout|chois|concentr|remplac|vend)\\S+|seulement|maximum|minimum",
  reversal:
    "au lieu d\\S+|à la place|finalement|plutôt|changement de (?:plan|programme)|changé d'avis|tout compte fait|laisse tomber|annul\\S+|(?:report|décal)\\S+",

  self: "je|j'\\S+|moi",
  addressee: "tu|vous|toi",
  thirdPerson: "elle|ils|elles|lui",
  past: "(?:j'ai|on a) (?:déjà |enfin )?(?!décidé|promis)\\S+(?:é|is|it|u)|c'est (?:fait|réglé)",
  retraction: "attends|attendez|laisse tomber|en fait non|oublie",

  stress:
    "importante?|principale?|essentiel|problème|risque|objectif|résultats?|parce que|signifie|budget|coûte|pour cent|nouvelle|première fois|heureu\\S+|contente?|inqui\\S+|compris|appris",
  hedge:
    "peut être|si|j'espère|un jour|je (?:ne )?sais pas|sans doute|probablement|par exemple|toujours|parfois|j'imagine|éventuellement|souvent|hier|jamais",
  void: "(?:pas|rien) (?:\\S+ ){0,2}(?:décidé|convenu)|à décider|décidera|pas (?:besoin|la peine)|j'ai déjà|j'ai dû|je devais|j'allais|n'oublierai jamais",
  chatter: `(?:je vais|on va|nous allons) ${TO_WHOM}(?:commencer|parler de|expliquer|montrer|présenter|raconter)|commençons|diapo\\S*|ordre du jour|bonjour|bonsoir|merci(?! de)|bienvenue|à (?:plus|bientôt)|je m'appelle|(?:peux|pouvez) répéter`,
  pointer:
    "^(?:ça|cela|c'est ça|elle|ils|elles)|(?:m'en (?:occupe|charge)|(?:fais|faire|regarde|regarder|sur) ça|le faire|le ferai)(?: demain| ce soir)?$",
  unfinished:
    "le|la|les|un|une|des|et|ou|mais|de|du|que|avec|pour|dans|à|je|on",
  question: "^(?:est ce qu\\S+|qu'est ce|pourquoi|comment)",

  consent:
    "d'accord|parfait|entendu|ça (?:marche|me va|roule)|bonne idée|bien sûr|super|très bien|c'est noté|pas de (?:souci|problème)|volontiers|carrément|vendu|👍",
  nod: "oui|ouais|ok|bien|exactement|voilà",
  refusal:
    "non|désolée?|impossible|je (?:ne )?peux pas|je préfère|(?:oui )?mais",
};
