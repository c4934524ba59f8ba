import X from "lucide-react-native/icons/x";
import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import {
  COLUMN_WIDTH,
  corner,
  lift,
  space,
  themedStyles,
  TOUCH_TARGET,
} from "@/theme";

import { IconButton } from "../Button";
import { MessageHost } from "../messages/MessageHost";
import { AboveSheets, useWindowInsets } from "../overlay/layers";
import { Overlay } from "../overlay/Overlay";
import { Text } from "../Text";

interface Props {
  title: string;
  onClose: () => void;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet on the bottom edge. Its children scroll, and stand 16 apart. */
export function Sheet({ title, onClose, footer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useWindowInsets();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      layout={[styles.layout, { paddingTop: insets.top + space.xxl }]}
      panel={[styles.panel, { paddingBottom: insets.bottom }]}
      rise={300}
      grip={
        <View style={styles.header}>
          <Text
            role="heading"
            aria-level={2}
            variant="title"
            center
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton
            icon={X}
            size={22}
            tone="soft"
            label={t("common.close")}
            onPress={onClose}
          />
        </View>
      }
      above={
        <>
          <MessageHost />
          {use(AboveSheets)}
        </>
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.content}>{footer}</View>}
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  layout: { justifyContent: "flex-end", alignItems: "center" },
  panel: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.fill,
    backgroundColor: palette.page,
    boxShadow: lift.sheet,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: space.sm,
    paddingTop: 0,
    paddingLeft: space.sm + TOUCH_TARGET,
  },
  title: { flex: 1 },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.lg },
}));
