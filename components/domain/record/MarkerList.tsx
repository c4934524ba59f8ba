import Bookmark from "lucide-react-native/icons/bookmark";
import { useTranslation } from "react-i18next";

import { Chip, Section, Wrap } from "@/components/ui";
import type { Marker } from "@/models";
import { formatDuration } from "@/utils";

export function MarkerList({
  markers,
  onPlay,
}: {
  markers: Marker[];
  onPlay: (atMs: number) => void;
}) {
  const { t } = useTranslation();
  if (!markers.length) return null;
  return (
    <Section label={t("record.markers")}>
      <Wrap style={{ marginVertical: -5 }}>
        {markers.map(({ id, atMs }) => {
          const time = formatDuration(atMs);
          return (
            <Chip
              key={id}
              icon={Bookmark}
              label={time}
              aria-label={t("record.markerAt", { time })}
              onPress={() => onPlay(atMs)}
            />
          );
        })}
      </Wrap>
    </Section>
  );
}
