import { useState } from "react";

import { OptionSheet, Row, type Glyph } from "@/components/ui";
import {
  INTERFACE_LANGUAGE_CODES,
  INTERFACE_LANGUAGES,
  type InterfaceLanguage,
} from "@/constants";
import { useFormat } from "@/hooks/useFormat";

interface SheetProps {
  title: string;
  value: InterfaceLanguage | null;
  onChoose: (language: InterfaceLanguage) => unknown;
}

/** Picks one of the ten languages, each shown under its own name. */
function LanguageSheet(props: SheetProps & { onClose: () => void }) {
  const format = useFormat();
  const options = INTERFACE_LANGUAGE_CODES.map((value) => {
    const label = INTERFACE_LANGUAGES[value];
    const detail = format.language(value);
    return { value, label, detail: detail === label ? undefined : detail };
  });
  return <OptionSheet {...props} options={options} />;
}

export function LanguageRow({
  subtitle,
  icon,
  ...sheet
}: SheetProps & { subtitle?: string; icon?: Glyph }) {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        title={sheet.title}
        subtitle={subtitle}
        icon={icon}
        value={sheet.value ? INTERFACE_LANGUAGES[sheet.value] : undefined}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <LanguageSheet {...sheet} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
