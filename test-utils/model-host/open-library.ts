import type { Connection, Device } from "@/native";
import type { NodeFolders } from "@/native/files/node";

import { reroutedTo } from "../local-server";
import { openTestDiary } from "../test-diary";

import { MADE_UP_CATALOGUE, startModelHost } from "./model-host";

/** A diary with the made-up catalogue, and a local server in place of the file host. */
export async function openLibrary(
  given: Partial<NodeFolders> & {
    catalogue?: typeof MADE_UP_CATALOGUE;
    device?: (real: Device) => Partial<Device>;
  } = {},
) {
  const host = await startModelHost();
  const link: { connection: Connection } = { connection: "wifi" };
  const diary = await openTestDiary({
    ...given,
    device: (real) => ({
      ...reroutedTo(host.origin, link)(real),
      ...given.device?.(real),
    }),
    options: { catalogue: given.catalogue ?? MADE_UP_CATALOGUE },
  });
  const statusOf = async (id: string) =>
    (await diary.models.status()).models.find((model) => model.id === id)!;
  return { diary, models: diary.models, host, link, statusOf };
}
