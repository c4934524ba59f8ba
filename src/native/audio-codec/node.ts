import { execFile, spawn } from "node:child_process";
import fs from "node:fs/promises";
import path from "node:path";

import { SAMPLE_RATE } from "@/constants";
import { asInt16, bytesOf, samplesToMs } from "@/utils";
import { wavHeader } from "@/utils/wav";

import { nodePath, type NodeFolders } from "../files/node";

import { createDownmix } from "./downmix";
import {
  COMPRESSED_BITS_PER_SECOND,
  mediaFault,
  type AudioCodec,
} from "./types";

// No playlist, concat or script format is here: those make ffmpeg open other files.
const CONTAINERS =
  "aac,ac3,aiff,amr,ape,asf,au,avi,caf,eac3,flac,flv,matroska,mov,mp3,mpeg,mpegts,ogg,w64,wav,wv";
const asPcm = (track: number, channels: number) =>
  `-map 0:a:${track} -ac ${channels} -ar ${SAMPLE_RATE} -f s16le pipe:1`.split(
    " ",
  );
/** A call recorder writes no packets while nobody speaks. */
const HOLES_AS_SILENCE = ["-af", "aresample=async=1:first_pts=0"];
const QUIETLY = ["-nostdin", "-y", "-v", "error"];
const LOG_LENGTH = 4000;
const AS_AAC =
  `-c:a aac -aac_coder fast -b:a ${COMPRESSED_BITS_PER_SECOND} -movflags +faststart -f ipod`.split(
    " ",
  );
const CUT_SHORT = /moov atom not found|partial file|ended prematurely/i;

interface Probed {
  streams: {
    codec_type?: string;
    channels?: number;
    duration?: string;
    tags?: { DURATION?: string };
    disposition?: { attached_pic?: number };
  }[];
  format: { duration?: string; tags?: Record<string, string> };
}

function failure(tool: string, code: unknown, log: string): Error {
  if (code === "ENOENT")
    return new Error(`${tool} was not found. Install FFmpeg and try again.`);
  const detail = log.trim().split("\n").at(-1) || `${tool} was stopped`;
  if (typeof code !== "number" || /No space left/.test(log))
    return new Error(detail);
  return mediaFault(
    CUT_SHORT.test(log) ? "MEDIA_CUT" : "MEDIA_UNREADABLE",
    detail,
  );
}

const run = (tool: "ffmpeg" | "ffprobe", args: string[]) =>
  new Promise<{ output: Buffer; log: string }>((resolve, reject) => {
    execFile(
      tool,
      args,
      { encoding: "buffer", maxBuffer: 2 ** 28 },
      (error, output, log) =>
        error
          ? reject(failure(tool, error.code, String(log)))
          : resolve({ output, log: String(log) }),
    );
  });

const ffmpeg = (args: string[]) => run("ffmpeg", [...QUIETLY, ...args]);

/** Gives `take` whole frames as they are decoded. A failure of the decoder is returned, since what came before it counts. */
async function streamFrames(
  args: string[],
  frameBytes: number,
  take: (samples: Int16Array) => Promise<unknown>,
) {
  const child = spawn("ffmpeg", [...QUIETLY, ...args]);
  let log = "";
  child.stderr.on("data", (text) => (log = (log + text).slice(-LOG_LENGTH)));
  const ended = new Promise<unknown>((resolve) => {
    child.on("error", ({ code }: NodeJS.ErrnoException) => resolve(code));
    child.on("close", resolve);
  });
  try {
    let rest = Buffer.alloc(0);
    for await (const chunk of child.stdout) {
      const bytes = Buffer.concat([rest, chunk as Buffer]);
      const whole = bytes.length - (bytes.length % frameBytes);
      rest = bytes.subarray(whole);
      await take(asInt16(bytes.subarray(0, whole)));
    }
  } catch (error) {
    child.kill("SIGKILL");
    throw error;
  }
  const code = await ended;
  if (code !== 0 && typeof code !== "number")
    throw failure("ffmpeg", code, log);
  return code || CUT_SHORT.test(log) ? failure("ffmpeg", code, log) : null;
}

