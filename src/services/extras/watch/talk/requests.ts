import { Mutex } from "async-mutex";
import { base64Decode } from "@bufbuild/protobuf/wire";

import { DiaryError } from "@/localization";
import { asInt16, logged, messageOf } from "@/utils";

import {
  pack,
  Reply,
  Request,
  unpack,
  type Fields,
} from "../messages/messages";

import { beginTalk, type Talk, type TalkDeps } from "./talks";

type Answer = Fields<typeof Reply>;

/** A watch that has been silent for this long has gone. What it said until then is saved. */
const SILENCE_MS = 30_000;

/** Answers the watch's requests, in the order in which they came. */
export function createRequests(deps: TalkDeps) {
  const { schedule, words } = deps;
  const lock = new Mutex();
  let session: {
    id: string;
    talk: Talk;
    /** Gives back the background time that the talk holds. */
    release(): void;
    piece: number;
    answer: Answer;
  } | null = null;
  let silence: ReturnType<typeof setTimeout> | undefined;

  async function abandon() {
    const last = session;
    session = null;
    clearTimeout(silence);
    await last?.talk.abandon().finally(last.release);
  }

  const close = () => lock.runExclusive(abandon);

  function sessionOf(id: string) {
    if (session?.id !== id) throw new DiaryError("watch.cutOff");
    return session;
  }

  async function dueCards(): Promise<Answer> {
    const due = await words.due();
    return {
      cards: due.map(({ id, term, lang, meaning }) => ({
        wordId: id,
        term,
        lang,
        meaning,
      })),
    };
  }

  async function handle(json: unknown): Promise<Answer> {
    const request = unpack(Request, json);
    switch (request?.kind) {
      case "begin": {
        await abandon();
        const { purpose, sessionId: id, wordId } = request;
        const translates = purpose === "interpret" || purpose === "call";
        const release = schedule.need(
          translates ? "watchTranslation" : "watchQuestion",
        );
        const talk = await beginTalk(deps, purpose, wordId).catch(
          (error: unknown) => {
            release();
            throw error;
          },
        );
        session = { id, talk, release, piece: -1, answer: {} };
        return {};
      }
      case "audio": {
        const own = sessionOf(request.sessionId);
        // A piece comes again when its reply was lost.
        if (request.piece > own.piece) {
          own.answer = {
            lines: await own.talk.feed(asInt16(base64Decode(request.samples))),
          };
          own.piece = request.piece;
        }
        return request.piece === own.piece ? own.answer : {};
      }
      case "end": {
        const { talk, release } = sessionOf(request.sessionId);
        session = null;
        return { lines: await talk.end().finally(release) };
      }
      case "grade":
        await words.review(request.wordId, request.knew ? "good" : "again");
        return dueCards();
      case "words":
        return dueCards();
      case undefined:
        throw new DiaryError("watch.mismatch");
    }
  }

  return {
    close,
    /** Never rejects: the watch shows the reply's `error`. */
    answer: (json: unknown) =>
      lock.runExclusive(async () => {
        clearTimeout(silence);
        schedule.renewTime();
        const answer = await handle(json).catch((error: unknown) => ({
          error: messageOf(error),
        }));
        if (session)
          silence = setTimeout(
            () => close().catch(logged("requests close")),
            SILENCE_MS,
          );
        return pack(Reply, answer);
      }),
  };
}
