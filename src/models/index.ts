export * from "./chat-turn";
export * from "./health-figures";
export * from "./installed-model";
export * from "./job";
export * from "./note";
export * from "./recap";
export * from "./record";
export * from "./segment";
export * from "./settings";

export * from "./weather";
export * from "./word";
