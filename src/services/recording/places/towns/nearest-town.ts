import type { Coordinates } from "@/native";

const KM_A_DEGREE = 111.2;
/** How far beyond its edge a town still lends its name. */
const OUTSKIRTS_KM = 15;

/** Good to a few percent over the short distances that matter here. */
export function distanceKm(a: Coordinates, b: Coordinates): number {
  const across = ((a.lon - b.lon + 540) % 360) - 180;
  return (
    KM_A_DEGREE *
    Math.hypot(a.lat - b.lat, across * Math.cos((a.lat * Math.PI) / 180))
  );
}

/** The name of the town that a point lies in or near, from the bundled list. */
export function nearestTown(point: Coordinates): string | null {
  // By degree of latitude: "name|lat|lon|radius;…", in hundredths of a degree and in km.
  const bands = require("./towns.json") as Record<string, string>;
  let best = null as string | null;
  let bestReach = Infinity;
  for (const band of new Set(
    [-0.4, 0.4].map((step) => Math.floor(point.lat + step)),
  ))
    for (const town of bands[band]?.split(";") ?? []) {
      const [name, ...figures] = town.split("|");
      const [lat, lon, radius] = figures.map(Number);
      const distance = distanceKm(point, { lat: lat / 100, lon: lon / 100 });
      if (distance <= radius + OUTSKIRTS_KM && distance / radius < bestReach)
        [best, bestReach] = [name, distance / radius];
    }
  return best;
}
