import type { Files } from "./types";

/** The absolute path of a `Files` path, without a scheme. */
export declare function phonePath(relative: string): string;
export declare function phoneUri(relative: string): string;
export declare function createPhoneFiles(): Files;
