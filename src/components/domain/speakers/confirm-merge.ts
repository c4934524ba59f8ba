import { i18n } from "@/localization";
import { askToConfirm } from "@/stores";

export const confirmMerge = (name: string, into: string) =>
  askToConfirm({
    title: i18n.t("people.mergeTitle", { name, into }),
    message: i18n.t("people.mergeBody", { into }),
    action: i18n.t("people.merge"),
  });
