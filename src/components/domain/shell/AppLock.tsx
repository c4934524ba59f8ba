import Lock from "lucide-react-native/icons/lock";
import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import {
  AppState,
  BackHandler,
  Keyboard,
  Modal,
  Platform,
  View,
} from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { useStore } from "zustand";

import { EmptyState } from "@/components/shared";
import { Button } from "@/components/ui";
import { useSettings } from "@/hooks";
import { i18n } from "@/localization";
import {
  canLock,
  hideFromAppSwitcher,
  verifyOwner,
} from "@/native/app-lock/app-lock";
import { showFailure } from "@/stores";
import { createAppLock } from "@/stores/app-lock/app-lock";
import { useRecorder } from "@/stores/recorder";
import { themedStyles } from "@/theme";
import { logged } from "@/utils";

const guard = {
  canLock,
  verifyOwner: () => verifyOwner(i18n.t("settings.lock.prompt")),
  now: Date.now,
};

export function AppLock({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { appLock } = useSettings();
  const [lock] = useState(() => createAppLock(guard, appLock));
  const covered = useStore(lock.store, (state) => state.covered) && appLock;

  useEffect(() => {
    if (!appLock) return;
    hideFromAppSwitcher(true).catch(showFailure);
    if (lock.store.getState().covered) lock.unlock().catch(showFailure);
    const changes = AppState.addEventListener("change", (state) => {
      if (state === "background") lock.onBackground();
      if (state === "active") lock.onForeground().catch(showFailure);
    });
    return () => {
      changes.remove();
      // This fails when Android has destroyed the activity, whose flag is then gone too.
      hideFromAppSwitcher(false).catch(logged("AppLock hideFromAppSwitcher"));
    };
  }, [appLock, lock]);

  return (
    <>
      <View
        // Or covering would move the screens to a new native parent, which closes their sheets on Android.
        collapsable={false}
        aria-hidden={covered}
        style={[styles.app, covered && styles.unseen]}
      >
        {children}
      </View>
      {appLock && Platform.OS === "ios" && !covered && <SwitcherCover />}
      {covered && <Cover onUnlock={() => lock.unlock().catch(showFailure)} />}
    </>
  );
}

function onAppStateChange(listener: () => void) {
  const changes = AppState.addEventListener("change", listener);
  return () => changes.remove();
}

/** The blur that iOS shows in the app switcher lies under open sheets. */
function SwitcherCover() {
  const styles = useStyles();
  const isInactive = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState === "inactive",
  );
  return (
    isInactive && (
      <FullWindowOverlay>
        <View style={styles.cover} />
      </FullWindowOverlay>
    )
  );
}

/** Lies over open sheets too. On iOS a modal cannot, so it is a window overlay there. */
function Cover({ onUnlock }: { onUnlock: () => unknown }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRecording = useRecorder(({ phase }) => phase !== "idle");
  useEffect(() => Keyboard.dismiss(), []);
  const face = (
    <View style={styles.cover}>
      <EmptyState
        icon={Lock}
        title={t("settings.lock.locked")}
        body={isRecording ? t("settings.lock.stillRecording") : undefined}
      >
        <Button label={t("settings.lock.unlock")} onPress={onUnlock} />
      </EmptyState>
    </View>
  );
  if (Platform.OS === "ios")
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        {face}
      </FullWindowOverlay>
    );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("settings.lock.locked")}
      onRequestClose={BackHandler.exitApp}
    >
      {face}
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  app: { flex: 1 },
  unseen: { opacity: 0 },
  cover: { position: "absolute", inset: 0, backgroundColor: palette.page },
}));
