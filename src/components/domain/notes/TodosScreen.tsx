import ListChecks from "lucide-react-native/icons/list-checks";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState, ListScreen, Loaded } from "@/components/shared";
import { Chip, Group, Section, Wrap } from "@/components/ui";
import { useDiaryQuery, useFormat } from "@/hooks";
import type { SourcedNote } from "@/services/summaries/notes";
import { space } from "@/theme";

import { NoteRow } from "./NoteRow";
import { EditNoteSheet } from "./NoteSheets";
import { openSource } from "./open-source";
import { UpdateOffer } from "./UpdateOffer";

const OWNERS = ["mine", "others"] as const;
const NO_DAY = "none";
/** The list draws a group whole, so a long day comes in several. */
const GROUP_SIZE = 20;

/** The earliest day first, and those without one last. */
function inGroups(todos: SourcedNote[]) {
  const days = new Map<string, SourcedNote[]>();
  for (const todo of todos) {
    const day = todo.dueDay ?? NO_DAY;
    if (!days.has(day)) days.set(day, []);
    days.get(day)!.push(todo);
  }
  return [...days]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([day, all]) =>
      Array.from({ length: Math.ceil(all.length / GROUP_SIZE) }, (_, at) => ({
        day,
        opensDay: at === 0,
        todos: all.slice(at * GROUP_SIZE, (at + 1) * GROUP_SIZE),
      })),
    );
}

export function TodosScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const [done, setDone] = useState(false);
  const [editing, setEditing] = useState<SourcedNote | null>(null);
  const [owner, setOwner] = useState<(typeof OWNERS)[number] | null>(null);
  const query = useDiaryQuery(
    ["todos", done],
    ["record"],
    async ({ notes }) => ({
      todos: await notes.todos(done),
      updates: done ? {} : await notes.updates(),
    }),
  );
  const { todos = [], updates = {} } = query.data ?? {};
  const shown = todos.filter(
    ({ isMine }) => !owner || isMine === (owner === "mine"),
  );
  return (
    <>
      <ListScreen
        title={t("notes.kind.todo")}
        data={inGroups(shown)}
        keyExtractor={({ todos: [first] }) => first.id}
        ListHeaderComponent={
          <Wrap style={styles.filter}>
            <Chip
              label={t("notes.todos.open")}
              selected={!done}
              onPress={() => setDone(false)}
            />
            <Chip
              label={t("notes.todos.done")}
              selected={done}
              onPress={() => setDone(true)}
            />
            {OWNERS.map((one) => (
              <Chip
                key={one}
                label={t(`notes.todos.${one}`)}
                selected={owner === one}
                onPress={() => setOwner(owner === one ? null : one)}
              />
            ))}
          </Wrap>
        }
        ListEmptyComponent={
          <Loaded query={query}>
            {() => (
              <EmptyState
                icon={ListChecks}
                title={t(
                  done ? "notes.todos.noneDone" : "notes.todos.noneOpen",
                )}
                body={done ? undefined : t("notes.todos.noneOpenHint")}
              />
            )}
          </Loaded>
        }
        renderItem={({ item }) => (
          <View style={styles.record}>
            <Section
              label={
                item.opensDay
                  ? item.day === NO_DAY
                    ? t("notes.todos.noDay")
                    : format.day(item.day)
                  : undefined
              }
            >
              <Group>
                {item.todos.map((todo) => (
                  <View key={todo.id}>
                    <NoteRow
                      note={{ ...todo, dueDay: null, startMs: null }}
                      remark={
                        todo.dueDay
                          ? todo.recordTitle
                          : `${todo.recordTitle} · ${format.day(todo.dayKey)}`
                      }
                      onPress={() => openSource(todo)}
                      onEdit={() => setEditing(todo)}
                    />
                    {updates[todo.id] && (
                      <UpdateOffer
                        todoId={todo.id}
                        update={updates[todo.id]!}
                      />
                    )}
                  </View>
                ))}
              </Group>
            </Section>
          </View>
        )}
      />
      {editing && (
        <EditNoteSheet note={editing} onClose={() => setEditing(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingBottom: space.sm },
  record: { paddingBottom: space.lg },
});
