import { NEVER_SUSPENDED } from "./computer";

export const createNodeBackground = () => NEVER_SUSPENDED;
