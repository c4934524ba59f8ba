import type { ReactNode } from "react";
import { View } from "react-native";

import { corner, lift, space, themedStyles } from "@/theme";

/** A floating pill with what can be done to the chosen thing: small plain buttons, and icon buttons. */
export function ActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View role="toolbar" style={styles.bar}>
      {children}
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
