import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

export const keepScreenOn = (on: boolean) =>
  on ? activateKeepAwakeAsync() : deactivateKeepAwake();
