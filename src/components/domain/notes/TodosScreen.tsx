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

function byRecord(todos: SourcedNote[]): SourcedNote[][] {
  const groups: SourcedNote[][] = [];
  for (const todo of todos) {
    if (groups.at(-1)?.[0].recordId !== todo.recordId) groups.push([]);
    groups.at(-1)!.push(todo);
  }
  return groups;
}

export function TodosScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const [done, setDone] = useState(false);
  const [editing, setEditing] = useState<SourcedNote | null>(null);
  const query = useDiaryQuery(["todos", done], ["record"], ({ notes }) =>
    notes.todos(done),
  );
  return (
    <>
      <ListScreen
        title={t("notes.kind.todo")}
        data={byRecord(query.data ?? [])}
        keyExtractor={([first]) => first.recordId}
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
        renderItem={({ item: todos }) => (
          <View style={styles.record}>
            <Section
              label={`${todos[0].recordTitle} · ${format.day(todos[0].dayKey)}`}
            >
              <Group>
                {todos.map((todo) => (
                  <NoteRow
                    key={todo.id}
                    note={todo}
                    onPress={() => openSource(todo)}
                    onEdit={() => setEditing(todo)}
                  />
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
