export const ASSISTANT = ``;
