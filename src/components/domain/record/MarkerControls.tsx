import Tag from "lucide-react-native/icons/tag";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar, Button, TextSheet } from "@/components/ui";
import { useAction, useDiary } from "@/hooks";
import type { Marker } from "@/services/database";
import { labelMarker, removeMarker } from "@/services/library/edits/edits";
import { formatDuration } from "@/utils";

/** What can be done with the chosen marker. */
export function MarkerControls({
  marker,
  onClose,
}: {
  marker: Marker;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const diary = useDiary();
  const [labelling, setLabelling] = useState(false);
  const [remove] = useAction(() => removeMarker(diary, marker));
  return (
    <>
      <ActionBar onClose={onClose}>
        <Button
          small
          kind="plain"
          icon={Tag}
          label={t("record.marker.label")}
          onPress={() => setLabelling(true)}
        />
        <Button
          small
          kind="danger"
          icon={Trash}
          label={t("record.marker.remove")}
          onPress={remove}
        />
      </ActionBar>
      {labelling && (
        <TextSheet
          allowEmpty
          title={t("record.markerAt", { time: formatDuration(marker.atMs) })}
          label={t("record.marker.label")}
          initial={marker.label ?? ""}
          onSave={(label) => labelMarker(diary, marker, label)}
          onClose={() => setLabelling(false)}
        />
      )}
    </>
  );
}
