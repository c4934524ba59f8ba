export const SPEECH = ``;
