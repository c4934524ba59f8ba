import { once } from "node:events";
import http, { type RequestListener, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

import send from "send";
import { WebSocketServer } from "ws";

import type { Device } from "@/native";
import { BRIDGE_PATH, FILES_PATH } from "@/native/bridge/protocol";
import { nodePath, type NodeFolders } from "@/native/files/node";
import { messageOf } from "@/utils";

import { createBridge } from "./bridge";
import { createGate } from "./gate";

const LOOPBACK = "127.0.0.1";

const PAGE_POLICY = [
  "default-src 'self' blob: data:",
  "script-src 'self' blob:",
  "style-src 'self' 'unsafe-inline'",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join("; ");

const SAFETY_HEADERS = new Map([
  ["Content-Security-Policy", PAGE_POLICY],
  ["Cross-Origin-Resource-Policy", "same-origin"],
  ["Referrer-Policy", "no-referrer"],
  ["X-Content-Type-Options", "nosniff"],
]);

function refuse(response: ServerResponse, reason: string) {
  response.writeHead(403, { "Content-Type": "text/plain; charset=utf-8" });
  response.end(`${reason}\n`);
}

/** Serves an exported web build. Every route is the same page. */
export const builtPages =
  (root: string): RequestListener =>
  (request, response) => {
    const [pathname] = request.url!.split("?");
    const file = path.extname(pathname) ? pathname : "/index.html";
    send(request, file, { root, dotfiles: "allow" }).pipe(response);
  };

interface ServerParts {
  device: Device;
  folders: NodeFolders;
  pages: RequestListener;
  /** A free one by default. */
  port?: number;
}

/** Starts the loopback process's server: the app's page, the diary's files and the bridge. */
export async function startServer({
  device,
  folders,
  pages,
  port = 0,
}: ServerParts) {
  const server = http.createServer().listen(port, LOOPBACK);
  await once(server, "listening");
  const gate = createGate(
    `${LOOPBACK}:${(server.address() as AddressInfo).port}`,
  );
  const bridge = createBridge(device);
  const sockets = new WebSocketServer({ noServer: true, maxPayload: 2 ** 30 });

  const diaryFile: RequestListener = (request, response) => {
    try {
      const relative = request.url!.split("?")[0].slice(FILES_PATH.length);
      const file = nodePath(folders, decodeURIComponent(relative));
      // An imported file is the user's data: it must not run as a page, or outlive Delete in a cache.
      response.setHeader(
        "Content-Security-Policy",
        "sandbox; default-src 'none'",
      );
      response.setHeader("Cache-Control", "no-store");
      const options = { root: path.dirname(file), index: false };
      send(request, encodeURIComponent(path.basename(file)), options).pipe(
        response,
      );
    } catch (error) {
      refuse(response, messageOf(error));
    }
  };

  server.on("request", (request, response) => {
    response.setHeaders(SAFETY_HEADERS);
    const refusal = gate.refusal(request);
    if (refusal) return refuse(response, refusal);
    const url = new URL(request.url!, gate.origin);
    if (request.url!.startsWith(FILES_PATH))
      return diaryFile(request, response);
    if (!url.searchParams.has("token")) return pages(request, response);
    // The token moves into a cookie, so that reloads keep it and the address bar does not show it.
    url.searchParams.delete("token");
    response.writeHead(303, {
      "Set-Cookie": gate.cookie,
      Location: gate.origin + url.pathname + url.search,
    });
    response.end();
  });

  server.on("upgrade", (request, socket, head) => {
    socket.on("error", () => socket.destroy());
    if (gate.refusal(request) || request.url!.split("?")[0] !== BRIDGE_PATH)
      socket.end("HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n");
    else sockets.handleUpgrade(request, socket, head, bridge.serve);
  });

  return {
    origin: gate.origin,
    launchUrl: gate.launchUrl,
    async close() {
      for (const socket of sockets.clients) socket.terminate();
      server.close().closeAllConnections();
      await bridge.settle();
    },
  };
}
