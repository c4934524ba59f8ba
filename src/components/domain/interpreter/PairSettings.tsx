import { useTranslation } from "react-i18next";

import { LanguageRow } from "@/components/shared";
import { Group, Notice, Row, SwitchRow } from "@/components/ui";
import { INTERFACE_LANGUAGES, type InterfaceLanguage } from "@/constants";
import {
  useAction,
  useDiary,
  useDiaryQuery,
  useFormat,
  useSettings,
} from "@/hooks";
import { isForeign } from "@/utils";

import { NeedsDownload } from "../models/NeedsDownload";

/** The language that the user last chose to interpret or learn. */
export function useOtherLanguage(): InterfaceLanguage {
  const { interpreterLang, nativeLang } = useSettings();
  if (interpreterLang && isForeign(interpreterLang, nativeLang))
    return interpreterLang;
  return nativeLang === "en" ? "es" : "en";
}

export function OtherLanguageRow({ title }: { title: string }) {
  const { t } = useTranslation();
  const { settings } = useDiary();
  const [choose] = useAction((interpreterLang: InterfaceLanguage) => {
    if (!isForeign(interpreterLang, settings.get().nativeLang))
      throw new Error(t("interpreter.sameLanguage"));
    return settings.update({ interpreterLang });
  });
  return (
    <LanguageRow title={title} value={useOtherLanguage()} onChoose={choose} />
  );
}

/** The pair, and what each direction still lacks. */
export function PairSettings() {
  const { t } = useTranslation();
  const format = useFormat();
  const { settings } = useDiary();
  const { nativeLang, interpreterSpeaks } = useSettings();
  const otherLang = useOtherLanguage();
  const [setSpeaks] = useAction((on: boolean) =>
    settings.update({ interpreterSpeaks: on }),
  );
  const { data: lacking } = useDiaryQuery(
    ["interpreter", nativeLang, otherLang, interpreterSpeaks],
    ["models"],
    async ({ interpreter, device }) => {
      const { toNative, toOther } = await interpreter.readiness(otherLang);
      const pair = [otherLang, nativeLang];
      const voices = await Promise.all(
        pair.map(
          (lang) => !interpreterSpeaks || device.speechOutput.canSpeak(lang),
        ),
      );
      return {
        translator: pair.filter(
          (_, at) => [toOther, toNative][at] === "needs_model",
        ),
        voice: pair.filter((_, at) => !voices[at]),
      };
    },
  );
  const named = (langs: InterfaceLanguage[]) => ({
    language: langs.map(format.language).join(" / "),
  });

  return (
    <>
      <Group>
        <Row
          title={t("interpreter.mine")}
          value={INTERFACE_LANGUAGES[nativeLang]}
        />
        <OtherLanguageRow title={t("interpreter.theirs")} />
        <SwitchRow
          title={t("interpreter.speak")}
          checked={interpreterSpeaks}
          onChange={setSpeaks}
        />
      </Group>
      {!!lacking?.voice.length && (
        <Notice text={t("interpreter.noVoice", named(lacking.voice))} />
      )}
      <NeedsDownload
        job="speech"
        family="whisper"
        reason={t("interpreter.needsWhisper")}
      />
      {!!lacking?.translator.length && (
        <NeedsDownload
          job="translator"
          reason={t("interpreter.needsTranslator", named(lacking.translator))}
        />
      )}
    </>
  );
}
