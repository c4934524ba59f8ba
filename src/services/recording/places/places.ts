import { DiaryError } from "@/localization";
import type { Coordinates } from "@/native";
import type { Core } from "@/services/pipeline";
import { recordWrites } from "@/services/database";
import { logged } from "@/utils";

import type { Recorder } from "../recorder";

import { distanceKm, nearestTown } from "./towns/nearest-town";

const SAME_PLACE_KM = 0.2;
const SAME_PLACE_DEGREES = 0.002;

/** A place has no row of its own. Its name lives on its records, and so goes with the last of them. */
export function createPlaces({
  device,
  database,
  settings,
  records,
  commit,
  erase,
  recorder,
}: Core & { recorder: Recorder }) {
  async function recordsAt(point: Coordinates) {
    const rows = await database.query<
      Coordinates & { id: string; placeLabel: string | null }
    >(
      "SELECT id, lat, lon, placeLabel FROM live_records WHERE abs(lat - ?) < ? ORDER BY createdAt DESC",
      [point.lat, SAME_PLACE_DEGREES],
    );
    return rows.filter((row) => distanceKm(point, row) < SAME_PLACE_KM);
  }

  /** Notes where a record is being made, if Places is on. */
  async function locate(recordId: string) {
    const point = settings.get().places && (await device.location.current());
    if (!point) return;
    const known = (await recordsAt(point)).find(({ placeLabel }) => placeLabel);
    const placeLabel = known?.placeLabel ?? nearestTown(point);
    await commit(
      [recordWrites.setPlace(recordId, { ...point, placeLabel })],
      recordId,
    );
  }

  // A recording goes on without its place.
  recorder.events.on(
    "started",
    (id) => void locate(id).catch(logged("places locate")),
  );

  return {
    /** Turning it on asks for the location permission, and throws when that is refused. */
    async setEnabled(places: boolean) {
      if (places && !(await device.location.requestPermission()))
        throw new DiaryError("recap.locationRefused");
      await settings.update({ places });
    },
    unname: (recordId: string) =>
      erase([recordWrites.setPlace(recordId, { placeLabel: null })], recordId),
    /** Names the record's place, for every record made there, now and later. */
    async rename(recordId: string, label: string) {
      if (!label.trim()) throw new DiaryError("notes.emptyLine");
      const { lat, lon } = await records.require(recordId);
      const there =
        lat === null || lon === null
          ? [{ id: recordId }]
          : await recordsAt({ lat, lon });
      await erase(
        there.map(({ id }) =>
          recordWrites.setPlace(id, { placeLabel: label.trim() }),
        ),
      );
    },
  };
}
