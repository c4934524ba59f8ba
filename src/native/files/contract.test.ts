// expo-file-system's own JavaScript runs here. The stand-in refuses whatever its Swift or its Kotlin source refuses.
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import { buildSync } from "esbuild";

import { temporaryFolder } from "@/test-utils/test-diary";

import { createNodeFiles } from "./node";

const [library] = buildSync({
  entryPoints: ["node_modules/expo-file-system/src/index.ts"],
  bundle: true,
  write: false,
  format: "cjs",
  external: ["expo-modules-core"],
  tsconfigRaw: {},
}).outputFiles;

const openHandles = new Set();

function pathOf(uri) {
  // As java.net.URI does.
  if (/[ "<>[\\\]^`{|}#?]/.test(uri))
    throw new Error(`Illegal character in ${uri}`);
  return fileURLToPath(uri);
}
const statOf = (uri) => fs.statSync(pathOf(uri), { throwIfNoEntry: false });

class Handle {
  constructor(file, mode) {
    // iOS opens only a file that is there, in any mode.
    this.descriptor = fs.openSync(
      file,
      mode === "r" ? "r" : fs.constants.O_WRONLY,
    );
    if (mode === "wt") fs.ftruncateSync(this.descriptor);
    this.offset = mode === "wa" ? this.size : 0;
    openHandles.add(this);
  }
  get size() {
    return fs.fstatSync(this.descriptor).size;
  }
  readBytes(count) {
    const bytes = new Uint8Array(count);
    return bytes.slice(
      0,
      fs.readSync(this.descriptor, bytes, 0, count, this.offset),
    );
  }
  writeBytes(bytes) {
    this.offset += fs.writeSync(
      this.descriptor,
      bytes,
      0,
      bytes.length,
      this.offset,
    );
  }
  close() {
    openHandles.delete(this);
    fs.closeSync(this.descriptor);
  }
}

class FileSystemPath {
  constructor(uri) {
    this.uri = uri;
  }
  validatePath() {}
  delete() {
    fs.rmSync(pathOf(this.uri), { recursive: true });
  }
}

const FileSystem = {
  info: (uri) => ({
    exists: Boolean(statOf(uri)),
    isDirectory: statOf(uri)?.isDirectory() ?? null,
  }),
  FileSystemFile: class extends FileSystemPath {
    get exists() {
      return statOf(this.uri)?.isFile() ?? false;
    }
    get size() {
      return statOf(this.uri)?.size ?? null;
    }
    get lastModified() {
      return Math.floor(statOf(this.uri).mtimeMs);
    }
    open(mode) {
      return new Handle(pathOf(this.uri), mode);
    }
  },
  FileSystemDirectory: class extends FileSystemPath {
    get exists() {
      return statOf(this.uri)?.isDirectory() ?? false;
    }
    listAsRecords() {
      return fs
        .readdirSync(pathOf(this.uri), { withFileTypes: true })
        .map((entry) => ({
          isDirectory: entry.isDirectory(),
          uri: pathToFileURL(
            path.join(
              entry.parentPath,
              entry.name,
              entry.isDirectory() ? "/" : "",
            ),
          ).href,
        }));
    }
  },
};

function inItsFolder(file) {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  return file;
}

function createPhoneFiles(folders) {
  const fileSystem = {};
  new Function("module", "require", library.text)(fileSystem, () => ({
    requireNativeModule: () => FileSystem,
  }));
  jest.resetModules();
  jest.doMock("expo-file-system", () => fileSystem.exports);
  jest.doMock("expo-crypto", () => ({
    CryptoDigestAlgorithm: { SHA256: "SHA-256" },
    digest: (algorithm, bytes) => crypto.subtle.digest(algorithm, bytes),
  }));
  jest.doMock("@/modules/diary-files", () => ({
    DiaryFiles: {
      prepareFolders: () => folders,
      touch: (file) => fs.appendFileSync(inItsFolder(file), ""),
      flush: async (file) => fs.accessSync(file),
      rename: (from, to) => fs.renameSync(from, inItsFolder(to)),
      sha256: async (file) =>
        createHash("sha256").update(fs.readFileSync(file)).digest("hex"),
    },
  }));
  return require("./phone").createPhoneFiles();
}

describe.each([
  ["a phone", createPhoneFiles],
  ["a computer", createNodeFiles],
])("files on %s", (_, create) => {
  let folders, files;
  const write = (file, text) =>
    files.write(file, new TextEncoder().encode(text));
  const read = async (...range) =>
    new TextDecoder().decode(await files.read(...range));

  beforeEach(() => {
    folders = { home: temporaryFolder(), models: temporaryFolder() };
    files = create(folders);
  });
  afterEach(() => expect(openHandles.size).toBe(0));

  it("appends to a new file in new folders, and replaces all of it on writing", async () => {
    const bytes = new TextEncoder().encode("abcdef");
    await files.append("a/b/c", bytes.subarray(3));
    await files.append("a/b/c", bytes.subarray(0, 1));
    expect(await read("a/b/c")).toBe("defa");
    await write("a/b/c", "");
    expect(await files.size("a/b/c")).toBe(0);
    expect(await files.modifiedAt("a/b/c")).toBeCloseTo(Date.now(), -5);
  });

  it("reads a range, which the end of the file cuts short", async () => {
    await write("file", "abcdef");
    const ranges = [[1, 2], [4], [4, 9], [6, 1], [9, 1], [1, 0]];
    expect(
      await Promise.all(ranges.map((range) => read("file", ...range))),
    ).toEqual(["bc", "ef", "ef", "", "", ""]);
  });

  it("says that a file is missing, and refuses to read or move it", async () => {
    await files.remove("none");
    expect([
      await files.size("none"),
      await files.modifiedAt("none"),
      await files.list("none"),
    ]).toEqual([null, null, []]);
    await expect(files.read("none")).rejects.toBeDefined();
    await expect(files.move("none", "other")).rejects.toBeDefined();
  });

  it.each(["会議 🎉.m4a", "50% #1? [a] {b}.txt", "a%20b+c's"])(
    "lists and removes the name %s",
    async (name) => {
      await write(`top/${name}/${name}`, "abc");
      expect(await files.list("top")).toEqual([
        { name, isFolder: true, bytes: 0 },
      ]);
      expect(await files.list(`top/${name}`)).toEqual([
        { name, isFolder: false, bytes: 3 },
      ]);
      await files.remove(`top/${name}/${name}`);
      expect(await files.list(`top/${name}`)).toEqual([]);
      await files.remove("top");
      expect(await files.list("")).toEqual([]);
    },
  );

  it("moves a file over another in the models' folder, and hashes it", async () => {
    await write("part", "abc");
    await write("models/m/file", "older");
    await files.move("part", "models/m/file");
    expect([
      fs.readdirSync(folders.home),
      fs.readdirSync(folders.models),
    ]).toEqual([[], ["m"]]);
    expect(await files.sha256("models/m/file")).toBe(
      "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
    );
    expect(await files.sha256Of(await files.read("models/m/file"))).toBe(
      await files.sha256("models/m/file"),
    );
  });

  it("refuses a path that leaves its folder", async () => {
    await expect(write("a/../../b", "abc")).rejects.toThrow("outside");
  });
});
