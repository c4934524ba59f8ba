/** A recap's `weatherJson`. The forecast may lack any figure. */
export type DayWeather =
  | {
      state: "ready";
      /** A WMO weather code. */
      code: number | null;
      highC: number | null;
      lowC: number | null;
      rainMm: number | null;
    }
  | { state: "unavailable" | "noPlace" };
