import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { corner, lift, space, themedStyles } from "@/theme";

import { Icon, type Glyph } from "../Icon";
import { MessageHost } from "../messages/MessageHost";
import { useWindowInsets } from "../overlay/layers";
import { Overlay } from "../overlay/Overlay";
import { Text } from "../Text";

interface Props {
  icon: Glyph;
  title: string;
  body: string;
  onClose: () => void;
  /** The buttons, the main one first. */
  children: ReactNode;
}

/** A floating card that explains something before the user goes on. */
export function ExplainerSheet({
  icon,
  title,
  body,
  onClose,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useWindowInsets();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      layout={[
        styles.layout,
        {
          paddingTop: insets.top + space.lg,
          paddingBottom: insets.bottom + space.xl,
        },
      ]}
      panel={styles.panel}
      rise={300}
      grip={
        <View style={styles.halo}>
          <View style={styles.disc}>
            <Icon glyph={icon} tone="onAccent" />
          </View>
        </View>
      }
      above={<MessageHost />}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" aria-level={2} variant="subheading" center>
          {title}
        </Text>
        <Text tone="soft" center>
          {body}
        </Text>
        <View style={styles.buttons}>{children}</View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  layout: {
    justifyContent: "flex-end",
    alignItems: "center",
    paddingHorizontal: space.lg,
  },
  panel: {
    width: "100%",
    maxWidth: 400,
    borderRadius: corner.sheet,
    backgroundColor: palette.card,
    boxShadow: lift.sheet,
  },
  content: { padding: space.xl, paddingTop: space.sm, gap: space.sm },
  halo: {
    alignSelf: "center",
    marginTop: space.xl,
    marginBottom: space.md,
    padding: space.lg,
    borderRadius: corner.round,
    backgroundColor: palette.accentWash,
  },
  disc: {
    padding: space.lg,
    borderRadius: corner.round,
    backgroundColor: palette.accent,
  },
  buttons: { marginTop: space.xl, gap: space.md },
}));
