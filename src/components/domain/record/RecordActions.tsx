import { router } from "expo-router";
import AudioLines from "lucide-react-native/icons/audio-lines";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Captions from "lucide-react-native/icons/captions";
import Copy from "lucide-react-native/icons/copy";
import FileText from "lucide-react-native/icons/file-text";
import Hash from "lucide-react-native/icons/hash";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageCircleQuestion from "lucide-react-native/icons/message-circle-question-mark";
import Pencil from "lucide-react-native/icons/pencil";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Search from "lucide-react-native/icons/search";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { goBack } from "@/components/shared";
import { Menu, OptionSheet, TextSheet, type Glyph } from "@/components/ui";
import { useAction, useDiary } from "@/hooks";
import { useDeleteRecords } from "@/hooks/useDeleteRecords";
import { useSpeechLanguages } from "@/hooks/useSpeechLanguages";
import { canChangeDay } from "@/services/imports/change-day";
import { shareRecord, type ShareFormat } from "@/services/library/sharing";
import { plainTranscript, type RecordView } from "@/services/library/timeline";
import { askToConfirm, copyText, showMessage } from "@/stores";
import type { DiaryRecord } from "@/services/database";
import { nameOfRecord } from "@/models";

import { ChangeDaySheet } from "../imports/ChangeDaySheet";

import { RenameSheet } from "./RecordHeading";

const DETECT = "detect";

export function RecordActions({
  view,
  onFind,
  beforeDelete,
}: {
  view: RecordView;
  onFind: () => void;
  beforeDelete: () => unknown;
}) {
  const { t } = useTranslation();
  const diary = useDiary();
  const { record } = view;
  const hasText = view.segments.length > 0;
  const hasAudio = record.audioPath !== null;
  const [sheet, setSheet] = useState<
    "rename" | "day" | "place" | "again" | null
  >(null);
  const close = () => setSheet(null);
  const [share] = useAction((format: ShareFormat) =>
    shareRecord(diary, record.id, format),
  );
  const [copy] = useAction(async () => {
    const whole = view.isWhole ? view : await diary.timeline.view(record.id);
    if (whole) await copyText(plainTranscript(whole));
  });
  const remove = useDeleteRecords(async () => {
    await beforeDelete();
    goBack();
  });
  const [removeAudio] = useAction(async () => {
    const agreed = await askToConfirm({
      title: t("record.deleteAudio.title"),
      message: t("record.deleteAudio.message"),
      action: t("common.delete"),
      destroys: true,
    });
    if (!agreed) return;
    await beforeDelete();
    await diary.deletion.deleteAudio(record.id);
    showMessage(t("record.deleteAudio.done"));
  });
  const [transcribeAgain] = useAction((lang: string) =>
    diary.transcripts.again(record.id, lang === DETECT ? null : lang),
  );
  const shareItem = (format: ShareFormat, icon: Glyph) => ({
    label: t(`record.share.${format}`),
    icon,
    onPress: () => share(format),
  });

  return (
    <>
      {(hasText || hasAudio) && (
        <Menu
          icon={Share}
          label={t("common.share")}
          items={[
            hasText && {
              label: t("record.copyAll"),
              icon: Copy,
              onPress: copy,
            },
            hasText && shareItem("text", FileText),
            hasText && shareItem("markdown", Hash),
            hasText && hasAudio && shareItem("subtitles", Captions),
            hasAudio && shareItem("audio", AudioLines),
          ]}
        />
      )}
      <Menu
        items={[
          hasText && {
            label: t("assistant.askAbout"),
            icon: MessageCircleQuestion,
            onPress: () =>
              router.push({
                pathname: "/assistant",
                params: { record: record.id },
              }),
          },
          hasText && {
            label: t("search.find.title"),
            icon: Search,
            onPress: onFind,
          },
          {
            label: t("common.rename"),
            icon: Pencil,
            onPress: () => setSheet("rename"),
          },
          canChangeDay(record) && {
            label: t("imports.changeDay"),
            icon: CalendarDays,
            onPress: () => setSheet("day"),
          },
          {
            label: t("record.setPlace"),
            icon: MapPin,
            onPress: () => setSheet("place"),
          },
          hasAudio && {
            label: t("record.again.title"),
            icon: RefreshCw,
            onPress: () => setSheet("again"),
          },
          hasAudio &&
            hasText &&
            record.status === "ready" && {
              label: t("record.deleteAudio.action"),
              icon: VolumeX,
              onPress: removeAudio,
            },
          {
            label: t("common.delete"),
            icon: Trash,
            tone: "danger",
            onPress: () =>
              remove([{ id: record.id, title: nameOfRecord(record) }]),
          },
        ]}
      />
      {sheet === "rename" && <RenameSheet record={record} onClose={close} />}
      {sheet === "day" && <ChangeDaySheet record={record} onClose={close} />}
      {sheet === "place" && (
        <TextSheet
          allowEmpty
          title={t("record.setPlace")}
          label={t("record.place")}
          initial={record.placeLabel ?? ""}
          onSave={(label) =>
            label
              ? diary.places.rename(record.id, label)
              : diary.places.unname(record.id)
          }
          onClose={close}
        />
      )}
      {sheet === "again" && (
        <LanguageChoice
          record={record}
          onChoose={transcribeAgain}
          onClose={close}
        />
      )}
    </>
  );
}

function LanguageChoice({
  record,
  ...sheet
}: {
  record: DiaryRecord;
  onChoose: (lang: string) => unknown;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const options = [
    { value: DETECT, label: t("record.again.detect") },
    ...useSpeechLanguages(),
  ];
  return (
    <OptionSheet
      {...sheet}
      title={t("record.again.title")}
      note={t("record.again.note")}
      options={options}
      value={record.forcedLang ?? DETECT}
    />
  );
}
