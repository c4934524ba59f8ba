import type { Files } from "@/native";
import type { Network, RemoteStream } from "@/services/network";

import type { HostedFile } from "../catalogue/catalogue-model";

import { DownloadError } from "./problems";

const SILENCE_LIMIT_MS = 30_000;
/** expo/fetch buffers whatever arrives faster than it is saved, so on a phone this bounds the memory. A computer
 * needs no bound, and some proxies take longer over each range the further into the file it lies. */
const RANGE_BYTES = 64 * 2 ** 20;
/** The host says 401 of a repository that is gone or private. */
const REFUSALS = [401, 403, 404, 410, 451];

/** Which part of the file the reply's body is. Throws if it is not the file at all. */
function bodyRange({ status, headers }: RemoteStream, { bytes }: HostedFile) {
  if (REFUSALS.includes(status)) throw new DownloadError("refused", status);
  if (status === 511) throw new DownloadError("loginPage");
  if (status !== 200 && status !== 206) throw new DownloadError("host", status);
  if (headers["content-type"]?.includes("text/html"))
    throw new DownloadError("loginPage");
  const range = /^bytes (\d+)-(\d+)\/(\d+)$/.exec(
    headers["content-range"] ?? "",
  );
  const length =
    range?.[3] ??
    (headers["content-encoding"] ? undefined : headers["content-length"]);
  if (length && Number(length) !== bytes) throw new DownloadError("damaged");
  const offset = Number(range?.[1] ?? 0);
  const end = range ? Number(range[2]) + 1 : bytes;
  if (end <= offset || end > bytes) throw new DownloadError("damaged");
  return { offset, end };
}

/** Brings the file at `path` to its full length, going on from what is there. The caller checks its hash. */
export async function fetchFile(
  {
    files,
    network,
    inRanges,
  }: { files: Files; network: Network; inRanges: boolean },
  file: HostedFile,
  path: string,
  signal: AbortSignal,
  onBytes: (bytes: number) => void,
) {
  let have = (await files.size(path)) ?? 0;

  async function startOver() {
    await files.remove(path);
    have = 0;
  }

  async function receive(stream: RemoteStream) {
    if (stream.status === 416 && have) return startOver();
    const { offset, end } = bodyRange(stream, file);
    if (offset !== have) {
      if (!have) throw new DownloadError("damaged");
      await startOver();
      if (offset) return;
    }
    while (have < end) {
      const more = await stream.saveMore(path);
      if (!more) throw new DownloadError("cut");
      onBytes((have += more));
    }
  }

  while (have < file.bytes) {
    const last =
      inRanges && have + RANGE_BYTES < file.bytes ? have + RANGE_BYTES - 1 : "";
    const headers = {
      "Accept-Encoding": "identity",
      ...((have > 0 || last !== "") && { Range: `bytes=${have}-${last}` }),
    };
    onBytes(have);
    await network.stream(
      "models",
      { path: file.address, headers, signal, timeoutMs: SILENCE_LIMIT_MS },
      receive,
    );
  }
}
