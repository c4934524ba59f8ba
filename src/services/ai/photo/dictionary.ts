/** A reader's characters by its output's index. The first is the blank between characters. */
export function readDictionary(file: Uint8Array, path: string): string[] {
  const content = new TextDecoder().decode(file);
  if (!path.endsWith(".yml")) {
    const characters = content
      .split(/\r?\n/)
      .filter((line, index) => line && !(index === 0 && line === "blank"));
    return ["", ...characters, " "];
  }
  const yaml: typeof import("js-yaml") = require("js-yaml");
  const { PostProcess } = yaml.load(content, {
    schema: yaml.FAILSAFE_SCHEMA,
  }) as {
    PostProcess: { character_dict: string[] };
  };
  return ["", ...PostProcess.character_dict, " "];
}
