import { NO_HEALTH } from "./no-health";

export const createBrowserHealth = () => NO_HEALTH;
