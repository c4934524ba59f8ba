import Camera from "lucide-react-native/icons/camera";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Images from "lucide-react-native/icons/images";
import Share from "lucide-react-native/icons/share";
import TextCursorInput from "lucide-react-native/icons/text-cursor-input";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useStore } from "zustand";

import { Screen } from "@/components/shared";
import {
  Button,
  Group,
  Notice,
  Row,
  Section,
  Text,
  TextSheet,
} from "@/components/ui";
import { useAction, useDiary } from "@/hooks";
import { pickers } from "@/native/pickers/pickers";
import type { Pickers } from "@/native/pickers/types";

import { ArrivalRow } from "./ArrivalRow";

const WAYS = [
  { picker: "files", icon: FolderOpen, text: "files" },
  { picker: "photosAndVideos", icon: Images, text: "photos" },
  { picker: "camera", icon: Camera, text: "camera" },
] as const;

export function ImportScreen() {
  const { t } = useTranslation();
  const { imports } = useDiary();
  const arrivals = useStore(imports.results);
  const [isTyping, setTyping] = useState(false);
  const [isCameraDenied, setCameraDenied] = useState(false);
  useEffect(() => imports.clearResults, [imports]);

  const [pick] = useAction(async (picker: keyof Pickers) => {
    const offers = await pickers[picker]();
    setCameraDenied(!offers);
    if (offers) void imports.receive(offers);
  });

  return (
    <Screen title={t("imports.title")}>
      {arrivals.length ? (
        <Section label={t("imports.results")}>
          <Group>
            {arrivals.map((arrival) => (
              <ArrivalRow key={arrival.id} arrival={arrival} />
            ))}
          </Group>
        </Section>
      ) : (
        <Text variant="detail" tone="soft">
          {t("imports.intro")}
        </Text>
      )}
      <Group>
        {WAYS.map(({ picker, icon, text }) => (
          <Row
            key={picker}
            icon={icon}
            title={t(`imports.${text}`)}
            subtitle={t(`imports.${text}Hint`)}
            onPress={() => pick(picker)}
          />
        ))}
        <Row
          icon={TextCursorInput}
          title={t("imports.text")}
          subtitle={t("imports.textHint")}
          onPress={() => setTyping(true)}
        />
      </Group>
      {isCameraDenied && (
        <Notice tone="caution" text={t("imports.cameraDenied")}>
          <Button
            small
            label={t("common.openSettings")}
            onPress={() => Linking.openSettings()}
          />
        </Notice>
      )}
      <Notice icon={Share} text={t("imports.shareTip")} />
      {isTyping && (
        <TextSheet
          multiline
          title={t("imports.text")}
          label={t("imports.textLabel")}
          onSave={imports.addText}
          onClose={() => setTyping(false)}
        />
      )}
    </Screen>
  );
}
