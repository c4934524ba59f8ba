export const MARKER_LABELS = `
ALTER TABLE markers ADD COLUMN label TEXT;`;
