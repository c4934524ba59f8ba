export * from "./speech-ai";
