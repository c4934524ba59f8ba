import type { Core } from "@/services/pipeline";
import type { Network } from "@/services/network";

import { createCloud } from "./cloud/cloud";
import { createLookups, type LookupProvider } from "./lookups";
import { createSync, type SyncProvider } from "./sync";
import { createWeather } from "./weather";

export interface OnlineOptions {
  lookupProvider?: LookupProvider;
  syncProvider?: SyncProvider;
}

/** The optional extras. Each is off until its switch is on. */
export function createOnline(
  deps: Core & { network: Network; options: OnlineOptions },
) {
  const { removeRemoteCopy, ...sync } = createSync(
    deps,
    deps.options.syncProvider,
  );
  return {
    weatherFor: createWeather(deps),
    cloud: createCloud(deps),
    lookUp: createLookups(deps, deps.options.lookupProvider),
    sync,
    removeRemoteCopy,
  };
}
