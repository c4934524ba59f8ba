import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { Group, IconButton, Row, Section } from "@/components/ui";
import { useAction, useDiary, useDiaryQuery } from "@/hooks";

export function Corrections() {
  const { t } = useTranslation();
  const { data: corrections } = useDiaryQuery(
    ["corrections"],
    ["settings", "records"],
    ({ transcripts }) => transcripts.corrections(),
  );
  const [forget] = useAction(useDiary().transcripts.forgetCorrection);
  if (!corrections?.length) return null;
  return (
    <Section label={t("settings.corrections.title")}>
      <Group>
        {corrections.map(({ heard, meant }) => (
          <Row
            key={heard}
            title={meant}
            subtitle={t("settings.corrections.heard", { heard })}
            trailing={
              <IconButton
                icon={X}
                size={18}
                tone="soft"
                label={t("settings.corrections.forget", { meant })}
                onPress={() => forget(heard)}
              />
            }
          />
        ))}
      </Group>
    </Section>
  );
}
