import { phoneUri } from "../files/phone";

/** An address from which a player or a picture can load a `Files` path. */
export const fileUrl = (path: string): string => phoneUri(path);
