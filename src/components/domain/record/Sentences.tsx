import { Fragment } from "react";
import { Text as Span } from "react-native";

import { Text } from "@/components/ui";
import { UNCLEAR_TEXT } from "@/constants";
import type { Segment } from "@/services/database";
import { spaceAfter } from "@/services/library/timeline";
import { themedStyles } from "@/theme";

import { UnclearMark } from "../speakers/UnclearMark";
import { Findable } from "../search/FindBar";

export interface LineChoice {
  /** The line being played. */
  currentId: string | null;
  chosenId: string | null;
  /** A tap chooses and plays. A long press only chooses. */
  onChoose: (line: Segment, play: boolean) => void;
}

interface Props extends LineChoice {
  lines: Segment[];
  /** Shows the lines' translations in place of their words. */
  translation?: boolean;
}

/** Lines as running text. Each is a link, since phones read out no other kind of control inside a text. */
export function Sentences({
  lines,
  translation,
  currentId,
  chosenId,
  onChoose,
}: Props) {
  const styles = useStyles();
  const [{ lang, translatedLang }] = lines;
  return (
    <Text
      variant={translation ? "body" : "reading"}
      tone={translation ? "soft" : "ink"}
      accessibilityLanguage={(translation && translatedLang) || lang}
    >
      {lines.map((line, index) => {
        const words = translation ? line.translatedText : line.text;
        if (!words) return null;
        const isCurrent = line.id === currentId;
        const keyboard = {
          onKeyDown: ({ key }: { key: string }) =>
            key === "Enter" && onChoose(line, true),
        };
        return (
          <Fragment key={line.id}>
            <Span
              role="link"
              aria-current={(isCurrent && !translation) || undefined}
              onPress={() => onChoose(line, true)}
              onLongPress={() => onChoose(line, false)}
              {...(keyboard as object)}
              style={[
                isCurrent && styles.current,
                line.id === chosenId && styles.chosen,
              ]}
            >
              {words === UNCLEAR_TEXT ? (
                <UnclearMark />
              ) : (
                <Findable text={words} />
              )}
            </Span>
            {index < lines.length - 1 && spaceAfter(words)}
          </Fragment>
        );
      })}
    </Text>
  );
}

const useStyles = themedStyles((palette) => ({
  current: { color: palette.accentInk },
  chosen: { backgroundColor: palette.highlight },
}));
