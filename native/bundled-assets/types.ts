export interface BundledAssets {}
