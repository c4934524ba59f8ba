import { execFile } from "node:child_process";
import fs from "node:fs/promises";
import path from "node:path";

import { SAMPLE_RATE } from "@/constants";
import { asInt16 } from "@/utils";

import { nodePath, type NodeFolders } from "../files/node";

import {
  COMPRESSED_BITS_PER_SECOND,
  mediaFault,
  type AudioCodec,
} from "./types";

// No playlist, concat or script format is here: those make ffmpeg open other files.
const CONTAINERS =
  "aac,ac3,aiff,amr,ape,asf,au,avi,caf,eac3,flac,flv,matroska,mov,mp3,mpeg,mpegts,ogg,w64,wav,wv";
const AS_PCM = `-map 0:a:0 -ac 1 -ar ${SAMPLE_RATE} -c:a pcm_s16le`.split(" ");
const AS_AAC =
  `-c:a aac -aac_coder fast -b:a ${COMPRESSED_BITS_PER_SECOND} -movflags +faststart -f ipod`.split(
    " ",
  );
const CUT_SHORT = /moov atom not found|partial file|ended prematurely/i;

interface Probed {
  streams: {
    codec_type?: string;
    duration?: string;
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

const ffmpeg = (args: string[]) =>
  run("ffmpeg", ["-nostdin", "-y", "-v", "error", ...args]);

export function createNodeAudioCodec(folders: NodeFolders): AudioCodec {
  const input = (file: string) => [
    ...["-protocol_whitelist", "file", "-format_whitelist", CONTAINERS],
    ...["-i", `file:${nodePath(folders, file)}`],
  ];

  async function convert(from: string, options: string[], to: string) {
    const target = nodePath(folders, to);
    await fs.mkdir(path.dirname(target), { recursive: true, mode: 0o700 });
    const { log } = await ffmpeg([
      ...input(from),
      ...options,
      ...["-map_metadata", "-1", "-bitexact", `file:${target}`],
    ]);
    // Some versions end with status 0 after a failed write.
    if (/No space left/.test(log)) throw failure("ffmpeg", 1, log);
  }

  return {
    async probe(file) {
      const { output, log } = await run("ffprobe", [
        ..."-v warning -of json -show_format -show_streams".split(" "),
        ...input(file),
      ]);
      const { streams, format } = JSON.parse(String(output)) as Probed;
      const sound = streams.find(({ codec_type }) => codec_type === "audio");
      const seconds = Number(sound?.duration ?? format.duration);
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
        hasSound: sound !== undefined,
        hasVideo: streams.some(
          ({ codec_type, disposition }) =>
            codec_type === "video" && !disposition?.attached_pic,
        ),
        createdAt: made.getTime() > 0 ? made.toISOString() : null,
      };
    },
    decode: (file, wavPath) => convert(file, [...AS_PCM, "-f", "wav"], wavPath),
    async decodeRange(file, startMs, lengthMs) {
      const { output } = await ffmpeg([
        // Seeking to zero would skip the frame that the first one builds on.
        ...(startMs ? ["-ss", `${startMs}ms`] : []),
        ...input(file),
        ...["-t", `${lengthMs}ms`, ...AS_PCM, "-f", "s16le", "pipe:1"],
      ]);
      return asInt16(output);
    },
    async encode(wavPath, m4aPath) {
      await convert(wavPath, AS_AAC, m4aPath);
      // It is about to be the only copy.
      const file = await fs.open(nodePath(folders, m4aPath), "r+");
      await file.sync().finally(() => file.close());
    },
  };
}
