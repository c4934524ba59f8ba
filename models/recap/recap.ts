export interface DayRecap {
  dayKey: string;
  generatedAt: string;
  sectionsJson: unknown;
  weatherJson: unknown;
  healthJson: unknown;
}
