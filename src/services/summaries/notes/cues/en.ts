import type { Lexicon } from "./types";

const SOFT =
  "(?:(?:just|also|still|really|then|definitely|all|each|both|actually|probably|now|only) )*";
const WILL = `(?:'ll| will|(?:'m|'re|'s| am| are| is) ${SOFT}(?:going to|gonna))`;
const MUST = `(?:(?:'ll| will)? ${SOFT}(?:needs? to|ha(?:ve|s) to|must|gotta)|(?:'ve|'s| have| has)? ${SOFT}got to|'ve gotta|'d better|(?:'m|'re| am| are| is) supposed to)`;
/** Whatever follows is something to do, not a state or a remark. */
const ACT = `${SOFT}(?!(?:not|never|always|be|have|need|know|think|say|admit|see|like|love|miss|feel|bet|want|agree|guess|remember|lose|die|just|also|still|really|then|probably|now|only)(?: |$))\\S+`;
const DAY = "(?:mon|tues|wednes|thurs|fri|satur|sun)day";
const MONTH =
  "january|february|march|april|june|july|august|september|october|november|december";

export const en: Lexicon = {
  filler:
    "u+[hm]+|e+r+m*|a+h+|eh|h+m+|m+h?m+(?:-hmm)?|uh-huh|(?:and|but|'cause|because)$",
  opener:
    "and|but|so|well|okay|ok|'kay|kay|alright|all right|yeah|yes|yep|oh|anyway|also|then|basically|actually|i mean|you know|yea|'cause|because|(?:right|now|no|like|look|sure|great|good|fine|cool|perfect|hey|hi|sorry|thanks)(?=,)|by the way|btw",
  aside:
    "you know|i mean|like|i guess|i don't know|sort of|kind of|well|yeah|okay|right|basically",
  joint:
    "(?:and |but )?(?:so|then) (?:i|we|you|they|it|the|that)|but|because|'cause|and (?:i|we|you|they|also)",

  task: `remind me (?:to|about)|(?:don't|do not|mustn't|must not|can't) forget|^(?:please )?remember to|(?:need|have|got) to remember|note to self|^to ?do|action (?:items?|points?)|^action|next steps?|^(?:please )?make sure|(?:your|my|his|her) (?:job|task|homework|assignment) is|(?:is|are|be|'re) (?:responsible for|in charge of)|(?:is|are) due`,
  promise: `i${WILL} ${ACT}|i${MUST} ${ACT}|(?:i|we)${WILL} have (?:it|them|that|the \\S+) (?:ready|done|by)|(?:i|we) promised? to|i can (?:take|handle|cover|bring|pick|send|book|drive)(?! anything)|leave (?:it|that) (?:to|with) me|i'm on it|i should ${SOFT}(?:call|book|send|buy|pay|e?mail|write|ask|check)|^(?:need to|have to|gotta|must|will) ${ACT}|(?:you|\\S+)${WILL} be (?:working|doing|looking|handling|taking)|you${WILL} (?:work|do|take|handle|look)|(?:has|have) (?:agreed|offered|volunteered) to|(?:asked|told|wants) me to|i (?:said|told \\S+|promised(?: \\S+)?) i(?:'d| would)|i owe|i need \\S+ more (?:days|weeks)|i need another (?:day|week)`,
  request: `(?:can|could|would|will) (?:you|someone|somebody|everyone|one of you) (?:please )?${ACT}|(?:please|pls|plz) ${ACT}|(?:i|we)(?: need| want|'d like| would like) (?:you|everyone) to|if (?:you|everyone) could|would you mind|^(?:must|take (?:one|two|a|an|the|these|\\d+)|keep (?:it|the)|do the|apply)|^(?:call|buy|book|send|pay|email|order|pick up|bring|renew|cancel|schedule|submit|return) (?:the|a|an|my|some|me|\\S+ (?:at|on|by|for|about|tomorrow))`,
  duty: `(?:need to|must) ${ACT}|needs \\S+ing|^\\S+ to ${ACT}|i(?:'d| would) ${ACT}|(?:we|you|he|she|someone|somebody|everyone|everybody)(?:${MUST}|${WILL}) ${ACT}|(?:needs?|has|have) to be \\S+ed|let me ${ACT}|should (?:own|take|handle|chase|do|book|order|call|send|e?mail|buy|pay|write|ask|check)|(?<!(?:it|that|this|there|they|people|which|what) )(?:will|needs to|has to|is going to) ${ACT}`,
  errand:
    "send|e ?mail|call|phone|ring|text|book|buy|order|pay|write|type up|draft|prepare|finish|complete|fill (?:in|out)|submit|file|sign|review|check|look into|find out|follow up|get back to|ask|contact|talk to|speak to|schedule|arrange|organi[sz]e|set up|update|fix|upload|post|share|print|renew|cancel|pick up|drop off|bring|return|collect|clean|pack|work(?:ing)? on|take care of|handle|investigate|confirm|forward|put (?:up|together)|circulate|invite|apply",
  due: `tomorrow|tonight|(?:by|before|until|on|this|next) ${DAY}|(?:this|next) (?:afternoon|evening|week|weekend|month)|(?:by|before) (?:the )?(?:end|noon|then|eod|\\d\\S*|${MONTH})|(?:next|after (?:the|this)) (?:meeting|call)|next time|deadline|asap|first thing|later today|on (?:the|my|your) way`,

  decided: `(?:we|i|they|team|board|committee|management|everyone)(?:'ve| have| has| had)? (?:(?:all|both|finally|also|just|already) )?(?:decided|agreed(?! with)|settled on|opted|voted|approved)|we(?:'ve| have)? (?:chose|chosen|concluded)|(?:it's|it is|it was|that's|been) (?:decided|agreed|settled|final|approved)|(?:the|our|my|final) decision is|^decision|^decided|^agreed \\S+|made up (?:my|our) minds?|made (?:a|the|my|our) decision|(?:everyone|everybody|we all) agrees?|(?:let's|we${WILL}|i${WILL}|we're|we are|we) ${SOFT}(?:go(?:ing)? (?:with|for(?! (?:a|it))|ahead with)|stick(?:ing)? (?:with|to)|settle)|^(?:\\S+ ){1,3}it is(?: then)?(?<!(?:what|how|as|where|think|that|there|yes|course|it's|is) it is)$`,
  resolve: `we(?:${WILL}|'re| are| won't) ${SOFT}(?:not )?(?:(?:going to|gonna) )?(?:us|keep|drop|leav|mak|skip|scrap|switch|mov(?!\\S* (?:on|into))|postpon|cancel|launch|ship|hir|sell|focus|stay|meet|includ|choos|pick|rais|cut|hold|offer)\\S*|we(?:'re| are) not (?:going to|gonna|doing)|we won't|let's ${SOFT}(?:not|use|keep|drop|leave|make|skip|scrap|switch|move(?! on)|postpone|cancel|launch|ship|meet|do|take|book|push|stay|hire|buy|hold)|(?:is|are) (?:dropped|scrapped|cancell?ed|postponed|approved|confirmed|moved to)|(?:moves|moved|pushed(?: back)?) to|the plan is|from now on|we (?:want|don't want) (?:a|an|the|it|them|something|no|(?!to )\\S+ \\S+)`,
  proposal: `let's|we ${SOFT}(?:should|shouldn't|ought to|want|wanna|don't (?:want|need)|can just)|we(?:'d| would) (?:like|better|rather)|(?:how|what) about|shall we|should we|why don't we|i(?: would|'d)? (?:suggest|propose|recommend|vote|prefer)|(?:best|only) (?:option|thing to do|choice)|(?:is|be|it's) (?:better|best) to|(?:that's|it's|is) a good idea|the idea is`,
  requirement: `we(?:${MUST}|${WILL}| need| can't)|(?:should|must|has to|have to|needs to|will|going to|gonna|won't|shouldn't) (?:not |only |also )?(?:be|have)|you should`,
  choice:
    "us(?:e|ing)|keep|drop|scrap|skip|lose|remove|get rid of|leave (?:\\S+ )?out|include|add|go (?:for|with)|stick|choose|pick|focus|aim|target|sell|switch|replace|limit|only|at (?:most|least)|maximum|minimum",
  reversal:
    "instead|after all|scratch that|scrap that|changed? (?:of plans?|(?:my|our) minds?)|on second thoughts?|no longer|not \\S+ (?:\\S+ )*any ?more|never mind|forget (?:about|the)|(?:mov|push|postpon|switch|chang|reschedul)\\S* (?:\\S+ ){0,3}to|cancell?ed|called off|^actually(?!.* (?:also|too|as well|another))",

  self: "i|i'(?:ll|m|d|ve)|me|my",
  addressee: "you|you'(?:ll|re|d)|your",
  thirdPerson: "he|she|him|her|his|they|them|(?:he|she|they)'\\S+",
  past: "(?:i|we)(?:'ve| have)? (?:(?:already|just|finally|also) )?(?:(?!need|decided|agreed|promised)\\S+ed|sent|paid|bought|did|done|got|rang|wrote|took|gave|spoke|went|made)|(?:\\S+'s|is|are) (?:all |now )?(?:done|sorted|finished|paid|booked|sent)",
  retraction:
    "(?:^|actually |no )(?:wait|hang on|hold on)|scratch that|scrap that|never mind|actually no|forget (?:it|that|the|about the)",

  stress:
    "important|main|key|biggest|problem|issue|risk|goal|aim|result|found|shows?|turns out|reali[sz]ed|learn(?:ed|t)|because|means|budget|costs?|percent|news|finally|first time|happy|proud|worried|excited|best|worst",
  hedge:
    "maybe|perhaps|might|possibly|probably|if(?! (?:you|everyone) could)|whether|unless|suppose|imagine|wish|hope|hopefully|some ?day|one day|i don't know|dunno|not sure|i guess|wonder|for (?:example|instance)|or something|i'm sure|i believe|whenever|every time|usually|always|sometimes|often|yesterday|last (?:night|week|month|year)",
  void: "(?:haven't|hasn't|not|never|didn't|nothing(?: is| was| has been|'s)?) (?:yet |been |really )*(?:decided?|agreed?|settled)|(?:to|can't|will|we'll|let's|should) decide|undecided|(?:don't|doesn't|won't|didn't) (?:have|need) to|no need to|i(?:'ve| have)? already|used to|(?:was|were) (?:going to|gonna|supposed to)|never forget|years ago|^action items?$",
  chatter: `(?:you${WILL} ${SOFT}(?:get|receive)|will give you) (?:\\S+ ){0,5}(?:instructions?|information|guidance)|instructions? will (?:come|be sent)|(?:i|we)(?:${WILL}|'d like to| want to) ${SOFT}(?:start|begin|conclude|move into|look at the|talk about|show|explain|present|tell you|go (?:first|next|through|over|on|back)|move on|skip this|come back|get (?:started|to)|discuss|introduce|open|close|draw|try to explain)|let(?:'s| me| us) ${SOFT}(?:see|think|say|start|begin|move on|go (?:on|to|back|through)|get|look|have a look|talk|show|explain|hope|face|wrap|put it)|(?:can|could|would) you (?:please )?(?:hear|repeat|say|tell|explain|imagine|believe|go back|pass|speak|show)|mov(?:e|ing) on|keep (?:it up|on|\\S+in[g'])|take care$|(?:shall|why don't) we (?:start|begin)|minutes left|(?:next|this|previous|last) slide|agenda|good (?:morning|afternoon|evening|night)|thank you|thanks for|welcome|see you|talk (?:to you )?(?:later|soon)|how are you|any (?:other )?questions|my name is|tell you what|be right back|excuse me|please (?:note|go ahead|continue)`,
  pointer:
    "^(?:it|that|this is|they|those|these|he|she|which)(?:'s|'ll|'re)?|^(?:\\S+ ){1,5}(?:it|them)|(?:do|own|into|of|handle|check|send|take|with|for|keep|use|on|fix|book|bring|get|drop|make|about) (?:it|that|this|them|those|that one)(?: (?:then|too|now|out|up|today|tonight|tomorrow|later|as well|(?:by|on) \\S+))?$",
  unfinished:
    "the|a|an|and|but|or|so|to|of|because|if|my|your|our|their|we|i|like|than|which|is|it's|that's|just|very|gonna|we're|i'm",
  stumble:
    "(?:the|a|an|our|your|their|to|of|gonna) (?:i|we|they|he|she|it's|that's|we're|i'm|is|are|and|but|of|from|because)|(?:the|a|an) (?:the|a|an|you|it|to|in|this|that)|(?:i|we|they) (?:i|we|they|you|it|it's|the|that|we're|i'm)|(?:is|are|was) (?:is|are)|(?!am|an|as|at|be|by|do|go|he|hi|id|if|in|is|it|me|my|no|of|oh|ok|on|or|pm|so|to|tv|up|us|we|hr|qa|pr|ai|uk|eu|mr|dr|ms|pc|ui)[a-z]{2}",
  question:
    "^(?:what|why|how|who|where|which) (?:is|are|do|does|did|can|should|would|will)|^(?:do|does|did|is|are|should|shall) (?:you|we|i|it|they|there)",

  consent:
    "agreed?|i agree|deal|sounds (?:good|great|fine|like a plan)|(?:that )?works|perfect|(?:that's a |good |great )+(?:idea|plan)|let's do (?:it|that)|will do|sure|of course|absolutely|definitely|fine (?:by|with) me|no problem|on it|done|great|i'm in|👍",
  nod: "yes|yeah|yep|ok|okay|alright|all right|right|exactly|good|fine",
  refusal:
    "no(?! problem| worries)|nope|nah|sorry|i can't|can't|i don't think|i disagree|not really|i'd rather|(?:yeah |yes )?but",
};
