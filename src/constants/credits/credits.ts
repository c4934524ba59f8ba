import libraries from "./libraries.json";

export interface Credit {
  title: string;
  licence: string;
  /** Who holds the copyright, for a work that brings no licence text of its own. */
  holder?: string;
  /** The package whose licence text covers it. */
  shippedIn?: string;
}

/** Others' work in the app. `npm run credits` lists the libraries from package.json. */
export const CREDITS = {
  engines: [
    { title: "sherpa-onnx", licence: "Apache-2.0" },
    { title: "eSpeak-ng", licence: "GPL-3.0-or-later" },
    { title: "ONNX Runtime", licence: "MIT", holder: "Microsoft Corporation" },
    { title: "llama.cpp", licence: "MIT", holder: "The ggml authors" },
    { title: "Silero VAD", licence: "MIT", holder: "Silero Team" },
    { title: "SQLite", licence: "Public domain" },
  ],
  data: [
    {
      title: "Manrope",
      licence: "SIL Open Font License 1.1",
      shippedIn: "@expo-google-fonts/manrope",
    },
    {
      title: "Inter",
      licence: "SIL Open Font License 1.1",
      shippedIn: "@expo-google-fonts/inter",
    },
    { title: "Lucide", licence: "ISC", shippedIn: "lucide-react-native" },
    { title: "Unicode CLDR", licence: "Unicode License v3" },
    {
      title: "Adobe CMaps",
      licence: "BSD-3-Clause",
      holder: "Adobe Systems Incorporated",
    },
    { title: "GeoNames (geonames.org)", licence: "CC BY 4.0" },
    { title: "Open-Meteo", licence: "CC BY 4.0" },
  ],
  libraries,
} satisfies Record<string, Credit[]>;

/** The work's own licence text, or else the standard one, in paragraphs. Empty when the app holds neither. */
export function licenceParagraphs({
  title,
  licence,
  holder,
  shippedIn,
}: Credit) {
  const texts: Record<
    string,
    string | undefined
  > = require("./licence-texts.json");
  const standard = licence.split(" AND ").flatMap((name) => texts[name] ?? []);
  if (holder) standard.unshift(`Copyright © ${holder}`);
  return (texts[shippedIn ?? title] ?? standard.join("\n\n"))
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter(Boolean);
}
