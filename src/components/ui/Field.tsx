import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";

import {
  corner,
  space,
  themedStyles,
  TOUCH_TARGET,
  TYPE_SCALE,
  usePalette,
} from "@/theme";

import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface FieldProps extends TextInputProps {
  label: string;
  /** The label shows as the placeholder only, as in a search box or a chat. */
  compact?: boolean;
  hint?: string;
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  compact,
  hint,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View
        style={[
          styles.box,
          compact && styles.pill,
          focused && styles.focused,
          !!error && styles.wrong,
        ]}
      >
        {leading}
        <View style={styles.column}>
          {!compact && (
            <Text
              aria-hidden
              variant="caption"
              tone="faint"
              style={styles.label}
            >
              {label}
            </Text>
          )}
          <TextInput
            aria-label={label}
            placeholder={compact ? label : undefined}
            placeholderTextColor={palette.faintInk}
            cursorColor={palette.accent}
            maxFontSizeMultiplier={2}
            {...input}
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              !compact && styles.underLabel,
              input.multiline && styles.multiline,
              style,
            ]}
          />
        </View>
        {trailing}
      </View>
      {!!(error || hint) && (
        <Text
          role={error ? "alert" : undefined}
          variant="footnote"
          tone={error ? "danger" : "faint"}
          style={styles.hint}
        >
          {error || hint}
        </Text>
      )}
    </View>
  );
}

export function SearchField(
  props: FieldProps & { value: string; onChangeText: (text: string) => void },
) {
  const { t } = useTranslation();
  return (
    <Field
      compact
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon glyph={Search} size={18} tone="faint" />}
      trailing={
        props.value ? (
          <IconButton
            icon={X}
            size={18}
            tone="soft"
            label={t("common.clear")}
            onPress={() => props.onChangeText("")}
          />
        ) : null
      }
      {...props}
    />
  );
}

const { fontFamily, fontSize } = TYPE_SCALE.body;

const useStyles = themedStyles((palette) => ({
  field: { gap: space.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.fill,
    backgroundColor: palette.card,
  },
  pill: { borderRadius: corner.sheet },
  focused: { borderColor: palette.accent },
  wrong: { borderColor: palette.danger },
  column: { flex: 1 },
  label: { marginTop: space.sm },
  // No line height: iOS would push a single line off centre.
  input: {
    fontFamily,
    fontSize,
    color: palette.ink,
    minHeight: TOUCH_TARGET + 2,
    paddingVertical: space.md,
    paddingLeft: 0,
    paddingRight: space.sm,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  underLabel: { marginTop: -14, paddingTop: 16, paddingBottom: space.sm },
  multiline: { maxHeight: 180, lineHeight: 22, textAlignVertical: "top" },
  hint: { paddingHorizontal: space.xs },
}));
