export interface Folders {
  home: string;
  models: string;
}

/** The folder that a `Files` path is in, then its parts below it. A path that would leave the folder is refused. */
export function locate(folders: Folders, relative: string): string[] {
  const parts = relative.split("/");
  if (
    relative.startsWith("/") ||
    parts.some((part) => part === ".." || /[\\:\0]/.test(part))
  )
    throw new Error(
      `The path ${JSON.stringify(relative)} is outside the app's folders`,
    );
  return parts[0] === "models"
    ? [folders.models, ...parts.slice(1)]
    : [folders.home, ...parts];
}
