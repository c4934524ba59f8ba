import {
  FIX_LIMIT_MS,
  FIX_MAX_AGE_MS,
  type Coordinates,
  type Location,
} from "./types";

const locate = () =>
  new Promise<Coordinates | null>((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      () => resolve(null),
      { timeout: FIX_LIMIT_MS, maximumAge: FIX_MAX_AGE_MS },
    ),
  );

const isGranted = async () =>
  (await navigator.permissions.query({ name: "geolocation" })).state ===
  "granted";

export const createBrowserLocation = (): Location => ({
  // A page is asked about only when it looks.
  requestPermission: async () => Boolean(await locate()) || isGranted(),
  isAllowed: isGranted,
  current: async () => ((await isGranted()) ? locate() : null),
});
