import { Children, Fragment, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { corner, space, themedStyles } from "@/theme";

import { Text } from "./Text";

/** A padded card whose children stand 8 apart. */
export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.surface, styles.padded, style]} />;
}

export function Hairline() {
  return <View style={useStyles().hairline} />;
}

/** One card of rows with hairlines between them. */
export function Group({ children, style, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.surface, styles.clipped, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as { key?: string }).key ?? index}>
          {index > 0 && <Hairline />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface SectionProps {
  label?: string;
  /** Stands at the right of the label. */
  action?: ReactNode;
  footnote?: string;
  children?: ReactNode;
}

export function Section({ label, action, footnote, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={[styles.section, !!label && styles.labelled]}>
      {!!label && (
        <View style={styles.labelRow}>
          <Text
            role="heading"
            aria-level={2}
            variant="label"
            tone="soft"
            style={styles.label}
          >
            {label}
          </Text>
          {action}
        </View>
      )}
      {children}
      {!!footnote && (
        <Text variant="footnote" tone="faint" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  surface: {
    backgroundColor: palette.card,
    borderRadius: corner.card,
  },
  padded: { padding: space.lg, gap: space.sm },
  clipped: { overflow: "hidden" },
  hairline: { height: 1, backgroundColor: palette.hairline },
  section: { gap: space.sm },
  labelled: { marginTop: space.sm },
  labelRow: { flexDirection: "row", alignItems: "center", gap: space.sm },
  label: { flex: 1, paddingHorizontal: space.xs },
  footnote: { paddingHorizontal: space.xs },
}));
