import os from "node:os";

import type { Diagnostics } from "./types";

export const createNodeDiagnostics = (): Diagnostics => ({
  describe: async () =>
    `${os.cpus()[0]?.model ?? os.arch()}, ${os.type()} ${os.release()}, Node ${process.versions.node}`,
  usedMemoryBytes: async () => process.memoryUsage.rss(),
});
