import type { UseQueryResult } from "@tanstack/react-query";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  Card,
  Icon,
  Skeleton,
  Text,
  type Glyph,
  type Status,
} from "@/components/ui";
import { corner, space, themedStyles, usePalette } from "@/theme";
import { messageOf } from "@/utils";

interface EmptyProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  body?: string;
  tone?: Status;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  body,
  tone = "accent",
  children,
}: EmptyProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.state}>
      <View style={[styles.halo, { backgroundColor: palette[`${tone}Wash`] }]}>
        <Icon glyph={icon} size={28} tone={tone} />
      </View>
      <Text role="heading" aria-level={2} variant="subheading" center>
        {title}
      </Text>
      {!!body && (
        <Text tone="soft" center style={styles.body}>
          {body}
        </Text>
      )}
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

interface FailedProps {
  error: unknown;
  title?: string;
  onRetry?: () => unknown;
}

export function FailedState({ error, title, onRetry }: FailedProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="caution"
      title={title ?? t("common.failed")}
      body={messageOf(error)}
    >
      {onRetry && (
        <Button kind="secondary" label={t("common.retry")} onPress={onRetry} />
      )}
    </EmptyState>
  );
}

interface LoadedProps<Data> {
  query: Pick<UseQueryResult<Data>, "data" | "error"> & {
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or else that it is loading or has failed. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.error)
    return <FailedState error={query.error} onRetry={query.refetch} />;
  if (query.data !== undefined) return children(query.data);
  return (
    <Card>
      <Skeleton />
    </Card>
  );
}

const useStyles = themedStyles(() => ({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 48,
  },
  halo: { padding: 20, marginBottom: space.sm, borderRadius: corner.round },
  body: { maxWidth: 320 },
  buttons: { width: "100%", maxWidth: 320, marginTop: space.lg, gap: space.sm },
}));
