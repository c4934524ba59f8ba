import { View } from "react-native";

import { corner, lift, space, themedStyles, TOUCH_TARGET } from "@/theme";

import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Props<Value> {
  tabs: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A segmented control that switches between views of one thing. */
export function Tabs<Value extends string>({
  tabs,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {tabs.map((tab) => (
        <Tappable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={styles.target}
        >
          <View style={[styles.face, tab.value === value && styles.chosen]}>
            <Text
              variant="action"
              tone={tab.value === value ? "ink" : "soft"}
              center
              style={styles.label}
            >
              {tab.label}
            </Text>
            {!!tab.count && (
              <Text variant="action" tone="accent">
                {tab.count}
              </Text>
            )}
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: "row",
    borderRadius: corner.sheet,
    backgroundColor: palette.well,
  },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: 3 },
  face: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: corner.sheet,
  },
  chosen: { backgroundColor: palette.raised, boxShadow: lift.control },
  label: { flexShrink: 1 },
}));
