import { createNodeDevice } from "@/native/node-device";
import { openCore } from "@/services/pipeline";
import { createModelLibrary } from "@/services/ai/models";
import { createNetwork } from "@/services/network";

import { MADE_UP_CATALOGUE } from "./model-host";

/** Run as a process of its own: downloads a model, and is killed in its nth file operation, halfway if that is a write. */
async function downloadAndDie([home, models, origin, id, nth]: string[]) {
  const device = createNodeDevice({ home, models });
  let count = 0;
  function mortal<Args extends unknown[], Result>(
    name: string,
    call: (...args: Args) => Promise<Result>,
  ) {
    return async (...args: Args) => {
      if (++count < Number(nth)) return call(...args);
      const [first, bytes] = args;
      if (bytes instanceof Uint8Array)
        await call(...([first, bytes.subarray(0, bytes.length / 2)] as Args));
      process.stdout.write(name);
      process.kill(process.pid, "SIGKILL");
      return new Promise<never>(() => {});
    };
  }
  const { files, http } = device;
  device.http = { ...http, saveMore: mortal("saveMore", http.saveMore) };
  device.files = {
    ...files,
    append: mortal("append", files.append),
    write: mortal("write", files.write),
    move: mortal("move", files.move),
    remove: mortal("remove", files.remove),
    sha256: mortal("sha256", files.sha256),
  };
  const deps = {
    ...(await openCore(device)),
    options: { catalogue: MADE_UP_CATALOGUE, origins: { models: origin } },
  };
  await createModelLibrary({ ...deps, network: createNetwork(deps) }).download([
    id,
  ]);
  process.exit(0);
}

void downloadAndDie(process.argv.slice(2));
