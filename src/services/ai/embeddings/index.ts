export * from "./embeddings";
