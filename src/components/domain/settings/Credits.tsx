import { useState } from "react";

import { Group, Row, Sheet, Text } from "@/components/ui";
import { licenceParagraphs, type Credit } from "@/constants/credits/credits";

/** Works with their licences. A row opens the licence's text. */
export function Credits({ credits }: { credits: Credit[] }) {
  const [opened, setOpened] = useState<Credit | null>(null);
  return (
    <>
      <Group>
        {credits.map((credit) => (
          <Row
            key={credit.title}
            title={credit.title}
            subtitle={credit.licence}
            onPress={
              licenceParagraphs(credit).length
                ? () => setOpened(credit)
                : undefined
            }
          />
        ))}
      </Group>
      {opened && (
        <Sheet title={opened.title} onClose={() => setOpened(null)}>
          {licenceParagraphs(opened).map((paragraph, index) => (
            <Text
              key={index}
              selectable
              variant="detail"
              accessibilityLanguage="en"
            >
              {paragraph}
            </Text>
          ))}
        </Sheet>
      )}
    </>
  );
}
