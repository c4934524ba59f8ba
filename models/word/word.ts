export interface Word {
  id: string;
  term: string;
  lang: string;
  meaning: string;
  sourceSegmentId: string | null;
  scene: string | null;
  dueAt: string;
  ease: number;
  reps: number;
}
