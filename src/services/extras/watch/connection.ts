import { logged } from "@/utils";

import { createDelivery } from "./delivery/delivery";
import { pack, PhoneSettings } from "./messages/messages";
import { createRequests } from "./talk/requests";
import type { TalkDeps } from "./talk/talks";

export function connectWatch(deps: TalkDeps) {
  const { device, settings, lifecycle, system } = deps;
  const delivery = createDelivery(deps);
  const requests = createRequests(deps);

  function publish() {
    const { uiLang, watchWorkout: workout } = settings.get();
    return device.watchLink.publish(pack(PhoneSettings, { uiLang, workout }));
  }

  const catchUp = () => Promise.all([publish(), delivery.receiveAll()]);
  // After a failure, as on a full disk, the watch still has its copy and the next event tries again.
  const changed = () => void catchUp().catch(logged("connection catchUp"));

  for (const name of ["uiLang", "watchWorkout"] as const)
    settings.follow(name, () => publish().catch(logged("connection publish")));
  lifecycle.onClose(() => Promise.all([requests.close(), delivery.settled()]));
  lifecycle.onClose(
    device.watchLink.listen({ answer: requests.answer, changed }),
  );
  lifecycle.onClose(
    system.listen((event) => event === "foreground" && changed()),
  );

  return { catchUp };
}
