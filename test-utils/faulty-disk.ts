import type { Device } from "@/native";

const noSpace = () =>
  Object.assign(new Error("No space left on device"), { code: "ENOSPC" });

/** Real files and a real database, on a disk that a test can fill, in an app that it can kill between any two calls. */
export function createFaultyDisk() {
  const disk = {
    /** Bytes that can still be written. A write past it is torn, and removing files gives room back. */
    room: Infinity,
    /** What the system reports as free, which may be out of date. */
    reportedFree: 1e10,
    /** After this many more calls, none is answered or has any effect. */
    callsToLive: Infinity,
    death: Promise.withResolvers<void>(),

    wrap({ files, database }: Device): Partial<Device> {
      async function bytesIn(path: string): Promise<number> {
        const entries = await files.list(path).catch(() => null);
        if (!entries) return (await files.size(path)) ?? 0;
        let total = 0;
        for (const { name } of entries)
          total += await bytesIn(`${path}/${name}`);
        return total;
      }
      const metered =
        (store: typeof files.write) =>
        async (path: string, bytes: Uint8Array) => {
          const fitting = bytes.subarray(0, disk.room);
          disk.room -= fitting.length;
          await store(path, fitting);
          if (fitting.length < bytes.length) throw noSpace();
        };
      return {
        files: mortal({
          ...files,
          write: metered(files.write),
          append: metered(files.append),
          freeBytes: async () => disk.reportedFree,
          async remove(path: string) {
            const freed = await bytesIn(path);
            await files.remove(path);
            disk.room += freed;
          },
        }),
        database: mortal({
          ...database,
          write: (statements: Parameters<typeof database.write>[0]) =>
            disk.room ? database.write(statements) : Promise.reject(noSpace()),
        }),
      };
    },
    /** Kills the app now, and waits for the calls that had already begun. */
    async kill() {
      disk.callsToLive = 0;
      await Promise.allSettled(underWay);
    },
  };
  const underWay = new Set<Promise<unknown>>();

  function mortal<Ability extends object>(ability: Ability): Ability {
    const methods = Object.entries(ability).map(([name, method]) => [
      name,
      (...args: unknown[]) => {
        if (disk.callsToLive-- <= 0) {
          disk.death.resolve();
          return new Promise(() => {});
        }
        const call: Promise<unknown> = method(...args);
        underWay.add(call);
        return call.finally(() => underWay.delete(call));
      },
    ]);
    return Object.fromEntries(methods);
  }

  return disk;
}
