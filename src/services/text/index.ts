export * from "./detect/detect";
export * from "./script/script";
export * from "./sentences";
export * from "./join-sentences";
