import type { CloudProvider, Settings } from "@/models";

export type RemoteService = "models" | "weather" | CloudProvider;

interface Host {
  origin: string;
  /** Domains whose subdomains the host may redirect to. Without any, no redirect is followed. */
  redirectsWithin?: string[];
  isSwitchedOn(settings: Settings): boolean;
}

const cloudHost = (provider: CloudProvider, origin: string): Host => ({
  origin,
  isSwitchedOn: ({ cloudAI, cloudProvider }) =>
    cloudAI && cloudProvider === provider,
});

/** Every host that the app can talk to, with the switch that allows it. */
export const HOSTS: Record<RemoteService, Host> = {
  models: {
    origin: "https://huggingface.co",
    redirectsWithin: ["huggingface.co", "hf.co"],
    // Tapping Download is the consent.
    isSwitchedOn: ({ wantedModels }) => wantedModels.length > 0,
  },
  weather: {
    origin: "https://api.open-meteo.com",
    isSwitchedOn: ({ weather }) => weather,
  },
  openai: cloudHost("openai", "https://api.openai.com"),
  anthropic: cloudHost("anthropic", "https://api.anthropic.com"),
  gemini: cloudHost("gemini", "https://generativelanguage.googleapis.com"),
};

export function mayRedirect(service: RemoteService, origin: string, to: URL) {
  const domains = HOSTS[service].redirectsWithin;
  if (!domains || to.username || to.password) return false;
  return (
    to.origin === origin ||
    (to.protocol === "https:" &&
      !to.port &&
      domains.some((domain) => to.hostname.endsWith(`.${domain}`)))
  );
}
