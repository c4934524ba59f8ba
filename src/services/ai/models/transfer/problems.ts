import { i18n } from "@/localization";

export type DownloadProblem =
  "storage" | "refused" | "host" | "loginPage" | "cut" | "damaged" | "prepared";

export class DownloadError extends Error {
  constructor(
    readonly problem: DownloadProblem,
    status?: number,
  ) {
    super(i18n.t(`models.problem.${problem}`, { status: status ?? 0 }));
  }
}
