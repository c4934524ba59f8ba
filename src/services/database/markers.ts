import type { Statement } from "@/native";

import type { Marker } from "./schema";

const DOUBLE_TAP_MS = 1000;

/** Adds a marker, unless one lies so near that the two are a double tap. */
export const addMarker = ({
  id,
  recordId,
  atMs,
  createdAt,
}: Omit<Marker, "label">): Statement => ({
  sql: `INSERT INTO markers (id, recordId, atMs, createdAt) SELECT ?1, ?2, ?3, ?4
        WHERE NOT EXISTS (SELECT 1 FROM markers WHERE recordId = ?2 AND abs(atMs - ?3) < ${DOUBLE_TAP_MS})`,
  params: [id, recordId, atMs, createdAt],
});
