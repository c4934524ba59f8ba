import { useLocalSearchParams } from "expo-router";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Copy from "lucide-react-native/icons/copy";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState, Loaded, Screen } from "@/components/shared";
import { Button, IconButton, Menu, Notice, Text } from "@/components/ui";
import {
  useAction,
  useDiary,
  useDiaryQuery,
  useFormat,
  useSettings,
} from "@/hooks";
import { RECAP_SECTIONS } from "@/models";
import { recapAsMessage } from "@/services/library/sharing";
import { isDayKey } from "@/services/summaries/recap";
import { copyText } from "@/stores";
import { space } from "@/theme";

import { BodyCard } from "../health/BodyCard";
import { shareMessage } from "../notes/share-message";
import { WeatherCard } from "../online/WeatherCard";

import { RecapCard } from "./RecapCard";
import { RecapOpening } from "./RecapOpening";

export function RecapScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const diary = useDiary();
  const { day } = useLocalSearchParams<{ day: string }>();
  const [generate, generating] = useAction(() => diary.recaps.generate(day));
  const query = useDiaryQuery(
    ["recap", day],
    ["recap", "record", "people", "words", "settings"],
    async ({ recaps, device }) => ({
      mayLocate: await device.location.isAllowed(),
      recap: await recaps.get(day),
      records: await recaps.recordsOn(day),
    }),
  );
  const hasPlaces = useSettings().places;
  const made = query.data?.recap;
  const [send] = useAction(
    async (hand: (text: string) => Promise<unknown>) =>
      made && hand(recapAsMessage(made, query.data!.records)),
  );

  return (
    <Screen
      title={t("recap.title")}
      actions={
        made && (
          <>
            {!made.outOfDate && (
              <IconButton
                icon={RefreshCw}
                size={20}
                label={t("notes.regenerate")}
                disabled={generating}
                onPress={generate}
              />
            )}
            <Menu
              icon={Share}
              label={t("common.share")}
              items={[
                {
                  label: t("recap.share"),
                  icon: Share,
                  onPress: () => send(shareMessage),
                },
                {
                  label: t("common.copy"),
                  icon: Copy,
                  onPress: () => send(copyText),
                },
              ]}
            />
          </>
        )
      }
    >
      <Loaded query={query}>
        {({ recap, records, mayLocate }) => {
          if (!records.length)
            return (
              <EmptyState
                icon={CalendarX}
                title={t("recap.noRecords")}
                body={isDayKey(day) ? format.day(day) : undefined}
              />
            );
          if (!recap)
            return (
              <EmptyState
                icon={Sparkles}
                title={format.day(day)}
                body={t("recap.invitation")}
              >
                <Button
                  label={t("recap.generate")}
                  busy={generating}
                  onPress={generate}
                />
              </EmptyState>
            );
          const sections = RECAP_SECTIONS.filter(
            (name) => recap.sectionsJson[name],
          );
          return (
            <>
              <View style={styles.heading}>
                <Text role="heading" variant="heading">
                  {format.day(day)}
                </Text>
                <Text variant="detail" tone="soft">
                  {t("recap.covers", {
                    covered: recap.coveredRecords,
                    count: recap.totalRecords,
                  })}
                </Text>
              </View>
              {recap.outOfDate && (
                <Notice tone="caution" text={t("recap.outOfDate")}>
                  <Button
                    small
                    label={t("notes.regenerate")}
                    busy={generating}
                    onPress={generate}
                  />
                </Notice>
              )}
              {generating && !recap.outOfDate && (
                <Notice text={t("recap.working")} />
              )}
              <RecapOpening recap={recap} records={records} />
              {!sections.length && !recap.overview.length && (
                <Notice
                  text={t(
                    recap.coveredRecords ? "recap.nothing" : "recap.unfinished",
                  )}
                />
              )}
              {sections.map((name) => (
                <RecapCard
                  key={name}
                  section={name}
                  lines={recap.sectionsJson[name]!}
                  records={records}
                />
              ))}
              <BodyCard figures={recap.healthJson} />
              <WeatherCard weather={recap.weatherJson} />
              {recap.weatherJson?.state === "noPlace" &&
                (!hasPlaces || !mayLocate) && (
                  <Notice
                    text={t(
                      hasPlaces
                        ? "recap.locationRefused"
                        : "recap.turnOnPlaces",
                    )}
                  />
                )}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs, paddingHorizontal: space.xs },
});
