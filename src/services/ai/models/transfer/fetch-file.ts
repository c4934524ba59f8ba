import type { Files } from "@/native";
import type { Network, RemoteStream } from "@/services/network";

import type { HostedFile } from "../catalogue/catalogue-model";

import { DownloadError } from "./problems";

const SILENCE_LIMIT_MS = 30_000;
/** The host says 401 of a repository that is gone or private. */
const REFUSALS = [401, 403, 404, 410, 451];

/** Where in the file the reply's body starts. Throws if it is not the file at all. */
function bodyOffset({ status, headers }: RemoteStream, { bytes }: HostedFile) {
  if (REFUSALS.includes(status)) throw new DownloadError("refused", status);
  if (status === 511) throw new DownloadError("loginPage");
  if (status !== 200 && status !== 206) throw new DownloadError("host", status);
  if (headers["content-type"]?.includes("text/html"))
    throw new DownloadError("loginPage");
  const range = /^bytes (\d+)-\d+\/(\d+)$/.exec(headers["content-range"] ?? "");
  const length =
    range?.[2] ??
    (headers["content-encoding"] ? undefined : headers["content-length"]);
  if (length && Number(length) !== bytes) throw new DownloadError("damaged");
  return Number(range?.[1] ?? 0);
}

/** Brings the file at `path` to its full length, going on from what is there. The caller checks its hash. */
export async function fetchFile(
  { files, network }: { files: Files; network: Network },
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
    const offset = bodyOffset(stream, file);
    if (offset !== have) {
      if (!have) throw new DownloadError("damaged");
      await startOver();
      if (offset) return;
    }
    while (have < file.bytes) {
      const more = await stream.saveMore(path);
      if (!more) throw new DownloadError("cut");
      onBytes((have += more));
    }
  }

  while (have < file.bytes) {
    const headers = {
      "Accept-Encoding": "identity",
      ...(have > 0 && { Range: `bytes=${have}-` }),
    };
    onBytes(have);
    await network.stream(
      "models",
      { path: file.address, headers, signal, timeoutMs: SILENCE_LIMIT_MS },
      receive,
    );
  }
}
