import {
  replyWith,
  reroutedTo,
  startLocalServer,
  stopLocalServers,
} from "@/test-utils/local-server";
import { openTestDiary } from "@/test-utils/test-diary";

afterAll(stopLocalServers);

const request = { path: "/file", timeoutMs: 60_000 };
const redirectTo = (location) => replyWith(302, "", { Location: location });

async function open(settings = {}) {
  const server = await startLocalServer(replyWith(200, "fine"));
  const diary = await openTestDiary({ device: reroutedTo(server.origin) });
  await diary.settings.update(settings);
  return {
    ...server,
    network: diary.network,
    hosts: () => server.requests.map(({ headers }) => headers["x-meant-for"]),
  };
}

test.each(["models", "weather", "openai", "anthropic", "gemini"])(
  "%s is refused while its switch is off",
  async (service) => {
    const { network, requests } = await open();
    await expect(network.ask(service, request)).rejects.toMatchObject({
      problem: "switchedOff",
    });
    expect(requests).toEqual([]);
  },
);

test("cloud AI opens only the chosen provider", async () => {
  const { network, hosts } = await open({
    cloudAI: true,
    cloudProvider: "anthropic",
  });
  await expect(network.ask("openai", request)).rejects.toMatchObject({
    problem: "switchedOff",
  });
  await network.ask("anthropic", request);
  expect(hosts()).toEqual(["api.anthropic.com"]);
});

test("the file host may redirect to itself and to its own CDN", async () => {
  const { network, next, hosts } = await open({ wantedModels: ["x"] });
  next.push(
    redirectTo("/api/resolve-cache/file"),
    redirectTo("https://cas-bridge.xethub.hf.co/abc"),
  );
  expect(await network.ask("models", request)).toEqual({
    status: 200,
    text: "fine",
  });
  expect(hosts()).toEqual([
    "huggingface.co",
    "huggingface.co",
    "cas-bridge.xethub.hf.co",
  ]);
});

// Every request here is rerouted to the test's own server, so none of these is ever contacted.
test.each([
  "https://hotel.example/login",
  "https://hf.co.example/",
  "http://cdn.hf.co/",
  "https://cdn.hf.co:8443/",
  "https://[",
])("a redirect to %s is not followed", async (location) => {
  const { network, next, hosts } = await open({ wantedModels: ["x"] });
  next.push(redirectTo(location));
  await expect(network.ask("models", request)).rejects.toMatchObject({
    problem: "redirected",
  });
  expect(hosts()).toEqual(["huggingface.co"]);
});

test("a request with a key follows no redirect, and a loop of redirects ends", async () => {
  const { network, next, requests } = await open({
    cloudAI: true,
    cloudProvider: "openai",
    wantedModels: ["x"],
  });
  next.push(...Array(20).fill(redirectTo("/again")));
  await expect(network.ask("openai", request)).rejects.toMatchObject({
    problem: "redirected",
  });
  expect(requests).toHaveLength(1);
  await expect(network.ask("models", request)).rejects.toMatchObject({
    problem: "redirected",
  });
  expect(requests).toHaveLength(7);
});

test("the time limit covers the body too, and the connection is let go", async () => {
  const { network, next } = await open({ weather: true });
  const closed = new Promise((resolve) =>
    next.push((_, response) => response.on("close", resolve).write("{")),
  );
  await expect(
    network.ask("weather", { ...request, timeoutMs: 2000 }),
  ).rejects.toMatchObject({ problem: "timeout" });
  await closed;
});
