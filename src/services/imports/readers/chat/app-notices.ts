export const ENCRYPTION_NOTICE =
  /end-to-end|extremo a extremo|Ende-zu-Ende|bout en bout|ponta a ponta|ponto a ponto|エンドツーエンド|端到端|端對端|종단 ?간|مشفرة تمام|сквозным шифрованием/i;

const LONGEST_NOTICE = 300;

/** A word of a name or of a phone number. */
const NAME = String.raw`[^\s\p{Ll}]\S*`;
const WHO = String.raw`${NAME}(?:\s${NAME}){0,4}`;
const WHOM = String.raw`(?:you|${NAME})(?:\s(?:${NAME}|you|and|y|et|und|e))*`;

/** What WhatsApp, LINE and KakaoTalk write about a chat. A notice that is missing here stays, as a line with no sender. */
const NOTICES = [
  `${WHO} (?:added|removed) ${WHOM}(?: (?:to|from) the group)?`,
  `${WHO} (?:left|joined|were added|was added|(?:left|joined) the (?:group|chat)|joined using .+ invite link|unsent a message|pinned a message)`,
  `${WHO} (?:created (?:this |the )?group|named the group|changed (?:the subject|the group|this group's|their phone number)|turned (?:on|off) disappearing messages).*`,
  `Your security code with .+|You're now an admin|This chat is with a business account.*|${WHO} is a contact`,
  `${WHO} (?:(?:añadió|eliminó) a ${WHOM}|te añadió|salió del grupo|creó el grupo.*)`,
  `${WHO} (?:a (?:ajouté|retiré) ${WHOM}|vous a ajouté.*|a créé le groupe.*)`,
  `${WHO} (?:hat (?:dich|${WHOM}) (?:hinzugefügt|entfernt)|hat die Gruppe (?:verlassen|.+ erstellt))`,
  `${WHO} (?:(?:adicionou|removeu) (?:você|${WHOM})|saiu|criou o grupo.*)`,
  `${WHO} (?:ha (?:aggiunto|rimosso) ${WHOM}|ti ha aggiunto|ha abbandonato|ha creato il gruppo.*)`,
  ".+(?:が(?:グループに参加|グループを退会|退出|参加)しました|をグループに(?:招待|追加)しました|送信を取り消しました)。?",
  ".+(?:님이 (?:들어왔|나갔)습니다|님을 초대(?:했|하였)습니다)",
  ".+(?:已加入群組|已退出群組|已收回訊息|加入了群组|退出了群组)。?",
];
const NOTICE = new RegExp(`^(?:${NOTICES.join("|")})\\.?$`, "u");

/** Whether the words after a stamp that names no sender are known to be the app's own. */
export const isAppNotice = (text: string) =>
  text.length <= LONGEST_NOTICE &&
  (NOTICE.test(text.trim()) || ENCRYPTION_NOTICE.test(text));
