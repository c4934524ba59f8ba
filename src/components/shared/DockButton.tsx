import { View } from "react-native";

import { Icon, Tappable, Text, type Glyph } from "@/components/ui";
import { corner, lift, space, themedStyles } from "@/theme";

interface Props {
  label: string;
  icon: Glyph;
  danger?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

/** A disc over its label, as stands on either side of the record button. */
export function DockButton({ label, icon, danger, disabled, onPress }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      round
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={styles.disc}>
        <Icon glyph={icon} size={20} tone={danger ? "danger" : "ink"} />
      </View>
      <Text variant="caption" tone="soft" center>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: { flex: 1, alignItems: "center", gap: space.xs, marginTop: space.md },
  disc: {
    padding: 14,
    borderRadius: corner.round,
    backgroundColor: palette.raised,
    boxShadow: lift.control,
  },
}));
