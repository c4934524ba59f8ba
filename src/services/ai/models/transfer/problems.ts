import { DiaryError } from "@/localization";

export type DownloadProblem =
  "storage" | "refused" | "host" | "loginPage" | "cut" | "damaged" | "prepared";

export class DownloadError extends DiaryError {
  constructor(
    readonly problem: DownloadProblem,
    status?: number,
  ) {
    super(`models.problem.${problem}`, { status: status ?? 0 });
  }
}
