import type { ShareSheet } from "./types";

const refuse = () =>
  Promise.reject(new Error("The command line has no share sheet"));

export const createNodeShareSheet = (): ShareSheet => ({
  shareFile: refuse,
  saveFile: refuse,
  readPickedZip: refuse,
});
