import type { Http } from "./types";

export const createPhoneHttp = (): Http => ({});
