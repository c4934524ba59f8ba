import { NO_HEALTH } from "./no-health";

export const createNodeHealth = () => NO_HEALTH;
