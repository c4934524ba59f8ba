import { fetch } from "expo/fetch";
import { getNetworkStateAsync, NetworkStateType } from "expo-network";

import { DiarySystem } from "@/modules/diary-system";

import { createPhoneFiles } from "../files/phone";

import { httpOverFetch } from "./over-fetch";
import type { Connection, Http } from "./types";

async function connection(): Promise<Connection> {
  const { type, isConnected } = await getNetworkStateAsync();
  if (!isConnected) return "offline";
  const isWifi =
    type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
  // Another phone's hotspot is Wi-Fi too.
  return isWifi && !(await DiarySystem.isMetered()) ? "wifi" : "metered";
}

// Otherwise the system keeps a copy of each exchange, with its place or its lines, in the app's cache.
const fetchUncached = (url: string, init: RequestInit) =>
  (fetch as typeof globalThis.fetch)(url, {
    ...init,
    headers: { ...init.headers, "Cache-Control": "no-store" },
  });

export const createPhoneHttp = (): Http =>
  httpOverFetch(fetchUncached, createPhoneFiles(), connection);
