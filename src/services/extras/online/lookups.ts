import type { Problem } from "@/localization";
import type { Core, LookupResult } from "@/services/pipeline";
import { logFailure } from "@/utils";

export interface LookupProvider {
  lookUp(query: string): Promise<LookupResult[]>;
}

/** The only provider in this release. It asks nobody. */
const LOCAL_LOOKUPS: LookupProvider = { lookUp: async () => [] };

export function createLookups({ settings }: Core, provider = LOCAL_LOOKUPS) {
  /** Finds nothing while the switch is off. A failure gives a note for the user, and never rejects. */
  return async function lookUp(
    query: string,
  ): Promise<{ results: LookupResult[]; note: Problem | null }> {
    try {
      return {
        results: settings.get().webLookups ? await provider.lookUp(query) : [],
        note: null,
      };
    } catch (error) {
      logFailure("lookup", error);
      return { results: [], note: { code: "online.lookups.skipped" } };
    }
  };
}
