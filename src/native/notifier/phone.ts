import { Platform } from "react-native";
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type NotificationAndroid,
} from "react-native-notify-kit";

import { i18n } from "@/localization";

import type { Notice, Notifier } from "./types";

// The library makes a notice silent unless a sound is named, and a silent one does not tap the wrist.
const AUDIBLE = { sound: "default" };
const CHANNELS = {
  activity: { importance: AndroidImportance.LOW },
  alerts: { importance: AndroidImportance.DEFAULT, ...AUDIBLE },
};

/** Makes the channel, or renames it into the present language, and returns what every notification in it shares. */
export async function inChannel(
  id: keyof typeof CHANNELS,
): Promise<NotificationAndroid> {
  await notifee.createChannel({
    id,
    name: i18n.t(`recorder.channel.${id}`),
    ...CHANNELS[id],
  });
  return {
    channelId: id,
    smallIcon: "notification_icon",
    pressAction: { id: "default" },
  };
}

const asNotification = async ({ quiet, ...notice }: Notice) => ({
  ...notice,
  ios: quiet ? { interruptionLevel: "passive" as const } : AUDIBLE,
  android: await inChannel(quiet ? "activity" : "alerts"),
});

export function createPhoneNotifier(): Notifier {
  // A tap only opens the app, but the library insists on a handler. Android's service has its own.
  if (Platform.OS === "ios") notifee.onBackgroundEvent(async () => {});
  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async show(notice) {
      await notifee.cancelTriggerNotification(notice.id);
      await notifee.displayNotification(await asNotification(notice));
    },
    async schedule(notice, at) {
      await notifee.createTriggerNotification(await asNotification(notice), {
        type: TriggerType.TIMESTAMP,
        // The library refuses a time that has passed.
        timestamp: Math.max(at.getTime(), Date.now() + 1000),
        // Exact alarms would need a permission of their own.
        alarmManager: false,
      });
    },
    cancel: (id) => notifee.cancelNotification(id),
  };
}
