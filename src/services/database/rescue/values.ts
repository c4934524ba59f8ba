import type { Column } from "drizzle-orm";

import { INTERFACE_LANGUAGE_CODES } from "@/constants";
import type { Database, SqlValue } from "@/native";
import { isTimeZone } from "@/utils";

import { DESCRIBED_TABLES } from "../described";
import type { Reader } from "../table";

interface Rule {
  column: string;
  /** SQL that holds for a sound value. */
  sound: string;
  /** SQL for what takes the place of any other, or the values of which the most alike does. With neither, the row goes. */
  instead?: string | readonly string[];
}

const listOf = (values: readonly string[]) =>
  `(${values.map((value) => `'${value}'`)})`;

/** An id names a folder. */
export const isSoundId = (column: string) =>
  `typeof(${column}) = 'text' AND length(${column}) > 0 AND ${column} NOT GLOB '*[^a-zA-Z0-9_-]*'`;

function ruleOfType(column: string, described: Column): Rule {
  const isOfType = `typeof(${column}) = '${described.getSQLType()}'`;
  const { dataType, enumValues } = described;
  if (enumValues)
    return {
      column,
      sound: `${column} IN ${listOf(enumValues)}`,
      instead: enumValues,
    };
  if (dataType === "boolean")
    return { column, sound: `${column} IN (0, 1)`, instead: "0" };
  if (dataType === "number")
    return {
      column,
      sound: `typeof(${column}) IN ('integer', 'real')`,
      instead: "0",
    };
  if (dataType === "string")
    return { column, sound: isOfType, instead: `CAST(${column} AS TEXT)` };
  if (dataType === "json")
    return { column, sound: `${isOfType} AND json_valid(${column})` };
  return { column, sound: `${isOfType} AND length(${column}) % 4 = 0` };
}

function ruleOf(column: string, described: Column): Rule {
  const rule = ruleOfType(`"${column}"`, described);
  return described.notNull
    ? rule
    : {
        ...rule,
        sound: `"${column}" IS NULL OR ${rule.sound}`,
        instead: "NULL",
      };
}

/** What the screens and the export count on, beyond each value's type. */
const FURTHER_RULES: Record<string, Rule[] | undefined> = {
  settings: [
    {
      column: "value",
      sound: `CASE WHEN NOT json_valid(value) THEN 0
        WHEN name IN ('uiLang', 'nativeLang') THEN value ->> '$' IN ${listOf(INTERFACE_LANGUAGE_CODES)}
        WHEN name = 'theme' THEN value ->> '$' IN ('system', 'light', 'dark') ELSE 1 END`,
    },
  ],
  records: [
    { column: "id", sound: isSoundId("id") },
    {
      column: "dayKey",
      sound: "date(dayKey) IS dayKey",
      instead: "ifnull(date(createdAt), date())",
    },
    {
      column: "createdAt",
      sound:
        "createdAt GLOB '????-??-??T??:??:??*Z' AND date(createdAt) IS substr(createdAt, 1, 10)",
      instead: "dayKey || 'T12:00:00.000Z'",
    },
    {
      column: "problem",
      sound: `CASE WHEN problem IS NULL THEN 1 WHEN json_valid(problem)
        THEN typeof(ifnull(problem ->> 'code', problem ->> 'text')) = 'text' END`,
      instead: "NULL",
    },
  ],
};

async function zoneRule(database: Reader): Promise<Rule> {
  const zones = await database.query<{ zone: string; hex: string }>(
    "SELECT DISTINCT CAST(timeZone AS TEXT) AS zone, hex(timeZone) AS hex FROM records",
  );
  const unknown = zones.filter(({ zone }) => !isTimeZone(zone));
  return {
    column: "timeZone",
    sound: `hex(timeZone) NOT IN ${listOf(unknown.map(({ hex }) => hex))}`,
    instead: "'UTC'",
  };
}

const rulesOf = async (
  database: Reader,
  { name, columns }: (typeof DESCRIBED_TABLES)[number],
) => [
  ...Object.entries(columns).map(([key, column]) => ruleOf(key, column)),
  ...(FURTHER_RULES[name] ?? []),
  ...(name === "records" ? [await zoneRule(database)] : []),
];

const breaks = ({ sound }: Rule) => `(${sound}) IS NOT TRUE`;
const breaksAny = (rules: Rule[]) => rules.map(breaks).join(" OR ");

/** In every table, or in the one named. */
export async function hasBadValues(database: Reader, only?: string) {
  for (const table of DESCRIBED_TABLES) {
    if (only && only !== table.name) continue;
    const isBad = breaksAny(await rulesOf(database, table));
    const [bad] = await database.query(
      `SELECT 1 FROM ${table.name} WHERE ${isBad} LIMIT 1`,
    );
    if (bad) return true;
  }
  return false;
}

function mostAlike(damaged: string, values: readonly string[]) {
  const likeness = (value: string) =>
    [...value].filter((letter, at) => letter === damaged[at]).length -
    Math.abs(value.length - damaged.length);
  return values.reduce((best, value) =>
    likeness(value) > likeness(best) ? value : best,
  );
}

async function mend(database: Database, table: string, rule: Rule) {
  const { column, instead } = rule;
  const set = (value: string, where: string, params: SqlValue[] = []) => ({
    sql: `UPDATE OR IGNORE ${table} SET ${column} = ${value} WHERE ${where}`,
    params,
  });
  const writes =
    typeof instead === "string" ? [set(instead, breaks(rule))] : [];
  if (typeof instead === "object")
    for (const { hex, text } of await database.query<Record<string, string>>(
      `SELECT DISTINCT hex(${column}) AS hex, CAST(${column} AS TEXT) AS text FROM ${table} WHERE ${breaks(rule)}`,
    ))
      writes.push(
        set("?", `hex(${column}) = ?`, [mostAlike(text ?? "", instead), hex]),
      );
  await database.write([
    ...writes,
    { sql: `DELETE FROM ${table} WHERE ${breaks(rule)}` },
  ]);
}

/** Gives each bad value the nearest sound one, or drops its row. Returns the ids of the records that this touched. */
export async function mendValues(database: Database): Promise<string[]> {
  const touched: string[] = [];
  for (const table of DESCRIBED_TABLES) {
    const rules = await rulesOf(database, table);
    const owner =
      table.name === "records" ? "id" : table.columns.recordId?.name;
    const bad = await database.query<{ id: string }>(
      `SELECT DISTINCT CAST(${owner ?? "''"} AS TEXT) AS id FROM ${table.name} WHERE ${breaksAny(rules)}`,
    );
    if (!bad.length) continue;
    for (const rule of rules) await mend(database, table.name, rule);
    for (const { id } of bad) touched.push(id);
  }
  return touched;
}