/** "00:01:02.5" */
const secondsOf = (time?: string) =>
  time?.split(":").reduce((seconds, part) => seconds * 60 + Number(part), 0);

export function createNodeAudioCodec(folders: NodeFolders): AudioCodec {
  const input = (file: string) => [
    ...["-protocol_whitelist", "file", "-format_whitelist", CONTAINERS],
    ...["-i", `file:${nodePath(folders, file)}`],
  ];

  async function preparedPath(file: string) {
    const target = nodePath(folders, file);
    await fs.mkdir(path.dirname(target), { recursive: true, mode: 0o700 });
    return target;
  }

  return {
    async probe(file) {
      const { output, log } = await run("ffprobe", [
        ..."-v warning -of json -show_format -show_streams".split(" "),
        ...input(file),
      ]);
      const { streams, format } = JSON.parse(String(output)) as Probed;
      const sounds = streams.filter(({ codec_type }) => codec_type === "audio");
      const seconds = Number(
        sounds[0]?.duration ??
          secondsOf(sounds[0]?.tags?.DURATION) ??
          format.duration,
      );
      const made = new Date(
        format.tags?.["com.apple.quicktime.creationdate"] ??
          format.tags?.creation_time ??
          NaN,
      );
      return {
        durationMs:
          Number.isNaN(seconds) || log.includes("Estimating duration")
            ? null
            : Math.round(seconds * 1000),
        channelsByTrack: sounds.map(({ channels = 1 }) => channels),
        hasVideo: streams.some(
          ({ codec_type, disposition }) =>
            codec_type === "video" && !disposition?.attached_pic,
        ),
        createdAt: made.getTime() > 0 ? made.toISOString() : null,
      };
    },
    async decode(file, wavPath, { channelsByTrack }) {
      const wav = await fs.open(await preparedPath(wavPath), "w");
      const decoded = { tracks: 0, firstTrackMs: 0, isCut: false };
      let sampleCount = 0;
      let firstFault: Error | null = null;
      try {
        await wav.writeFile(wavHeader(0));
        for (const [track, stated] of channelsByTrack.entries()) {
          const channels = stated > 1 ? 2 : 1;
          const downmix = createDownmix();
          const before = sampleCount;
          const fault = await streamFrames(
            [...input(file), ...HOLES_AS_SILENCE, ...asPcm(track, channels)],
            2 * channels,
            (samples) => {
              const mono = channels === 2 ? downmix(samples) : samples;
              sampleCount += mono.length;
              return wav.writeFile(bytesOf(mono));
            },
          );
          firstFault ??= fault;
          if (sampleCount === before) continue;
          if (!decoded.tracks++)
            decoded.firstTrackMs = samplesToMs(sampleCount);
          decoded.isCut ||= fault !== null;
        }
        if (!sampleCount && firstFault) throw firstFault;
        await wav.write(wavHeader(sampleCount), { position: 0 });
      } finally {
        await wav.close();
      }
      return decoded;
    },
    async decodeRange(file, startMs, lengthMs) {
      const { output } = await ffmpeg([
        // Seeking to zero would skip the frame that the first one builds on.
        ...(startMs ? ["-ss", `${startMs}ms`] : []),
        ...input(file),
        ...["-t", `${lengthMs}ms`, ...asPcm(0, 1)],
      ]);
      return asInt16(output);
    },
    async encode(wavPath, m4aPath) {
      const target = await preparedPath(m4aPath);
      const { log } = await ffmpeg([
        ...input(wavPath),
        ...AS_AAC,
        ...["-map_metadata", "-1", "-bitexact", `file:${target}`],
      ]);
      // Some versions end with status 0 after a failed write.
      if (/No space left/.test(log)) throw failure("ffmpeg", 1, log);
      // It is about to be the only copy.
      const file = await fs.open(target, "r+");
      await file.sync().finally(() => file.close());
    },
  };
}
