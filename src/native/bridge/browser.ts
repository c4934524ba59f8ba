import { DiaryError } from "@/localization";

import { decodeFrame, encodeFrame } from "./frames";
import {
  BRIDGE_PATH,
  BRIDGED,
  OPEN_ELSEWHERE,
  type BridgedDevice,
  type BridgedName,
  type Call,
  type ComputerFacts,
  type Reply,
} from "./protocol";

interface OpenCall {
  args: unknown[];
  resolve(value: unknown): void;
  reject(error: Error): void;
}

/** Connects the page to the loopback process. The launch token travels as a cookie. */
export function connectBridge(
  socket = new WebSocket(`ws://${location.host}${BRIDGE_PATH}`),
): Promise<{ abilities: BridgedDevice; computer: ComputerFacts }> {
  const calls = new Map<number, OpenCall>();
  let lastId = 0;
  let closedBy: Error | null = null;
  socket.binaryType = "arraybuffer";

  const remote =
    (ability: BridgedName, method: string) =>
    (...args: unknown[]) =>
      new Promise((resolve, reject) => {
        if (closedBy) throw closedBy;
        const isCallback = (arg: unknown) => typeof arg === "function";
        const call: Call = {
          id: ++lastId,
          ability,
          method,
          args: args.map((arg) => (isCallback(arg) ? null : arg)),
          callbacks: args.flatMap((arg, at) => (isCallback(arg) ? at : [])),
        };
        socket.send(encodeFrame(call));
        calls.set(call.id, { args, resolve, reject });
      });

  const borrow = (methods: Record<BridgedName, string[]>) =>
    Object.fromEntries(
      BRIDGED.map((ability) => [
        ability,
        Object.fromEntries(
          methods[ability].map((method) => [method, remote(ability, method)]),
        ),
      ]),
    ) as unknown as BridgedDevice;

  return new Promise((resolve, reject) => {
    socket.onclose = ({ code }) => {
      closedBy = new DiaryError(
        code === OPEN_ELSEWHERE
          ? "watch.computer.otherTab"
          : "watch.computer.stopped",
      );
      for (const call of [...calls.values(), { reject }]) call.reject(closedBy);
    };
    socket.onmessage = ({ data }) => {
      const reply = decodeFrame<Reply>(new Uint8Array(data));
      if (reply.kind === "hello")
        return resolve({
          abilities: borrow(reply.methods),
          computer: reply.computer,
        });
      const call = calls.get(reply.id);
      if (!call) return;
      if (reply.kind === "callback")
        return (call.args[reply.position] as (...args: unknown[]) => void)(
          ...reply.args,
        );
      calls.delete(reply.id);
      if (reply.kind === "result") call.resolve(reply.value);
      else
        call.reject(
          Object.assign(new Error(reply.message), { code: reply.code }),
        );
    };
  });
}
