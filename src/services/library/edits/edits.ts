import {
  markersTable,
  recordWrites,
  segmentWrites,
  speakerWrites,
  type Marker,
  type Segment,
  type Store,
} from "@/services/database";
import { queueAfterText } from "@/services/pipeline";

/** The line's words leave the file too, and so does all that was made from them. */
export const removeLine = (
  { erase }: Store,
  { id, recordId, speakerId }: Segment,
) =>
  erase(
    [
      segmentWrites.remove(id),
      speakerWrites.removeIfSilent(speakerId),
      speakerWrites.defaultLabels(recordId),
      recordWrites.takeLanguageOfLines(recordId),
      ...queueAfterText(recordId),
    ],
    recordId,
  );

/** An empty label takes the old one off. */
export const labelMarker = (
  { erase }: Store,
  { id, recordId }: Marker,
  typed: string,
) =>
  erase([markersTable.update(id, { label: typed.trim() || null })], recordId);

export const removeMarker = ({ erase }: Store, { id, recordId }: Marker) =>
  erase([markersTable.remove(id)], recordId);
