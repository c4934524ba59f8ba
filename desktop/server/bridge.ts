import { setTimeout as delay } from "node:timers/promises";

import type { WebSocket } from "ws";

import type { Device } from "@/native";
import { decodeFrame, encodeFrame } from "@/native/bridge/frames";
import {
  BRIDGED,
  OPEN_ELSEWHERE,
  type BridgedName,
  type Call,
  type Reply,
} from "@/native/bridge/protocol";
import { messageOf } from "@/utils";

type Methods = Record<string, (...args: unknown[]) => unknown>;

// On a reload, the new page can connect just before the old one's socket ends.
const RELOAD_GRACE_MS = 1500;
const UNREADABLE_FRAME = 1007;

/** Lends the device's abilities to one page at a time. */
export function createBridge(device: Device) {
  const methods = Object.fromEntries(
    BRIDGED.map((ability) => [ability, Object.keys(device[ability])]),
  ) as Record<BridgedName, string[]>;
  const underWay = new Set<Promise<void>>();
  const exchanges = new Set<string>();
  let holder: { socket: WebSocket; gone: Promise<unknown> } | null = null;

  async function answer(call: Call, send: (reply: Reply) => void) {
    const { id, ability, method } = call;
    try {
      if (!BRIDGED.includes(ability) || !methods[ability].includes(method))
        throw new Error(`The bridge has no method ${ability}.${method}`);
      const args = Array.from(call.args, (arg, position) =>
        call.callbacks.includes(position)
          ? (...args: unknown[]) =>
              send({ kind: "callback", id, position, args })
          : arg,
      );
      if (ability === "http" && method === "open")
        exchanges.add(String(args[0]));
      if (ability === "http" && method === "close")
        exchanges.delete(String(args[0]));
      const value = await (device[ability] as unknown as Methods)[method](
        ...args,
      );
      send({ kind: "result", id, value });
    } catch (error) {
      const code = (error as { code?: unknown } | null)?.code;
      send({ kind: "error", id, message: messageOf(error), code });
    }
  }

  /** Ends what a page that has gone left behind. Only that page would have timed its requests out. */
  function settle() {
    const closing = [...exchanges].map((id) => device.http.close(id));
    exchanges.clear();
    return Promise.allSettled([...closing, ...underWay]);
  }

  return {
    settle,
    async serve(socket: WebSocket) {
      const send = (reply: Reply) => socket.send(encodeFrame(reply));
      const gone = new Promise((resolve) => socket.once("close", resolve));
      socket.on("error", () => socket.terminate());
      if (holder)
        await Promise.race([
          holder.gone,
          delay(RELOAD_GRACE_MS, null, { ref: false }),
        ]);
      if (holder && holder.socket.readyState === socket.OPEN)
        return socket.close(OPEN_ELSEWHERE);
      holder = { socket, gone };
      // The last page's writes must land before this one's recovery looks at the files.
      await settle();

      socket.on("message", (frame: Buffer) => {
        const work = (async () => answer(decodeFrame(frame), send))()
          .catch(() => socket.close(UNREADABLE_FRAME))
          .finally(() => underWay.delete(work));
        underWay.add(work);
      });
      const { memoryBytes, engineThreads } = device.system;
      send({
        kind: "hello",
        methods,
        computer: { memoryBytes, engineThreads },
      });
    },
  };
}
