export * from "./NotesPanel";
