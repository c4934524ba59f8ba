import {
  CategoryValueSleepAnalysis,
  isHealthDataAvailable,
  queryCategorySamples,
  queryStatisticsForQuantity,
  requestAuthorization,
} from "@kingstinct/react-native-healthkit";

import type { Health, TimeSpan } from "./types";

const STEPS = "HKQuantityTypeIdentifierStepCount";
const HEART_RATE = "HKQuantityTypeIdentifierHeartRate";
const SLEEP = "HKCategoryTypeIdentifierSleepAnalysis";
const { inBed, awake } = CategoryValueSleepAnalysis;

const during = ({ from, to }: TimeSpan) => ({
  date: { startDate: new Date(from), endDate: new Date(to) },
});

export const store: Omit<Health, "checkInBackground"> = {
  // HealthKit hides a refusal to read: it looks like having no data.
  requestAccess: async () =>
    isHealthDataAvailable() &&
    requestAuthorization({ toRead: [STEPS, HEART_RATE, SLEEP] }),
  async steps(span) {
    const { sumQuantity } = await queryStatisticsForQuantity(
      STEPS,
      ["cumulativeSum"],
      { filter: during(span), unit: "count" },
    );
    return sumQuantity?.quantity ?? null;
  },
  async heartRate(span) {
    const { averageQuantity } = await queryStatisticsForQuantity(
      HEART_RATE,
      ["discreteAverage"],
      { filter: during(span), unit: "count/min" },
    );
    return averageQuantity?.quantity ?? null;
  },
  async sleep(span) {
    const samples = await queryCategorySamples(SLEEP, {
      filter: during(span),
      limit: 0,
    });
    return samples
      .filter(({ value }) => value !== inBed && value !== awake)
      .map(({ startDate, endDate }) => ({
        from: startDate.getTime(),
        to: endDate.getTime(),
      }));
  },
};
