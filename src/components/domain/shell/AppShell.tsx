import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { Appearance, Platform, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { FailedState } from "@/components/shared";
import { MessageHost } from "@/components/ui";
import { i18n } from "@/localization";
import { diaryQueries, launchDiary, useOpenDiary } from "@/stores";
import { showFailure } from "@/stores/messages";
import { FONT_FILES, PALETTES, SchemeContext } from "@/theme";
import { logged } from "@/utils";

void SplashScreen.preventAutoHideAsync();

// A failure is kept in the store, and shown from there.
const launch = () => launchDiary().catch(logged("AppShell launchDiary"));

/** The theme, the language and the gestures, which the error screens need too. */
export function Surroundings({ children }: { children: ReactNode }) {
  const theme = useOpenDiary(({ settings }) => settings?.theme ?? "system");
  const language = useOpenDiary(({ settings }) => settings?.uiLang ?? "en");
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "system" ? systemScheme : theme;

  useEffect(() => void SplashScreen.hideAsync(), []);
  useEffect(() => {
    if (Platform.OS === "web") {
      document.documentElement.lang = language;
      document.documentElement.style.colorScheme = scheme;
    } else {
      // The keyboard and the system's own sheets follow this.
      Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
      // It shows behind the keyboard, and between screens.
      setBackgroundColorAsync(PALETTES[scheme].page).catch(
        logged("window colour"),
      );
    }
  }, [theme, scheme, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <SchemeContext value={scheme}>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        <GestureHandlerRootView
          style={{ flex: 1, backgroundColor: PALETTES[scheme].page }}
        >
          {children}
        </GestureHandlerRootView>
      </SchemeContext>
    </I18nextProvider>
  );
}

/** Holds the splash until the diary and the fonts are there, then shows its children. */
export function AppShell({ children }: { children: ReactNode }) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const isOpen = useOpenDiary(({ diary }) => diary !== null);
  const openError = useOpenDiary((state) => state.openError);
  const startError = useOpenDiary((state) => state.startError);

  useEffect(() => void launch(), []);
  useEffect(() => {
    if (startError) showFailure(startError);
  }, [startError]);

  if (!(fontsLoaded || fontError) || !(isOpen || openError)) return null;
  return (
    <Surroundings>
      {isOpen ? (
        <QueryClientProvider client={diaryQueries}>
          {children}
          <MessageHost />
        </QueryClientProvider>
      ) : (
        <FailedState
          title={i18n.t("common.cannotOpen")}
          error={openError}
          onRetry={launch}
        />
      )}
    </Surroundings>
  );
}
