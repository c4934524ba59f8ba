import { once } from "node:events";
import http, { type IncomingHttpHeaders, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

import type { Connection, Device } from "@/native";

export interface SeenRequest {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export type Reply = (request: SeenRequest, response: ServerResponse) => unknown;

const servers: http.Server[] = [];

/** A real HTTP server on the loopback address. `next` holds replies to use once each, before the usual one. */
export async function startLocalServer(usual: Reply) {
  const requests: SeenRequest[] = [];
  const next: Reply[] = [];
  const server = http.createServer(async (incoming, response) => {
    const { method = "", url = "", headers } = incoming;
    const request = { method, url, headers, body: await text(incoming) };
    requests.push(request);
    (next.shift() ?? usual)(request, response);
  });
  servers.push(server);
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    next,
  };
}

export function stopLocalServers() {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
}

export const replyWith =
  (status: number, body: string | object = "", headers = {}): Reply =>
  (_, response) =>
    response
      .writeHead(status, headers)
      .end(typeof body === "string" ? body : JSON.stringify(body));

/** A device on which every request goes to `origin` instead of its host, over a connection that the test can change. */
export const reroutedTo =
  (origin: string, link: { connection: Connection } = { connection: "wifi" }) =>
  ({ http: real }: Device): Partial<Device> => ({
    http: {
      ...real,
      connection: async () => link.connection,
      open(id, request) {
        const { host, pathname, search } = new URL(request.url);
        const headers = { ...request.headers, "x-meant-for": host };
        return real.open(id, {
          ...request,
          headers,
          url: origin + pathname + search,
        });
      },
    },
  });
