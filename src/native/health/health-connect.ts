import {
  aggregateRecord,
  initialize,
  readRecords,
  requestPermission,
  SleepStageType,
} from "react-native-health-connect";

import { logged } from "@/utils";

import type { Health, TimeSpan } from "./types";

const WAKING_STAGES: number[] = [
  SleepStageType.AWAKE,
  SleepStageType.OUT_OF_BED,
  // Awake in bed, which the library does not name.
  7,
];

/** Connects, if that is not done yet, and gives the span in the library's form. */
async function during({ from, to }: TimeSpan) {
  await initialize();
  const [startTime, endTime] = [from, to].map((time) =>
    new Date(time).toISOString(),
  );
  return {
    timeRangeFilter: { operator: "between" as const, startTime, endTime },
  };
}

// The library gives 0 where there is no data.
export const store: Omit<Health, "checkInBackground"> = {
  async requestAccess() {
    if (!(await initialize().catch(logged("health-connect initialize", false))))
      return false;
    const granted = await requestPermission([
      { accessType: "read", recordType: "Steps" },
      { accessType: "read", recordType: "HeartRate" },
      { accessType: "read", recordType: "SleepSession" },
      { accessType: "read", recordType: "BackgroundAccessPermission" },
    ]);
    return granted.length > 0;
  },
  steps: async (span) =>
    (await aggregateRecord({ recordType: "Steps", ...(await during(span)) }))
      .COUNT_TOTAL || null,
  heartRate: async (span) =>
    (
      await aggregateRecord({
        recordType: "HeartRate",
        ...(await during(span)),
      })
    ).BPM_AVG || null,
  async sleep(span) {
    const { records } = await readRecords("SleepSession", await during(span));
    return records
      .flatMap<{ startTime: string; endTime: string }>((session) =>
        session.stages?.length
          ? session.stages.filter(({ stage }) => !WAKING_STAGES.includes(stage))
          : [session],
      )
      .map(({ startTime, endTime }) => ({
        from: Date.parse(startTime),
        to: Date.parse(endTime),
      }));
  },
};
