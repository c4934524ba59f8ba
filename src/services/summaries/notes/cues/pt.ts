import type { Lexicon } from "./types";

const DAY = "(?:segunda|terça|quarta|quinta|sexta|sábado|domingo)";
const ACT =
  "(?:(?:te|me|lhe|se) )?(?!(?:ser|estar|dizer|admitir|confessar|ver|sentir|ficar|ter)(?: |$))\\S+[aeiô]r";

export const pt: Lexicon = {
  filler: "é{2,}|h+u*m+|a+h+n?|e+h+|ãh+|m+h?m+",
  opener:
    "e|mas|então|aí|pois|enfim|ok|aliás|ou seja|também|(?:bom|bem|tá|sim|não|olha|tipo|certo|claro|beleza|oi|ótimo|perfeito)(?=,)",
  aside: "né|tipo|sabe|assim|então|sei lá|quer dizer|tá|pá",
  joint: "mas|porque|então|e (?:aí|depois|também|eu)",

  task: "me lembr[ae] de|lembr[ae] (?:me |te |se )?de \\S+r|lembrar de|não (?:\\S+ ){0,2}esque[cç]\\S+|^tarefas?|^pendências?|^a fazer|próximos passos|(?:fica|ficou|é) (?:responsável|encarregad[oa])|(?:cuido|cuida|trato) d\\S+",
  promise: `(?:tenho (?:que|de)|preciso(?: de)?|vou|devo|prometi|fiquei de|ficou de) ${ACT}|(?!(?:tir|esper|prepar|separ|consider|respir|par|repar|compar|recuper|vir)ei)\\S{2,}[aei]rei|farei|deixa comigo|eu (?:te |lhe )?(?:levo|trago|compro|mando|envio|ligo|reservo|preparo|faço|pago|busco|escrevo|reviso|falo|marco)|te (?:mando|envio|ligo|aviso)|me pediu (?:para|pra)`,
  request: `(?:você pode|vc pode|^pode|podes|poderia|podia|podem|consegue) ${ACT}|por favor|pfv|me (?:manda|envia|passa|avisa)|(?:preciso|quero) que|^(?:ligar?|comprar?|enviar?|mandar?|pagar?|marcar?|buscar?) (?:para|pra|pro|o|a|os|as|um|uma)`,
  duty: `(?:(?:temos|tem|tens|têm) (?:que|de)|precisamos(?: de)?|precisa(?: de)?|devemos|deve|vamos|vai|falta|é preciso) ${ACT}|\\S{3,}[aei]r(?:á|ão|emos)`,
  errand:
    "(?:envi|mand|lig|telefon|reserv|compr|pag|escrev|prepar|termin|entreg|assin|revis|verific|confer|pergunt|organiz|atualiz|consert|imprim|renov|cancel|busc|peg|lev|tra[zg]|devolv|confirm|marc|agend)(?:[aeo]|[aei]r\\S*)",
  due: `amanhã|hoje à (?:tarde|noite)|(?:esta|essa) (?:tarde|noite|semana)|(?:até|na|no|nesta|neste|antes d[aeo]) ${DAY}|próxim[oa] (?:semana|mês|reunião)|que vem|até (?:o|ao) (?:dia|fim|final)|fim de semana|prazo|quanto antes`,

  decided:
    "decidi(?:mos|do|ram|u)?|combin(?:amos|ámos|ado \\S+)|fic(?:ou|a) (?:combinado|definido|acertado)|acordamos que|concorda(?:mos|ram) em|resolv(?:i|emos) \\S+r|(?:a|nossa|minha) decisão (?:final )?é|^decisão|(?:vamos ficar|ficamos) com|optamos|escolhemos|aprov(?:ado|amos|ou)|vamos (?:de|com)",
  resolve:
    "vamos (?:usar|manter|deixar|mudar|lançar|cancelar|adiar|contratar|vender|tirar|aumentar)|não vamos|a gente (?:vai (?:usar|manter|lançar|adiar)|se encontra)|usaremos|cancelamos|adiamos|(?:foi|está) (?:cancelad|adiad|confirmad)[oa]|(?:fica|passa) (?:para|pra)|vamos fechar|o plano é|a partir de agora",
  proposal:
    "deveríamos|devíamos|proponho|sugiro|que tal|o que (?:você )?acham?|^e se|por que não|podemos|queremos|vamos|bora|melhor",
  requirement: "tem (?:que|de) ser|deve ser|será|vai ser|precisamos de",
  choice:
    "(?:usa|mant|tira|elimin|descart|inclu|adicion|escolh|foca|troca|vend)\\S+|só|apenas|máximo|mínimo",
  reversal:
    "em vez d\\S+|ao invés|no lugar d\\S+|afinal|não (?:\\S+ ){1,2}mais|mudança de planos|mud\\S+ de ideia|pensando (?:bem|melhor)|esquece|cancelad[oa]|(?:adi|mud|remarc)\\S+ (?:\\S+ ){0,3}(?:para|pra)",

  self: "eu|tenho|vou|preciso",
  addressee: "você|vocês|tu|podes",
  thirdPerson: "ele|ela|eles|elas|dele|dela",
  past: "já (?:\\S+ )?(?:\\S+ei|fiz|está)|liguei|paguei|comprei|enviei|mandei|marquei",
  retraction: "espera|peraí|esquece|melhor não",

  stress:
    "importante|principal|problema|risco|objetivo|meta|resultados?|porque|significa|orçamento|custa|por cento|notícia|finalmente|primeira vez|feliz|preocupad[oa]|percebi|aprendi",
  hedge:
    "talvez|quem sabe|pode ser que|se calhar|^se|se (?:eu|você|a gente|der|for)|tomara|um dia|não sei|provavelmente|por exemplo|sempre|às vezes|ontem|nunca|passad[oa]",
  void: "(?:não|nada) (?:\\S+ ){0,2}(?:decidi|combina)\\S*|(?:por|que|vamos) decidir|não (?:precisa|preciso|é preciso)|já \\S+ei|(?:tive|tinha|tivemos) (?:que|de)|nunca (?:vou )?esquec\\S+",
  chatter:
    "(?:vou|vamos) (?:começar|falar (?:sobre|d[aeo])|explicar|mostrar|apresentar|contar|ver|lá)|slide|bom dia|boa (?:tarde|noite)|obrigad[oa]|bem vind\\S+|até (?:logo|mais)|tudo bem|meu nome é|pode repetir",
  pointer:
    "^(?:isso|isto|ele|ela|eles|elas)|(?:isso|disso|nisso|deixa comigo)(?: amanhã| hoje)?$",
  unfinished: "o|a|os|as|um|uma|e|ou|mas|de|do|da|que|porque|com|para|pra|em",
  question: "^(?:o que|por que|será que|quem|qual|onde)",

  consent:
    "combinado|fechado|fechou|perfeito|concordo|de acordo|boa ideia|claro|com certeza|ótimo|beleza|pode (?:ser|deixar)|por mim|sem problemas?|👍",
  nod: "sim|tá|ok|certo|isso|exato|está bem",
  refusal: "não(?! tem problema)|desculp\\S+|impossível|prefiro|(?:sim )?mas",
};
