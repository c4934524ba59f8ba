export const ONLINE = ``;
