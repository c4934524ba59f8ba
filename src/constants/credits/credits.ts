import libraries from "./libraries.json";

/** Others' work in the app. `npm run credits` lists the libraries from package.json. */
export const CREDITS = {
  engines: [
    { title: "sherpa-onnx", licence: "Apache-2.0" },
    { title: "eSpeak-ng", licence: "GPL-3.0-or-later" },
    { title: "ONNX Runtime", licence: "MIT" },
    { title: "llama.cpp", licence: "MIT" },
    { title: "Silero VAD", licence: "MIT" },
    { title: "SQLite", licence: "Public domain" },
  ],
  data: [
    { title: "Manrope", licence: "SIL Open Font License 1.1" },
    { title: "Inter", licence: "SIL Open Font License 1.1" },
    { title: "Lucide", licence: "ISC" },
    { title: "Unicode CLDR", licence: "Unicode License v3" },
    { title: "Adobe CMaps", licence: "BSD-3-Clause" },
    { title: "GeoNames (geonames.org)", licence: "CC BY 4.0" },
    { title: "Open-Meteo", licence: "CC BY 4.0" },
  ],
  libraries: libraries as Record<string, string[]>,
};
