import { i18n } from "@/localization";
import type { Diary } from "@/services";
import { CLOUD_PROVIDERS } from "@/services/extras/online";
import { askToConfirm } from "@/stores";

/** Asks for this session's confirmation where cloud AI is set up but lacks it. Resolves to whether the cloud may be used. */
export async function confirmCloud({ online, settings }: Diary) {
  const state = await online.cloud.state();
  if (state !== "needsConfirmation") return state === "ready";
  const provider = CLOUD_PROVIDERS[settings.get().cloudProvider!].title;
  const agreed = await askToConfirm({
    title: i18n.t("online.cloud.confirmTitle", { provider }),
    message: i18n.t("online.cloud.confirmBody", { provider }),
    action: i18n.t("online.cloud.confirm"),
  });
  if (agreed) online.cloud.confirm();
  return agreed;
}
