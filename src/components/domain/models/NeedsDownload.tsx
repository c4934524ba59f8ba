import type { ReactNode } from "react";

import { Card, Text } from "@/components/ui";
import { useModelLibrary } from "@/hooks/useModelLibrary";
import type { ModelFamily, ModelJob } from "@/models";

import { DownloadControls } from "./DownloadControls";

interface Props {
  job: ModelJob;
  family?: ModelFamily;
  /** What cannot be done without it. */
  reason: string;
  /** Another way on, shown below the download. */
  children?: ReactNode;
}

/** Offers the download of a missing model, and shows nothing once one is there. */
export function NeedsDownload({ job, family, reason, children }: Props) {
  const { data } = useModelLibrary();
  // The writer translates too.
  const jobs = job === "translator" ? [job, "writer"] : [job];
  const options = data?.models.filter(
    (model) =>
      jobs.includes(model.job) &&
      (!family || model.family === family) &&
      model.fits,
  );
  if (!options || options.some(({ state }) => state === "ready")) return null;
  const model =
    options.find(({ state }) => state === "downloading") ??
    options.find(
      ({ stage, replacedBy }) => stage !== "absent" && !replacedBy,
    ) ??
    options.find(({ id }) => data!.suggested.includes(id)) ??
    options.at(-1);
  return (
    <Card>
      <Text variant="detail">{reason}</Text>
      {model && <DownloadControls model={model} />}
      {children}
    </Card>
  );
}
