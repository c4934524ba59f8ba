import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { phoneUri } from "../files/phone";

import { NO_WATCH, type WatchLink } from "./types";

export function createPhoneWatchLink(): WatchLink {
  // The library's Android entry has none of these functions.
  if (Platform.OS !== "ios") return NO_WATCH;
  const watch =
    require("react-native-watch-connectivity") as typeof import("react-native-watch-connectivity");

  return {
    listen({ answer, changed }) {
      const { on } = watch.watchEvents;
      const stops = [
        // First, since the library hands over the events from before launch when its first listener comes.
        on("message", async (message, reply) =>
          reply?.({ json: await answer(message?.json) }),
        ),
        on("file-received", changed),
        // A repeated file fails to copy while the first copy is still there.
        on("file-received-error", changed),
        on("reachability", changed),
        on("installed", changed),
      ];
      return () => stops.forEach((stop) => stop());
    },
    // The library remembers received files only in memory, so its folder is the truth.
    async collect(folder) {
      const received = new Directory(Paths.document, "FilesReceived");
      const files = received.exists ? received.list() : [];
      if (files.length)
        new Directory(phoneUri(folder)).create({
          intermediates: true,
          idempotent: true,
        });
      for (const file of files)
        await file.move(new File(phoneUri(`${folder}/${file.name}`)), {
          overwrite: true,
        });
    },
    async publish(json) {
      if (await watch.getIsWatchAppInstalled())
        watch.updateApplicationContext({ json });
    },
    post: async (json) => watch.transferUserInfo({ json }),
  };
}
