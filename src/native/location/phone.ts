import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

import { logged } from "@/utils";

import { FIX_LIMIT_MS, FIX_MAX_AGE_MS, type Location } from "./types";

const isAllowed = async () => (await getForegroundPermissionsAsync()).granted;

async function locate() {
  if (!(await isAllowed())) return null;
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: FIX_MAX_AGE_MS })) ??
    (await getCurrentPositionAsync({
      accuracy: Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lon: coords.longitude };
}

export const createPhoneLocation = (): Location => ({
  requestPermission: async () =>
    (await requestForegroundPermissionsAsync()).granted,
  isAllowed,
  current: () =>
    Promise.race([
      locate().catch(logged("location locate", null)),
      new Promise<null>((resolve) => setTimeout(resolve, FIX_LIMIT_MS, null)),
    ]),
});
