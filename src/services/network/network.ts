import { DiaryError } from "@/localization";
import { CONNECTION_FAILED, type HttpHead, type HttpRequest } from "@/native";
import type { Store } from "@/services/database";
import { logged } from "@/utils";

import { HOSTS, mayRedirect, type RemoteService } from "./hosts";

const MOST_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];

export interface NetworkOptions {
  /** Origins to use in place of the real hosts, for tests. */
  origins?: Partial<Record<RemoteService, string>>;
}

export type NetworkProblem =
  "switchedOff" | "offline" | "needsWifi" | "timeout" | "broken" | "redirected";

export class NetworkError extends DiaryError {
  constructor(readonly problem: NetworkProblem) {
    super(`online.network.${problem}`);
  }
}

export interface RemoteRequest extends Omit<HttpRequest, "url"> {
  /** From the first slash on. */
  path: string;
  /** The limit for the whole of `ask`, and for each wait in `stream`. */
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface RemoteStream extends HttpHead {
  /** Appends the next part of the body to a file. Returns its length, which is 0 at the end. */
  saveMore(path: string): Promise<number>;
}

function broken(error: { code?: string }): never {
  throw error.code === CONNECTION_FAILED ? new NetworkError("broken") : error;
}

export type Network = ReturnType<typeof createNetwork>;

/** The app's only way out. Callers name a service, never a host, and its switch is checked before each request. */
export function createNetwork({
  device: { http },
  settings,
  system,
  options,
}: Store & { options: NetworkOptions }) {
  async function checkAllowed(service: RemoteService) {
    const connection = await http.connection();
    if (!HOSTS[service].isSwitchedOn(settings.get()))
      throw new NetworkError("switchedOff");
    if (service === "models" && connection !== "wifi")
      throw new NetworkError("needsWifi");
    if (connection === "offline") throw new NetworkError("offline");
  }

  /** Gives up on `work` when time runs out or the caller aborts. */
  function limited<Result>(
    work: Promise<Result>,
    { timeoutMs, signal }: RemoteRequest,
  ) {
    return new Promise<Result>((resolve, reject) => {
      const abort = () => reject(new NetworkError("switchedOff"));
      const timer = setTimeout(
        () => reject(new NetworkError("timeout")),
        timeoutMs,
      );
      signal?.addEventListener("abort", abort);
      if (signal?.aborted) abort();
      work.then(resolve, reject).finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener("abort", abort);
      });
    });
  }

  async function open(
    id: string,
    service: RemoteService,
    { path, method, headers, body }: RemoteRequest,
    isWanted: () => boolean,
  ) {
    const origin = options.origins?.[service] ?? HOSTS[service].origin;
    let url = new URL(origin + path);
    if (url.origin !== origin) throw new NetworkError("redirected");
    for (let hop = 0; hop <= MOST_REDIRECTS; hop++) {
      await checkAllowed(service);
      if (!isWanted()) throw new NetworkError("switchedOff");
      const head = await http
        .open(id, { url: url.href, method, headers, body })
        .catch(broken);
      if (!REDIRECTS.includes(head.status)) return head;
      await http.close(id);
      try {
        url = new URL(head.headers.location ?? "", url);
      } catch {
        break;
      }
      if (!mayRedirect(service, origin, url)) break;
    }
    throw new NetworkError("redirected");
  }

  /** Closes the exchange however `read` ends. */
  async function exchange<Result>(
    service: RemoteService,
    request: RemoteRequest,
    read: (id: string, opening: Promise<HttpHead>) => Promise<Result>,
  ) {
    const id = system.newId();
    let wanted = true;
    try {
      return await read(
        id,
        open(id, service, request, () => wanted),
      );
    } finally {
      wanted = false;
      await http.close(id);
    }
  }

  return {
    connection: () => http.connection(),
    ask: (service: RemoteService, request: RemoteRequest) =>
      exchange(service, request, (id, opening) =>
        limited(
          opening.then(async ({ status }) => ({
            status,
            text: await http.text(id).catch(broken),
          })),
          request,
        ),
      ),
    /** For bodies that are too large to hold. The switch and the connection are checked again before each part. */
    async stream(
      service: RemoteService,
      request: RemoteRequest,
      read: (stream: RemoteStream) => Promise<void>,
    ) {
      let saving: Promise<number> | undefined;
      try {
        await exchange(service, request, async (id, opening) =>
          read({
            ...(await limited(opening, request)),
            async saveMore(path) {
              await checkAllowed(service);
              saving = http.saveMore(id, path);
              return limited(saving.catch(broken), request);
            },
          }),
        );
      } finally {
        // No write may land after the caller has moved on.
        await saving?.catch(logged("network"));
      }
    },
  };
}
