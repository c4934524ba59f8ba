export interface Notice {
  /** A notice replaces an earlier one with the same id, whether shown or scheduled. */
  id: string;
  title: string;
  body: string;
  /** It makes no sound, and does not light the screen. */
  quiet?: boolean;
}

/** Local notifications. Without permission they do nothing. */
export interface Notifier {
  /** Asks the user, if they have not answered before. */
  requestPermission(): Promise<boolean>;
  show(notice: Notice): Promise<void>;
  /** Shows the notice at about that time, also while the app is closed. */
  schedule(notice: Notice, at: Date): Promise<void>;
  /** Takes back a shown or scheduled notice. */
  cancel(id: string): Promise<void>;
}
