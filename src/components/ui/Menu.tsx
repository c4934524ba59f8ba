import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  useWindowDimensions,
  type View,
  type ViewStyle,
} from "react-native";

import { corner, lift, space, themedStyles } from "@/theme";

import { IconButton } from "./Button";
import { Icon, type Glyph } from "./Icon";
import { afterOverlays, noteOverlayClosed, Overlay } from "./overlay/Overlay";
import { Tappable } from "./Tappable";
import { Text, type Tone } from "./Text";

export interface MenuItem {
  label: string;
  icon?: Glyph;
  tone?: Tone;
  onPress: () => unknown;
}

interface Props {
  /** False entries are left out. */
  items: (MenuItem | false)[];
  label?: string;
  icon?: Glyph;
  /** A small grey button, for a row or a card. */
  quiet?: boolean;
  testID?: string;
}

/** A button that opens a popover of actions. */
export function Menu({ items, label, icon = Ellipsis, quiet, testID }: Props) {
  const { t } = useTranslation();
  const button = useRef<View>(null);
  const [anchor, setAnchor] = useState<Anchor | null>(null);
  const name = label ?? t("common.more");
  const open = () =>
    button.current?.measure((_x, _y, width, height, left, top) =>
      setAnchor({ top, bottom: top + height, right: left + width }),
    );
  return (
    <>
      <IconButton
        ref={button}
        testID={testID}
        icon={icon}
        label={name}
        onPress={open}
        {...(quiet && { size: 18, tone: "faint" })}
      />
      {anchor && (
        <Popover
          label={name}
          anchor={anchor}
          items={items.filter((item) => item !== false)}
          onClose={() => setAnchor(null)}
        />
      )}
    </>
  );
}

type Anchor = Record<"top" | "bottom" | "right", number>;

interface PopoverProps {
  label: string;
  anchor: Anchor;
  items: MenuItem[];
  onClose: () => void;
}

function Popover({ label, anchor, items, onClose }: PopoverProps) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const downward = anchor.top < window.height / 2;
  const place: ViewStyle = downward
    ? { paddingTop: anchor.bottom }
    : { justifyContent: "flex-end", paddingBottom: window.height - anchor.top };
  const paddingRight = Math.max(space.lg, window.width - anchor.right);

  function choose(item: MenuItem) {
    onClose();
    noteOverlayClosed();
    afterOverlays(() => void item.onPress());
  }

  return (
    <Overlay
      clear
      label={label}
      onClose={onClose}
      layout={[styles.layout, place, { paddingRight }]}
      panel={styles.panel}
      rise={downward ? -8 : 8}
    >
      <ScrollView
        role="menu"
        aria-label={label}
        contentContainerStyle={styles.items}
      >
        {items.map((item) => (
          <Tappable
            key={item.label}
            role="menuitem"
            onPress={() => choose(item)}
            style={styles.item}
          >
            {item.icon && (
              <Icon glyph={item.icon} size={20} tone={item.tone ?? "soft"} />
            )}
            <Text tone={item.tone} style={styles.label}>
              {item.label}
            </Text>
          </Tappable>
        ))}
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  layout: {
    alignItems: "flex-end",
    paddingTop: space.xxl,
    paddingBottom: space.xxl,
    paddingLeft: space.lg,
  },
  panel: {
    minWidth: 220,
    maxWidth: "100%",
    borderRadius: corner.card,
    backgroundColor: palette.raised,
    boxShadow: lift.popover,
  },
  items: { paddingVertical: space.xs },
  item: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1 },
}));
