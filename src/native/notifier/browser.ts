import type { Notice, Notifier } from "./types";

/** Scheduled notices last only while the page is open. */
export function createBrowserNotifier(): Notifier {
  const takeBack = new Map<string, () => void>();

  async function cancel(id: string) {
    takeBack.get(id)?.();
    takeBack.delete(id);
  }

  async function show({ id, title, body }: Notice) {
    await cancel(id);
    if (Notification.permission !== "granted") return;
    const shown = new Notification(title, { body, tag: id });
    takeBack.set(id, () => shown.close());
  }

  return {
    show,
    cancel,
    requestPermission: async () =>
      (await Notification.requestPermission()) === "granted",
    async schedule(notice, at) {
      await cancel(notice.id);
      const timer = setTimeout(() => show(notice), at.getTime() - Date.now());
      takeBack.set(notice.id, () => clearTimeout(timer));
    },
  };
}
