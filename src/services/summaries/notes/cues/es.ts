import type { Lexicon } from "./types";

const DAY = "(?:lunes|martes|miércoles|jueves|viernes|sábado|domingo)";
const ACT =
  "(?!(?:ser|estar|decir|admitir|reconocer|ver|echar)(?: |$))\\S+[aeií]r(?:[mts]e|l[aeo]s?|nos|[mts]el[ao]s?)?";

export const es: Lexicon = {
  filler: "e+h+|e+m+|m+h?m+|a+h+",
  opener:
    "y|pero|pues|bueno|vale|entonces|o sea|a ver|en fin|así que|también|además|por cierto|oye|ok|(?:sí|no|claro|mira|este|bien|perfecto|venga|hola|genial)(?=,)",
  aside: "o sea|sabes|bueno|pues|este|digamos|no sé|en plan|vale",
  joint: "pero|porque|así que|y (?:luego|entonces|también|además)|entonces",

  task: "recuérda(?:me|le)|(?:no|que no) (?:te |se |me |os |nos |debo |puedo )*olvid\\S+|acuérdate de|acordarme de|recuerda \\S+r|^tareas?|^pendientes?|queda pendiente|próximos pasos|asegúrate de|(?:se|te|me) encarg\\S+|responsable de",
  promise: `(?:tengo|tendré) que ${ACT}|(?:voy a|debo|necesito|prometo|quedé en|me toca) ${ACT}|(?!(?:mir|tir|esper|prepar|separ|consider|respir|celebr|cobr|nombr|par|admir|repar|compar|recuper|super|aclar)é)\\S{2,}[aeidb]ré|haré|me ocupo|yo (?:(?:te|le|les|os|lo|la|los|las) )*(?:llevo|traigo|compro|mando|envío|llamo|reservo|preparo|hago|pago|recojo|escribo|reviso|hablo)|(?:te|le|les|os) (?:(?:lo|la|los|las) )?(?:mando|envío|llamo|paso|aviso|confirmo)|me (?:pidió|ha pedido) que`,
  request: `(?:puedes|podrías|podéis|pueden|podría|podés) ${ACT}|por favor|porfa|(?:necesito|quiero) que|te importa|(?:mánda|envía|pása|tráe|avísa|confírma)(?:me|nos|le)|^(?:tome|haga|llamar?|comprar?|envía|enviar|mandar?|pagar?|reservar?|recoger?|trae) (?:a|al|el|la|los|las|un|una)`,
  duty: `(?:hay|habrá|tenemos|tienes|tiene|tienen|tenéis) que ${ACT}|(?:debemos|debes|debe|necesitamos|vamos a|va a|vas a|falta) ${ACT}|\\S{3,}[aei]r(?:á|án|ás|emos)`,
  errand:
    "(?:env[ií]|mand|llam|reserv|compr|pag|escrib|redact|prepar|termin|entreg|firm|revis|comprob|averigu|pregunt|contact|organiz|actualiz|arregl|imprim|renov|cancel|recog|llev|tra[ei]|devolv|confirm|ped|limpi)(?:[aeo]|[aei]r\\S*|go)",
  due: `(?<!(?:esta|la) )mañana|esta (?:tarde|noche|semana)|(?:el|del|este|próximo) ${DAY}|(?:próxim[oa]) (?:semana|mes|reunión)|que viene|antes del?|fin de (?:semana|mes)|fecha límite|cuanto antes`,

  decided:
    "decidi(?:mos|do|eron|ó)|decidí|acord(?:amos|ado|aron)|se acordó|quedamos (?:en|así)|(?:la|mi|nuestra) decisión (?:final )?es|^decisión|(?:nos quedamos|me quedo) con|optamos por|elegi(?:mos|do)|aprob(?:ado|amos|ó)|vamos con",
  resolve:
    "(?:vamos a|no vamos a) (?:usar|dejar|mantener|cambiar|lanzar|cancelar|aplazar|contratar|vender|subir|bajar|quitar)\\S*|usaremos|lanzaremos|mantendremos|(?:lo|la) (?:dejamos|hacemos|movemos|pasamos)|quedamos (?:el|a las|mañana)|descartamos|cancelamos|aplazamos|se (?:pasa|aplaza|mueve|retrasa) al?|el plan es|a partir de ahora|al final (?:\\S+ ){0,2}\\S+mos",
  proposal:
    "deberíamos|propongo|sugiero|qué tal|qué (?:te|os|les) parece|^y si|por qué no|podemos|queremos|hagamos|vamos a|lo mejor (?:es|sería)|mejor",
  requirement: "tiene que ser|debe ser|será|va a ser|necesitamos",
  choice:
    "(?:us|manten|quit|elimin|descart|inclu|añad|eleg|escog|centr|cambi|vend)\\S+|solo|máximo|mínimo",
  reversal:
    "en (?:vez|lugar) de|al final|ya no|cambio de planes|cambi\\S+ de (?:idea|opinión)|pensándolo (?:bien|mejor)|olvida|cancelad[oa]|(?:mov|pas|aplaz)\\S+ (?:\\S+ ){0,3}al",

  self: "yo|me|mi|tengo|voy|debo",
  addressee: "tú|usted|puedes|podrías|tienes",
  thirdPerson: "él|ella|ellos|ellas",
  past: "ya (?:\\S+ )?(?:he|está|\\S+[éí])|he(?:mos)? (?!decidido)\\S+(?:ado|ido|echo)|llamé|pagué|compré|envié|mandé|reservé",
  retraction: "espera|un momento|mejor no|olvida\\S*",

  stress:
    "importante|principal|clave|problema|riesgo|objetivo|resultados?|resulta|porque|significa|presupuesto|cuesta|por ciento|noticia|por fin|primera vez|feliz|content[oa]|preocupad[oa]|me di cuenta|aprendí",
  hedge:
    "quizás?|tal vez|a lo mejor|igual|puede que|si|ojalá|algún día|no sé|supongo|por ejemplo|siempre|a veces|probablemente|a menudo|ayer|anoche|nunca|pasad[oa]",
  void: "no (?:\\S+ ){0,2}(?:decidi|acorda)\\S+|(?:por|sin|que|a) decidir|decidiremos|no (?:hace falta|\\S+ que \\S+r)|ya (?:lo |la |le )?he|(?:tuve|tenía|tuvimos) que|iba a|nunca olvid\\S+",
  chatter:
    "(?:voy|vamos) a (?:empezar|comenzar|hablar de|explicar|mostrar|presentar|contar|ver)\\S*|empecemos|diapositiva|buen[oa]s (?:días|tardes|noches)|gracias|bienvenid\\S+|hasta (?:luego|mañana)|qué tal (?:estás|todo)|cómo estás|me llamo|puedes (?:repetir|creer|oír)\\S*",
  pointer:
    "^(?:eso|esto|ello|él|ella|ellos)|(?:de eso|con eso|lo hago|lo haré|hacerlo|lo miro|me encargo|me ocupo)(?: yo| mañana| hoy)?$",
  unfinished: "el|la|los|las|un|una|y|o|pero|de|que|porque|con|para|en|a|mi",
  question: "^(?:qué|cómo|cuándo|dónde|quién|cuál|por qué)",

  consent:
    "de acuerdo|perfecto|hecho|trato hecho|me parece (?:bien|genial|perfecto)|buena idea|claro|por supuesto|genial|dale|venga|me va bien|sin problema|👍",
  nod: "sí|vale|ok|bueno|bien|exacto",
  refusal: "no(?! hay problema)|lo siento|imposible|prefiero|(?:sí )?pero",
};
