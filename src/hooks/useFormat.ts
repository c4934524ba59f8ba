import { useTranslation } from "react-i18next";

import type { InterfaceLanguage } from "@/constants";
import { formatsFor } from "@/localization/formats/formats";

/** Dates, sizes and language names in the interface language. */
export const useFormat = () =>
  formatsFor(useTranslation().i18n.language as InterfaceLanguage);
