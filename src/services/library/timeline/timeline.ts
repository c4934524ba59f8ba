import { UNKNOWN_LANGUAGE } from "@/constants";
import { NAME_OF_RECORD, type JobKind, type WaitReason } from "@/models";
import { baseLanguage } from "@/utils";
import type { Core } from "@/services/pipeline";
import {
  speakersOf,
  type DiaryRecord,
  type Segment,
} from "@/services/database";
import { describeProblem } from "@/localization";

export interface TimelineEntry extends Pick<
  DiaryRecord,
  | "id"
  | "type"
  | "title"
  | "createdAt"
  | "dayKey"
  | "timeZone"
  | "durationMs"
  | "status"
  | "rescued"
  | "placeLabel"
> {
  /** On a chat's other days, the first message of that day. `createdAt` and `dayKey` are then that message's. */
  segmentId: string | null;
  /** Set while a headline stands in the place of the default title. */
  defaultTitle: string | null;
  errorText: string | null;
  firstWords: string | null;
  /** Of the job that is making its text, if there is one. */
  jobKind: JobKind | null;
  waitingFor: WaitReason | null;
  progress: number | null;
}

const PREVIEW_LENGTH = 120;
const LAST_DAY = "9999-12-31";

const NAMES = `${NAME_OF_RECORD} AS title, iif(titleIsDefault AND headline IS NOT NULL, title, NULL) AS defaultTitle`;

const ENTRIES = `
  SELECT records.id, type, ${NAMES}, createdAt, dayKey, timeZone, durationMs, status, rescued, records.problem, placeLabel,
    NULL AS segmentId, jobs.kind AS jobKind, jobs.waitingFor, jobs.progress,
    (SELECT substr(ifnull(group_concat(text, ' ') FILTER (WHERE sentDay IS NULL OR sentDay = records.dayKey), min(text)), 1, ${PREVIEW_LENGTH}) FROM (
      SELECT text, sentDay FROM segments WHERE recordId = records.id ORDER BY startMs, seq LIMIT 4)) AS firstWords
  FROM live_records records LEFT JOIN jobs ON jobs.id = (
    SELECT id FROM jobs WHERE recordId = records.id AND kind IN ('read', 'transcribe') ORDER BY kind LIMIT 1)
  WHERE dayKey <= ?
  ORDER BY dayKey DESC, createdAt DESC, records.id DESC LIMIT ?`;

/** A chat stands under each day on which it has messages. */
const CHAT_DAYS = `
  SELECT records.id, type, ${NAMES}, min(sentAt) AS createdAt, sentDay AS dayKey, timeZone, NULL AS durationMs, 'ready' AS status, rescued,
    NULL AS problem, placeLabel, line.id AS segmentId, NULL AS jobKind, NULL AS waitingFor, NULL AS progress,
    substr(text, 1, ${PREVIEW_LENGTH}) AS firstWords
  FROM segments line CROSS JOIN live_records records ON records.id = recordId
  WHERE sentDay <= ? AND sentDay != records.dayKey
  GROUP BY sentDay, recordId ORDER BY sentDay DESC, recordId DESC LIMIT ?`;

type EntryRow = Omit<TimelineEntry, "errorText"> & { problem: string | null };

const placeOf = ({ dayKey, createdAt, id }: EntryRow) =>
  dayKey + createdAt + id;

export type Timeline = ReturnType<typeof createTimeline>;
export type RecordView = NonNullable<Awaited<ReturnType<Timeline["view"]>>>;

/** What the Timeline and Record Detail read. Each read is bounded, so a big diary opens as fast as a small one. */
export function createTimeline({
  database,
  records,
  segments,
  queue,
  settings,
}: Core) {
  return {
    /** The newest `count` records, or those up to the end of a day. */
    async entries(count: number, upToDay: string | null = null) {
      const pages = [CHAT_DAYS, ENTRIES].map((sql) =>
        database.query<EntryRow>(sql, [upToDay ?? LAST_DAY, count + 1]),
      );
      const entries = (await Promise.all(pages))
        .flat()
        .sort((a, b) => (placeOf(a) < placeOf(b) ? 1 : -1));
      return {
        entries: entries
          .slice(0, count)
          .map(({ problem, ...entry }): TimelineEntry => ({
            ...entry,
            errorText: problem && describeProblem(JSON.parse(problem)),
          })),
        hasMore: entries.length > count,
      };
    },

    /** The days of a month, given as YYYY-MM, that have records or messages. */
    async daysOf(month: string): Promise<string[]> {
      const days = await database.query<{ dayKey: string }>(
        `SELECT dayKey FROM live_records WHERE dayKey BETWEEN ?1 AND ?2
         UNION SELECT sentDay FROM segments CROSS JOIN live_records records ON records.id = recordId WHERE sentDay BETWEEN ?1 AND ?2
         ORDER BY 1`,
        [`${month}-01`, `${month}-31`],
      );
      return days.map(({ dayKey }) => dayKey);
    },

    /** A record with its first `lineCount` lines, or with all of them. Null once it is deleted. */
    async view(recordId: string, lineCount: number | null = null) {
      const [record, lines, speakers, markers, gaps, jobs, translatable] =
        await Promise.all([
          records.get(recordId),
          segments.of(
            recordId,
            0,
            lineCount === null ? undefined : lineCount + 1,
          ),
          speakersOf(database, recordId),
          records.markers(recordId),
          records.gaps(recordId),
          queue.jobsOf(recordId),
          database.query<{ state: string | null }>(
            "SELECT DISTINCT translationState AS state FROM segments WHERE recordId = ? AND lang NOT IN (?, ?)",
            [
              recordId,
              UNKNOWN_LANGUAGE,
              baseLanguage(settings.get().nativeLang),
            ],
          ),
        ]);
      if (!record) return null;
      return {
        record,
        speakers,
        markers,
        gaps,
        jobs,
        segments: lines.slice(0, lineCount ?? undefined),
        isWhole: lineCount === null || lines.length <= lineCount,
        /** One for each state that its foreign lines are in. Null is "not translated yet". */
        translationStates: translatable.map(
          ({ state }) => state as Segment["translationState"],
        ),
      };
    },
  };
}
