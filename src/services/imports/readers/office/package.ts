import { MOST_PAGES, UnreadableFile } from "../../limits";
import type { Archive } from "../archive/archive";
import { rolesOf } from "../markup/flow";
import { prefixed, type Attributes } from "../markup/markup";

/** Word and PowerPoint name their text elements alike. */
export const OFFICE_TEXT = {
  hasLetters: true,
  roles: rolesOf({
    paragraph: "p cm",
    row: "tr",
    cell: "tc",
    letters: "t text",
    space: "tab ptab",
    break: "br cr",
    // A second copy for older programs, what a revision removed, reading aids, tab stops and slide numbers.
    hidden:
      "Fallback moveFrom del pPrChange rPrChange tcPrChange trPrChange rt tabs tabLst fld",
  }),
};

export interface Relation {
  id: string;
  /** Such as "slide" or "footnotes". */
  type: string;
  path: string;
}

function resolve(folder: string[], target: string) {
  const parts = target.startsWith("/") ? [] : [...folder];
  for (const part of target.split("/"))
    if (part === "..") parts.pop();
    else if (part && part !== ".") parts.push(part);
  return parts.join("/");
}

/** The parts that a part refers to. The package's own are those of "". */
export async function relationsOf(archive: Archive, part: string) {
  const folder = part.split("/");
  const name = folder.pop();
  const relations: Relation[] = [];
  await archive.parse([...folder, "_rels", `${name}.rels`].join("/"), {
    open(_, { Id, Type, Target }) {
      if (Id && Type && Target)
        relations.push({
          id: Id,
          type: Type.split("/").at(-1)!,
          path: resolve(folder, Target),
        });
    },
  });
  return relations;
}

/** A workbook's sheets or a presentation's slides, in the order in which they are shown. */
export async function listedParts(
  archive: Archive,
  main: string,
  element: string,
) {
  const paths = new Map(
    (await relationsOf(archive, main)).map(({ id, path }) => [id, path]),
  );
  const parts: { path: string; attributes: Attributes }[] = [];
  await archive.parse(main, {
    open(name, attributes) {
      const path =
        name === element && paths.get(prefixed(attributes, "id") ?? "");
      if (!path) return;
      if (!archive.has(path)) throw new UnreadableFile("damaged");
      if (parts.push({ path, attributes }) > MOST_PAGES)
        throw new UnreadableFile("tooManyPages", MOST_PAGES);
    },
  });
  return parts;
}

/** When the document was last saved. Its stated creation is often that of the template it came from. */
export async function savedAt(archive: Archive): Promise<Date | undefined> {
  let element = "";
  let time = "";
  let isStale = false;
  await archive.parse(
    archive.has("meta.xml") ? "meta.xml" : "docProps/core.xml",
    {
      open: (name) => (element = name),
      close: () => (element = ""),
      text(text) {
        if (element === "modified" || element === "date") time += text;
        // These libraries leave their template's time in every file.
        if (/using python-pptx|by python-docx/.test(text)) isStale = true;
      },
    },
  );
  return time && !isStale
    ? new Date(time.trim().replace(/\.\d+/, ""))
    : undefined;
}
