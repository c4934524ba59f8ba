export interface Coordinates {
  lat: number;
  lon: number;
}

/** Where the device is. It never names a place: the system's geocoder would send the coordinates away. */
export interface Location {
  /** Asks the user if need be. Call it when a switch that needs a place is turned on. */
  requestPermission(): Promise<boolean>;
  /** Never asks. */
  isAllowed(): Promise<boolean>;
  /** Null without permission, or when no fix comes within a few seconds. Never asks and never rejects. */
  current(): Promise<Coordinates | null>;
}

export const FIX_LIMIT_MS = 5000;
export const FIX_MAX_AGE_MS = 5 * 60_000;
