import { i18n } from "@/localization";
import type { Statement } from "@/native";

const NUMBER = "{number}";

/** When a speaker first speaks, as SQL. Those with no line yet come last. */
export const FIRST_HEARD =
  "ifnull((SELECT min(startMs) FROM segments WHERE speakerId = speakers.id), 1e15), speakers.rowid";

/** Writes "Me", "Other person", "Other person 2"… in the interface language, for one record or for all. */
export const writeDefaultLabels = (recordId?: string): Statement => ({
  sql: `UPDATE speakers SET label = wanted.label FROM (
          SELECT id, CASE WHEN isMe THEN ? WHEN place = 1 THEN ? ELSE replace(?, '${NUMBER}', place) END AS label FROM (
            SELECT id, isMe, row_number() OVER (PARTITION BY recordId, isMe ORDER BY ${FIRST_HEARD}) AS place
            FROM speakers WHERE labelIsDefault ${recordId ? "AND recordId = ?" : ""})
        ) AS wanted WHERE wanted.id = speakers.id AND wanted.label != speakers.label`,
  params: [
    i18n.t("people.me"),
    i18n.t("people.other"),
    i18n.t("people.otherNumbered", { number: NUMBER }),
    ...(recordId ? [recordId] : []),
  ],
});
