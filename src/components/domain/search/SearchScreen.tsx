import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import debounce from "lodash.debounce";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState, ListScreen, Loaded } from "@/components/shared";
import { Button, SearchField } from "@/components/ui";
import { useDiary } from "@/hooks";
import {
  LONGEST_SEARCH,
  phrasesOf,
  type SearchFilters,
} from "@/services/recall/search";
import { space } from "@/theme";

import { FilterChips } from "./FilterChips";
import { HitCard } from "./HitCard";

const TYPING_PAUSE_MS = 120;

export function SearchScreen() {
  const { t } = useTranslation();
  const { search } = useDiary();
  const [typed, setTyped] = useState("");
  const [words, setWords] = useState("");
  const [filters, setFilters] = useState<SearchFilters>({});
  const searchSoon = useMemo(() => debounce(setWords, TYPING_PAUSE_MS), []);
  useEffect(() => searchSoon.cancel, [searchSoon]);

  const query = useInfiniteQuery({
    queryKey: ["search", words, filters],
    queryFn: async ({ pageParam }) => ({
      words,
      ...(await search.find({ words, ...filters, after: pageParam })),
    }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    meta: { follows: ["record"] },
  });
  // Until the new hits come, the old ones keep their own marks.
  const shownWords = query.data?.pages[0].words ?? "";
  const phrases = useMemo(() => phrasesOf(shownWords), [shownWords]);
  const isFiltered = Object.values(filters).some(Boolean);

  const nothingFound = (
    <EmptyState
      icon={SearchX}
      title={t("search.noneTitle")}
      body={t("search.noneBody")}
    >
      {isFiltered && (
        <Button
          kind="secondary"
          label={t("search.clearFilters")}
          onPress={() => setFilters({})}
        />
      )}
      <Button
        kind={isFiltered ? "plain" : "secondary"}
        label={t("search.askAssistant")}
        onPress={() =>
          router.push({ pathname: "/assistant", params: { question: words } })
        }
      />
    </EmptyState>
  );

  return (
    <ListScreen
      title={t("search.title")}
      data={query.data?.pages.flatMap(({ hits }) => hits) ?? []}
      extraData={phrases}
      keyExtractor={({ place }) => place}
      renderItem={({ item }) => <HitCard hit={item} phrases={phrases} />}
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && void query.fetchNextPage()
      }
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <View style={styles.header}>
          <SearchField
            autoFocus
            label={t("search.placeholder")}
            maxLength={LONGEST_SEARCH}
            value={typed}
            onChangeText={(text) => {
              setTyped(text);
              searchSoon(text);
            }}
          />
          <FilterChips filters={filters} onChange={setFilters} />
        </View>
      }
      ListEmptyComponent={
        <Loaded query={query}>
          {() =>
            shownWords.trim() ? (
              nothingFound
            ) : (
              <EmptyState
                icon={Search}
                title={t("search.startTitle")}
                body={t("search.startBody")}
              />
            )
          }
        </Loaded>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, marginBottom: space.sm },
});
