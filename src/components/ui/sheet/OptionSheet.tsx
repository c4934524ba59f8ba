import { Group } from "../Card";
import { RadioRow } from "../Row";
import { Text } from "../Text";

import { Sheet } from "./Sheet";

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface Props<Value> {
  title: string;
  note?: string;
  options: Option<Value>[];
  value: Value | null;
  onChoose: (value: Value) => unknown;
  onClose: () => void;
}

/** Picks one option, and closes. */
export function OptionSheet<Value extends string>({
  title,
  note,
  options,
  value,
  onChoose,
  onClose,
}: Props<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      {!!note && (
        <Text variant="detail" tone="soft" center>
          {note}
        </Text>
      )}
      <Group role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <RadioRow
            key={option.value}
            title={option.label}
            subtitle={option.detail}
            checked={option.value === value}
            onPress={() => {
              onClose();
              onChoose(option.value);
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}
