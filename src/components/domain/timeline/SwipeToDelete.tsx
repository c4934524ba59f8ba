import Trash from "lucide-react-native/icons/trash";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon, Tappable, Text } from "@/components/ui";
import { haptic } from "@/native/haptics";
import { space, themedStyles } from "@/theme";

interface Props {
  /** The list reuses rows; a new id closes this one. */
  id: string;
  onDelete?: () => unknown;
  /** A row that has slid takes no tap: a browser follows every drag with one. */
  children: (hasSlid: boolean) => ReactNode;
}

/** A row that slides left to show Delete. */
export function SwipeToDelete({ id, onDelete, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  const [slidId, setSlidId] = useState<string | null>(null);
  const hasSlid = slidId === id;
  useEffect(() => {
    if (slidId !== null && (slidId !== id || !onDelete)) row.current?.close();
  }, [id, slidId, onDelete]);

  function remove() {
    row.current?.close();
    haptic("medium");
    onDelete?.();
  }

  return (
    <Swipeable
      ref={row}
      enabled={!!onDelete}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSlidId(id)}
      onSwipeableClose={() => setSlidId(null)}
      childrenContainerStyle={styles.front}
      renderRightActions={() => (
        <View style={styles.room}>
          {hasSlid && (
            <Tappable onPress={remove} style={styles.button}>
              <Icon glyph={Trash} size={20} tone="danger" />
              <Text variant="caption" tone="danger" center>
                {t("common.delete")}
              </Text>
            </Tappable>
          )}
        </View>
      )}
    >
      {children(hasSlid)}
    </Swipeable>
  );
}

const useStyles = themedStyles((palette) => ({
  front: { backgroundColor: palette.card },
  room: { width: 96 },
  button: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    backgroundColor: palette.dangerWash,
  },
}));
