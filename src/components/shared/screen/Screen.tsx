import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { BlurTargetView } from "expo-blur";
import { use, useRef, useState, type ReactNode, type Ref } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "@/components/ui";
import { COLUMN_WIDTH, space, themedStyles, TOUCH_TARGET } from "@/theme";

import { TOP_BAR_HEIGHT, TopBar, type TopBarProps } from "./TopBar";

interface FrameProps extends TopBarProps {
  /** Floats on the bottom edge, and rides on the keyboard. It must keep itself clear of the home bar, as `Dock` does. */
  dock?: ReactNode;
  /** An `ActionBar`, which floats over the content above the dock. */
  floating?: ReactNode;
  testID?: string;
}

type Padding = Record<
  "paddingTop" | "paddingBottom" | "paddingHorizontal",
  number
>;

type OnScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

function Frame({
  title,
  back,
  actions,
  dock,
  floating,
  testID,
  children,
}: FrameProps & {
  children: (padding: Padding, onScroll: OnScroll) => ReactNode;
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const content = useRef<View>(null);
  const [dockHeight, setDockHeight] = useState(0);
  const [scrolled, setScrolled] = useState(false);
  const onScroll: OnScroll = ({ nativeEvent }) =>
    setScrolled(nativeEvent.contentOffset.y > space.xs);
  const bottom = dock ? dockHeight : insets.bottom;
  return (
    <KeyboardAvoidingView
      testID={testID}
      behavior="padding"
      // It takes its own top for the window's.
      keyboardVerticalOffset={use(Banner).height - insets.bottom}
      style={styles.page}
    >
      <View style={styles.page}>
        <BlurTargetView ref={content} role="main" style={styles.page}>
          {children(
            {
              paddingTop: insets.top + TOP_BAR_HEIGHT + space.sm,
              paddingBottom: bottom + space.xl + (floating ? TOUCH_TARGET : 0),
              paddingHorizontal:
                space.lg + Math.max(0, width - COLUMN_WIDTH) / 2,
            },
            onScroll,
          )}
        </BlurTargetView>
        <TopBar
          title={title}
          back={back}
          actions={actions}
          content={content}
          scrolled={scrolled}
        />
        {dock ? (
          <View
            style={styles.dock}
            onLayout={({ nativeEvent }) =>
              setDockHeight(nativeEvent.layout.height)
            }
          >
            {dock}
          </View>
        ) : null}
        {floating ? (
          <View style={[styles.dock, { bottom: bottom + space.sm }]}>
            {floating}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const scrolling = {
  keyboardShouldPersistTaps: "handled",
  // A browser's keyboard can scroll only what it can focus.
  ...Platform.select({
    web: { tabIndex: 0 as const },
    default: { keyboardDismissMode: "on-drag" as const },
  }),
} as const;

/** A page that scrolls under a frosted top bar. Its children stand 16 apart, and one with `flex: 1` fills the rest. */
export function Screen({
  children,
  scrollRef,
  ...frame
}: FrameProps & { children?: ReactNode; scrollRef?: Ref<ScrollView> }) {
  const styles = useStyles();
  return (
    <Frame {...frame}>
      {(padding, onScroll) => (
        <ScrollView
          ref={scrollRef}
          {...scrolling}
          onScroll={onScroll}
          scrollEventThrottle={100}
          contentContainerStyle={[styles.column, padding]}
        >
          {children}
        </ScrollView>
      )}
    </Frame>
  );
}

type ListProps<Item> = FrameProps &
  FlashListProps<Item> & { listRef?: Ref<FlashListRef<Item>> };

/** The same page around a FlashList, whose props it takes. */
export function ListScreen<Item>({
  title,
  back,
  actions,
  dock,
  floating,
  testID,
  listRef,
  ...list
}: ListProps<Item>) {
  return (
    <Frame {...{ title, back, actions, dock, floating, testID }}>
      {(padding, onScroll) => (
        <FlashList
          ref={listRef}
          {...scrolling}
          maintainVisibleContentPosition={{ disabled: true }}
          {...list}
          onScroll={(event) => {
            onScroll(event);
            list.onScroll?.(event);
          }}
          contentContainerStyle={padding}
        />
      )}
    </Frame>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: { flexGrow: 1, gap: space.lg },
  dock: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: "box-none",
  },
}));
