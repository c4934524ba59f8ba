import { dependencies, peerDependencies } from "@/package.json";

/**
 * The packages that go into the phone app. Its engines are optional peers, so that installing the command
 * does not run their install scripts, which fetch hundreds of megabytes that a computer never uses.
 */
export const SHIPPED_PACKAGES = Object.keys({
  ...dependencies,
  ...peerDependencies,
}).sort();
