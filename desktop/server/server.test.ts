import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import path from "node:path";

import { WebSocket } from "ws";

import { connectBridge } from "@/native/bridge/browser";
import { createNodeDevice } from "@/native/node-device";
import { temporaryFolder } from "@/test-utils/test-diary";

import { builtPages, startServer } from "./server";

let server, device, folders, cookie, outside;

beforeEach(async () => {
  outside = temporaryFolder();
  folders = {
    home: path.join(outside, ".home"),
    models: path.join(outside, "models"),
  };
  const build = path.join(outside, "build");
  fs.mkdirSync(build);
  fs.writeFileSync(path.join(build, "index.html"), "the app");
  fs.writeFileSync(path.join(outside, "private.txt"), "private");
  device = createNodeDevice(folders);
  device.embedder = {
    async count(upTo, onCount) {
      for (let n = 1; n <= upTo; n++) onCount(n, Float32Array.of(n / 2));
      return "counted";
    },
  };
  server = await startServer({ device, folders, pages: builtPages(build) });
  const launch = await get(server.launchUrl.slice(server.origin.length));
  [cookie] = launch.headers["set-cookie"][0].split(";");
});

afterEach(async () => {
  await server.close();
  await device.database.close();
});

async function get(route, headers = {}) {
  const [response] = await once(
    http.get(server.origin, { path: route, headers }),
    "response",
  );
  const body = Buffer.concat(await response.toArray()).toString();
  return { status: response.statusCode, headers: response.headers, body };
}

const socketWith = (headers) =>
  new WebSocket(`${server.origin}/bridge`, { headers });
const connect = (socket = socketWith({ cookie })) => connectBridge(socket);

test("listens on 127.0.0.1, and swaps the token for a cookie that scripts cannot read", async () => {
  expect(new URL(server.origin).hostname).toBe("127.0.0.1");
  const { headers } = await get(
    `/record/1?play=1&${server.launchUrl.split("?")[1]}`,
  );
  expect(headers.location).toBe(`${server.origin}/record/1?play=1`);
  expect(headers["set-cookie"][0]).toMatch(/HttpOnly; SameSite=Strict/);
  const page = await get("/record/1", { cookie });
  expect(page.body).toBe("the app");
  expect(page.headers["content-security-policy"]).toContain(
    "default-src 'self' blob: data:;",
  );
});

test.each([
  ["no token", () => ({})],
  ["a wrong token", () => ({ cookie: cookie.replace(/=..../, "=0000") })],
  ["another origin", () => ({ cookie, origin: "http://example.test" })],
  ["a sandboxed origin", () => ({ cookie, origin: "null" })],
  ["another host name", () => ({ cookie, host: "example.test" })],
  ["a page on another port", () => ({ cookie, "sec-fetch-site": "same-site" })],
])("a request with %s is refused", async (_name, headers) => {
  await device.files.write("records/a/audio.wav", Uint8Array.of(1));
  for (const route of ["/", "/files/records/a/audio.wav"])
    expect((await get(route, headers())).status).toBe(403);
  const [error] = await once(socketWith(headers()), "error");
  expect(error.message).toContain("403");
});

test("serves part of a diary file, which cannot run as a page or stay in a cache", async () => {
  await device.files.write("records/a/50% 音.html", Buffer.from("0123456789"));
  const { status, body, headers } = await get(
    `/files/records/a/${encodeURIComponent("50% 音.html")}`,
    {
      cookie,
      range: "bytes=2-4",
    },
  );
  expect([status, body]).toEqual([206, "234"]);
  expect(headers).toMatchObject({
    "cache-control": "no-store",
    "content-security-policy": expect.stringContaining("sandbox"),
  });
});

test.each([
  "/files/../private.txt",
  "/files/..%2Fprivate.txt",
  "/files/models/%2e%2e%2fprivate.txt",
  "/../private.txt",
  "/files/%ff",
])("%s is refused", async (route) =>
  expect((await get(route, { cookie })).status).toBe(403),
);

test("the bridge carries bytes, omitted arguments, callbacks and error codes", async () => {
  const { abilities, computer } = await connect();
  expect(computer.memoryBytes).toBe(device.system.memoryBytes);
  await abilities.files.write("a", Uint8Array.of(1, 2, 3));
  expect([...(await abilities.files.read("a", undefined, 2))]).toEqual([1, 2]);
  await expect(abilities.files.read("b")).rejects.toMatchObject({
    code: "ENOENT",
  });
  const counts = [];
  expect(
    await abilities.embedder.count(2, (n, [half]) => counts.push([n, half])),
  ).toBe("counted");
  expect(counts).toEqual([
    [1, 0.5],
    [2, 1],
  ]);
});

test("neither a path nor SQL reaches outside the app's folders", async () => {
  const { files, database } = (await connect()).abilities;
  const target = path.join(outside, "copy.sqlite");
  await expect(files.read("../private.txt")).rejects.toThrow("outside");
  await expect(files.write(target, Uint8Array.of(1))).rejects.toThrow(
    "outside",
  );
  await expect(database.script(`ATTACH '${target}' AS other`)).rejects.toThrow(
    /authoriz/,
  );
  await expect(database.query("ATTACH ? AS other", [target])).rejects.toThrow(
    /authoriz/,
  );
  await expect(database.script(`VACUUM INTO '${target}'`)).rejects.toThrow(
    /authoriz/,
  );
  await database.script("VACUUM");
  expect(fs.existsSync(target)).toBe(false);
});

test("one page at a time has the diary, and an unreadable frame ends only that page", async () => {
  const first = socketWith({ cookie });
  const { files } = (await connect(first)).abilities;
  await expect(connect()).rejects.toThrow("another tab");
  expect(await files.size("a")).toBeNull();
  first.send("not a frame");
  await once(first, "close");
  await expect(files.size("a")).rejects.toThrow("has stopped");
  expect(await (await connect()).abilities.files.size("a")).toBeNull();
});

test("a request that a closed page left hanging does not hold up the next page", async () => {
  const silent = http.createServer().listen(0, "127.0.0.1");
  await once(silent, "listening");
  const first = socketWith({ cookie });
  const { abilities } = await connect(first);
  const opening = abilities.http.open("a", {
    url: `http://127.0.0.1:${silent.address().port}/`,
  });
  const [request] = await once(silent, "request");
  const dropped = once(request.socket, "close");
  first.close();
  await expect(opening).rejects.toThrow("has stopped");
  await connect();
  await dropped;
  silent.close().closeAllConnections();
});
