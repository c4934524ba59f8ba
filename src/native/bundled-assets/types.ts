export type BundledAsset =
  "speechDetector" | "pdfCharacterMaps" | "speechSample" | "signSample";

/** Files that ship inside the app. */
export interface BundledAssets {
  read(asset: BundledAsset): Promise<Uint8Array>;
}
