import HardDrive from "lucide-react-native/icons/hard-drive";
import MicOff from "lucide-react-native/icons/mic-off";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";

import { Button, createNewestHook, ExplainerSheet } from "@/components/ui";
import { useAction, useDiary } from "@/hooks";
import { describeProblem, type Problem } from "@/localization";
import { showRecorderSheet, useRecorder } from "@/stores/recorder";

const close = () => showRecorderSheet(null);

function ConsentSheet({ onAccept }: { onAccept: () => unknown }) {
  const { t } = useTranslation();
  const { device, recorder, settings } = useDiary();
  const [accept] = useAction(async () => {
    await settings.update({ consentNoticeSeen: true });
    close();
    await onAccept();
    // Asked once, and only now, so that the question holds up no recording.
    if (recorder.state().recordId) await device.notifier.requestPermission();
  });
  return (
    <ExplainerSheet
      icon={Users}
      title={t("recorder.consent.title")}
      body={t("recorder.consent.body")}
      onClose={close}
    >
      <Button label={t("recorder.consent.accept")} onPress={accept} />
      <Button label={t("common.notNow")} kind="plain" onPress={close} />
    </ExplainerSheet>
  );
}

function DeniedSheet() {
  const { t } = useTranslation();
  const hasSettings = Platform.OS !== "web";
  const [openSettings] = useAction(() => {
    close();
    return Linking.openSettings();
  });
  return (
    <ExplainerSheet
      icon={MicOff}
      title={t("recorder.denied.title")}
      body={t(`recorder.denied.${hasSettings ? "body" : "inBrowser"}`)}
      onClose={close}
    >
      {hasSettings && (
        <Button label={t("common.openSettings")} onPress={openSettings} />
      )}
      <Button label={t("common.close")} kind="plain" onPress={close} />
    </ExplainerSheet>
  );
}

function StoppedSheet({ problem }: { problem: Problem }) {
  const { t } = useTranslation();
  return (
    <ExplainerSheet
      icon={HardDrive}
      title={t("recorder.full.title")}
      body={describeProblem(problem)}
      onClose={close}
    >
      <Button label={t("common.close")} onPress={close} />
    </ExplainerSheet>
  );
}

const useIsNewest = createNewestHook();

export function RecorderSheets() {
  const sheet = useRecorder((state) => state.sheet);
  if (!useIsNewest() || !sheet) return null;
  switch (sheet.name) {
    case "consent":
      return <ConsentSheet onAccept={sheet.onAccept} />;
    case "denied":
      return <DeniedSheet />;
    case "stopped":
      return <StoppedSheet problem={sheet.problem} />;
  }
}
