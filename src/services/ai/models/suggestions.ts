import type { ModelJob } from "@/models";

import type { CatalogueModel } from "./catalogue/catalogue-model";

interface Facts {
  fits(id: string): boolean;
  isDone(job: ModelJob): boolean;
  isWanted(id: string): boolean;
  isRefused(id: string): boolean;
}

/** The catalogue's lines: each first choice, followed by the models that stand in for it. */
function linesOf(catalogue: CatalogueModel[]) {
  const lineFrom = (model?: CatalogueModel): CatalogueModel[] =>
    model
      ? [
          model,
          ...lineFrom(catalogue.find(({ id }) => id === model.nextInLine)),
        ]
      : [];
  return catalogue
    .filter(
      ({ id, isOptional }) =>
        !isOptional && !catalogue.some(({ nextInLine }) => nextInLine === id),
    )
    .map(lineFrom);
}

/** From each line, a model that would do more than those installed: the one under way, else the first that can be had. */
export const suggest = (catalogue: CatalogueModel[], facts: Facts): string[] =>
  linesOf(catalogue).flatMap((line) => {
    const fitting = line.filter(({ id }) => facts.fits(id));
    const doneAt = fitting.findIndex(({ job }) => facts.isDone(job));
    const better = fitting
      .slice(0, doneAt < 0 ? undefined : doneAt)
      .map(({ id }) => id);
    return (
      better.find(facts.isWanted) ??
      better.find((id) => !facts.isRefused(id)) ??
      better.slice(0, 1)
    );
  });
