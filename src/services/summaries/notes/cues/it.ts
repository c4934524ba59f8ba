import type { Lexicon } from "./types";

const DAY = "(?:lunedì|martedì|mercoledì|giovedì|venerdì|sabato|domenica)";
const ACT =
  "(?:(?:ancora|anche|assolutamente|proprio) )?(?!(?:essere|dire|ammettere|stare|avere|vedere)(?: |$))\\S+[aei]r(?:e|[mtcsv]i|l[aeio]|ne|gli|[mt]el[ao])";

export const it: Lexicon = {
  filler: "e+h+m*|u+h*m+|m+h?m+|a+h+|mah|boh",
  opener:
    "e|ma|allora|quindi|dunque|cioè|insomma|comunque|beh|be'|ok|ecco|poi|a proposito|(?:sì|no|bene|va bene|senti|guarda|certo|perfetto|ciao|niente)(?=,)",
  aside: "cioè|sai|tipo|diciamo|insomma|ecco|praticamente|non so",
  joint: "ma|però|perché|quindi|e (?:poi|io|anche)",

  task: "ricorda(?:mi|ti|tevi|rmi) di|ricordare di|non (?:\\S+ )?(?:dimenticar|scordar)\\S*|^da fare|^compit[oi]|prossimi passi|assicurati di|(?:mi|si|ti|me ne|se ne) occup\\S+|responsabile d\\S+",
  promise: `(?:devo|dovrò|ho promesso di|mi tocca) ${ACT}|(?!però|prepar|sper|tir)\\S{2,}[aeidv]rò|ci penso io|(?:porto|compro|mando|invio|chiamo|prenoto|preparo|faccio|pago|prendo|scrivo|controllo|passo|vado|sento) io|(?:io|ti|vi|gli|te l[oa]) (?:porto|compro|mando|invio|chiamo|prenoto|preparo|scrivo|confermo|faccio sapere)|mi ha chiesto di`,
  request: `(?:puoi|potresti|potete|potrebbe|riesci a) ${ACT}|per (?:favore|piacere|cortesia)|(?:manda|invia|porta|fam)(?:mi|ci)|ho bisogno che|^(?:chiama|compra|manda|invia|paga|prenota)(?:re)? (?:il|la|lo|i|le|un|una)`,
  duty: `(?:dobbiamo|devi|deve|devono|dovete|bisogna|occorre|c'è da) ${ACT}|\\S{3,}[ei]r(?:à|anno|emo)`,
  errand:
    "(?:invi|mand|chiam|telefon|prenot|compr|pag|pagh|scriv|prepar|fin|consegn|firm|controll|verific|chied|contatt|organizz|aggiorn|ripar|stamp|rinnov|disd|ritir|port|restitu|conferm|ordin|fiss)(?:[aoi]|[aei]r\\S*)",
  due: `domani|dopodomani|domattina|stasera|(?:questo|questa) (?:pomeriggio|settimana)|${DAY}(?! scors)|prossim[oa]|entro|prima d(?:i|el|ella)|fine (?:settimana|mese)|scadenza|al più presto`,

  decided:
    "deciso|concordato|stabilito|(?:siamo|tutti) d'accordo|(?:la|nostra|mia) decisione (?:finale )?è|^decisione|(?:abbiamo|ho) (?:scelto|optato|approvato)|approvat[oa]|andiamo con|vada per|restiamo (?:su|con)|scegliamo",
  resolve:
    "(?:non )?(?:usiamo|useremo|teniamo|prendiamo|spostiamo|rimandiamo|annulliamo|lanciamo|lanceremo|togliamo|lasciamo|manteniamo)|ci (?:vediamo|troviamo) (?:\\S+ )?alle|è (?:stat[oa] )?(?:annullat|rinviat|spostat|confermat)[oa]|slitta al?|il piano è|d'ora in (?:poi|avanti)|alla fine \\S+iamo",
  proposal:
    "dovremmo|propongo|suggerisco|che ne (?:dici|dite|pensi)|^e se|perché non|possiamo|potremmo|vogliamo|facciamo|andiamo|meglio",
  requirement: "deve (?:essere|avere)|sarà|ci serve",
  choice:
    "(?:usa|usi|tene|teni|togli|elimin|scart|includ|aggiung|scegli|concentr|sostitu|vend)\\S+|solo|massimo|minimo",
  reversal:
    "invece|anziché|al posto d\\S+|alla fine|non (?:\\S+ ){1,2}più|cambio di programma|cambiato idea|ripensandoci|lascia (?:stare|perdere)|annulla\\S+|(?:spost|rimand|rinvi)\\S+",

  self: "io|devo|mi",
  addressee: "tu|voi|puoi|potresti",
  thirdPerson: "lui|loro",
  past: "(?:ho|abbiamo) (?:già )?(?!deciso|promesso)\\S+(?:ato|ito|uto|tto)|è fatt[oa]",
  retraction: "aspetta|un attimo|anzi|lascia (?:stare|perdere)",

  stress:
    "importante|principale|problema|rischio|obiettivo|risultat[oi]|perché|significa|budget|costa|per cento|notizia|finalmente|prima volta|felice|content[oa]|preoccupat[oa]|capito|imparato",
  hedge:
    "forse|magari|può darsi|se(?! ne)|spero|un giorno|non so|probabilmente|(?:per|ad) esempio|sempre|a volte|chissà|spesso|ieri|scors[oa]|mai",
  void: "(?:non|niente|nulla) (?:\\S+ ){0,3}(?:deciso|stabilito)|(?:da|dobbiamo) decidere|decideremo|non (?:serve|c'è bisogno|devi|devo(?! dimentic))|ho già|ho dovuto|dovevo|dimenticherò mai",
  chatter:
    "(?:iniziamo|cominciamo)|(?:vi )?(?:parlerò di|mostrerò|spiegherò)|slide|ordine del giorno|buon(?:giorno|asera|anotte)|grazie|benvenut\\S|a (?:dopo|presto)|come (?:stai|va)|mi chiamo|puoi ripetere",
  pointer:
    "^(?:questo è|quello|ciò|lui|lei|loro)|(?:ci penso io|me ne occupo(?: io)?|lo faccio(?: io)?|farlo|lo farò)(?: domani| oggi)?$",
  unfinished: "il|lo|la|i|gli|le|un|una|e|o|ma|di|che|perché|con|per|in|a",
  question: "^(?:che cosa|cosa|chi|quale|come mai)",

  consent:
    "d'accordo|perfetto|va bene|va benissimo|affare fatto|(?:buona|ottima) idea|certo|ottimo|ci sto|per me va|volentieri|nessun problema|👍",
  nod: "sì|ok|bene|esatto|giusto",
  refusal:
    "no|non posso|mi dispiace|impossibile|preferisco|(?:sì )?(?:ma|però)",
};
