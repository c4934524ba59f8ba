import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { corner, lift, space, themedStyles } from "@/theme";

import { IconButton } from "./Button";

/** A floating pill with what can be done to the chosen thing: small plain buttons, and Done at its end. */
export function ActionBar({
  children,
  onClose,
}: {
  children: ReactNode;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="toolbar" style={styles.bar}>
      {children}
      <IconButton
        icon={X}
        size={18}
        tone="faint"
        label={t("common.done")}
        onPress={onClose}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: corner.sheet,
    backgroundColor: palette.raised,
    boxShadow: lift.popover,
  },
}));
