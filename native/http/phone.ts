import { fetch } from "expo/fetch";
import { getNetworkStateAsync, NetworkStateType } from "expo-network";

import { createPhoneFiles } from "../files/phone";

import { httpOverFetch } from "./over-fetch";
import type { Connection, Http } from "./types";

async function connection(): Promise<Connection> {
  const { type, isConnected } = await getNetworkStateAsync();
  if (!isConnected) return "offline";
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET
    ? "wifi"
    : "metered";
}

export const createPhoneHttp = (): Http =>
  httpOverFetch(
    fetch as typeof globalThis.fetch,
    createPhoneFiles(),
    connection,
  );
