import { FILES_PATH } from "../bridge/protocol";

export const fileUrl = (path: string): string =>
  location.origin +
  FILES_PATH +
  path.split("/").map(encodeURIComponent).join("/");
