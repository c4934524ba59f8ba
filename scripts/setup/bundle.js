const fs = require("node:fs");
const path = require("node:path");

const { ROOT } = require("./shell");
const { stampOf } = require("./stamp");

// Every launch loads these, and they are hundreds of small files. Other packages load when first used.
const BUNDLED_PACKAGES =
  /^(@\/|@date-fns\/|(date-fns|zod|i18next|commander|async-mutex|mitt)(\/|$))/;

const ownSources = {
  name: "own-sources",
  setup(build) {
    build.onResolve({ filter: /^[^./]/ }, ({ path: name }) =>
      BUNDLED_PACKAGES.test(name) ? undefined : { path: name, external: true },
    );
    build.onLoad({ filter: /\.ts$/ }, ({ path: file }) => ({
      loader: "ts",
      contents: fs
        .readFileSync(file, "utf8")
        .replaceAll("__dirname", JSON.stringify(path.dirname(file)))
        .replaceAll("__filename", JSON.stringify(file)),
    }));
  },
};

/** The path of a TypeScript entry as one JavaScript file, which is made again only after its sources change. */
async function bundled(entry) {
  const name = path.relative(ROOT, entry).replace(/\W+/g, "-");
  const outfile = path.join(ROOT, ".cache/bundles", `${name}.js`);
  const stampFile = `${outfile}.json`;
  if (fs.existsSync(stampFile)) {
    const { inputs, stamp } = JSON.parse(fs.readFileSync(stampFile, "utf8"));
    if (stampOf(inputs) === stamp) return outfile;
  }

  const { outputFiles, metafile } = await require("esbuild").build({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: "node",
    target: "node24",
    charset: "utf8",
    plugins: [ownSources],
    metafile: true,
    write: false,
    logLevel: "silent",
  });
  const inputs = [
    __filename,
    "package.json",
    ...Object.keys(metafile.inputs),
  ].filter((file) => file === __filename || !file.startsWith("node_modules/"));
  replaceFile(outfile, outputFiles[0].contents);
  replaceFile(stampFile, JSON.stringify({ inputs, stamp: stampOf(inputs) }));
  return outfile;
}

// Another launch may be reading it.
function replaceFile(file, contents) {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(`${file}.${process.pid}`, contents);
  fs.renameSync(`${file}.${process.pid}`, file);
}

module.exports = { bundled };
