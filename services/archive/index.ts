export * from "./archive";
export { zipEntries, type ByteSource, type ZipEntry } from "./zip";
