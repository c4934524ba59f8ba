import { Stack, type ErrorBoundaryProps } from "expo-router";

import { RecorderHost } from "@/components/domain/recorder/RecorderHost";
import { AppLock } from "@/components/domain/shell/AppLock";
import { AppShell, Surroundings } from "@/components/domain/shell/AppShell";
import { FailedState } from "@/components/shared";
import { usePalette } from "@/theme";

// A screen opened by a link has the Timeline behind it.
export const unstable_settings = { anchor: "index" };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return (
    <Surroundings>
      <FailedState error={error} onRetry={retry} />
    </Surroundings>
  );
}

function Routes() {
  const { page } = usePalette();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: page },
      }}
    />
  );
}

export default function RootLayout() {
  return (
    <AppShell>
      <AppLock>
        <RecorderHost>
          <Routes />
        </RecorderHost>
      </AppLock>
    </AppShell>
  );
}
