import { Redirect } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Ear from "lucide-react-native/icons/ear";
import Languages from "lucide-react-native/icons/languages";
import Mic from "lucide-react-native/icons/mic";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";

import { LanguageRow, Loaded } from "@/components/shared";
import { Button, Group, Notice } from "@/components/ui";
import type { InterfaceLanguage } from "@/constants";
import { useAction, useDiary, useFormat, useSettings } from "@/hooks";
import { useModelLibrary } from "@/hooks/useModelLibrary";
import { bytesLeft, notStarted } from "@/services/ai/models";

import { SpokenLanguagesRow } from "../settings/SpokenLanguagesRow";
import { ArchiveWork } from "../archive/ArchiveWork";
import { RescueNotice } from "../archive/RescueNotice";
import { RestoreButton } from "../archive/RestoreButton";

import { DownloadPlan } from "./DownloadPlan";
import { Step, STEP_COUNT, type StepProps } from "./Step";

function LanguageStep(props: StepProps) {
  const { t } = useTranslation();
  const { settings } = useDiary();
  const { uiLang, nativeLang } = useSettings();
  const [update] = useAction(settings.update);
  // Most people want one language for both, so the second follows the first until it is set apart.
  const chooseInterface = (language: InterfaceLanguage) =>
    update({
      uiLang: language,
      nativeLang: nativeLang === uiLang ? language : nativeLang,
    });
  return (
    <Step
      {...props}
      icon={ShieldCheck}
      title={t("onboarding.welcome.title")}
      body={t("onboarding.welcome.body")}
      buttons={
        <>
          <Button label={t("common.continue")} onPress={props.onNext} />
          <RestoreButton kind="plain" />
        </>
      }
    >
      <RescueNotice bare />
      <ArchiveWork />
      <Group>
        <LanguageRow
          icon={Smartphone}
          title={t("settings.languages.interface")}
          value={uiLang}
          onChoose={chooseInterface}
        />
        <LanguageRow
          icon={Languages}
          title={t("settings.languages.native")}
          subtitle={t("onboarding.welcome.nativeLangHint")}
          value={nativeLang}
          onChoose={(language) => update({ nativeLang: language })}
        />
        <SpokenLanguagesRow icon={Ear} />
      </Group>
      <Notice text={t("onboarding.welcome.onlyHere")} />
    </Step>
  );
}

function ModelStep(props: StepProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { models } = useDiary();
  const library = useModelLibrary();
  const [download] = useAction(() => models.download());
  const missing = library.data ? notStarted(library.data) : [];
  const hasFailed = missing.some(({ state }) => state === "error");
  const speechIsComing =
    library.data?.modelState === "ready" ||
    library.data?.modelState === "downloading";
  const buttons = missing.length ? (
    <>
      <Button
        icon={Download}
        label={
          hasFailed
            ? t("common.retry")
            : t("onboarding.models.download", {
                size: format.size(bytesLeft(missing)),
              })
        }
        onPress={download}
      />
      <Button
        kind="plain"
        label={t(speechIsComing ? "common.continue" : "common.notNow")}
        onPress={props.onNext}
      />
    </>
  ) : (
    library.status !== "pending" && (
      <Button label={t("common.continue")} onPress={props.onNext} />
    )
  );
  return (
    <Step
      {...props}
      icon={Download}
      title={t("onboarding.models.title")}
      body={t("onboarding.models.body")}
      buttons={buttons}
    >
      <Loaded query={library}>
        {(status) => <DownloadPlan status={status} />}
      </Loaded>
    </Step>
  );
}

function MicrophoneStep(props: StepProps) {
  const { t } = useTranslation();
  const { recorder } = useDiary();
  const [refused, setRefused] = useState(false);
  const [ask, asking] = useAction(async () => {
    if (await recorder.requestMicrophone()) await props.onNext();
    else setRefused(true);
  });
  const buttons = refused ? (
    <Button label={t("common.continue")} onPress={props.onNext} />
  ) : (
    <Button
      label={t("onboarding.microphone.allow")}
      busy={asking}
      onPress={ask}
    />
  );
  return (
    <Step
      {...props}
      icon={Mic}
      title={t("onboarding.microphone.title")}
      body={t("onboarding.microphone.body")}
      buttons={buttons}
    >
      {refused && (
        <Notice tone="caution" text={t("onboarding.microphone.refused")}>
          {Platform.OS !== "web" && (
            <Button
              small
              kind="secondary"
              label={t("common.openSettings")}
              onPress={() => Linking.openSettings()}
            />
          )}
        </Notice>
      )}
      <Notice icon={Users} text={t("onboarding.microphone.advice")} />
    </Step>
  );
}

const STEPS = [LanguageStep, ModelStep, MicrophoneStep];

export function OnboardingScreen() {
  const { settings } = useDiary();
  const { onboarded } = useSettings();
  const [number, setNumber] = useState(1);
  const [finish] = useAction(() => settings.update({ onboarded: true }));
  if (onboarded) return <Redirect href="/" />;
  const Current = STEPS[number - 1];
  return (
    <Current
      number={number}
      onBack={() => setNumber(number - 1)}
      onNext={number < STEP_COUNT ? () => setNumber(number + 1) : finish}
      onSkip={finish}
    />
  );
}
