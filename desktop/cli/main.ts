import { Command, CommanderError, Option } from "commander";

import { INTERFACE_LANGUAGE_CODES } from "@/constants";
import {
  recordAs,
  TEXT_FORMATS,
  type TextFormat,
} from "@/services/library/sharing";
import { version } from "@/package.json";
import { withErrorText } from "@/localization";

import { computerFolders } from "../home/folders";

import * as parse from "./arguments";
import { add, LAST_JOBS, type AddOptions } from "./commands/add";
import type { AppOptions } from "./commands/app";
import { exportTo, restoreFrom } from "./commands/archive";
import { download } from "./commands/download";
import { record } from "./commands/record";
import { work } from "./commands/work";
import {
  exit,
  fail,
  outliveClosedPipes,
  print,
  warn,
  WRONG_USAGE,
} from "./output";
import { reading, writing } from "./session";
import { wholeRecord } from "./whole-record";

const MOST_HITS = 50;

function describeProgram(buildApp: () => string) {
  const { home, models } = computerFolders();
  const program = new Command("voice-diary")
    .description(
      "Records, transcribes, translates and summarizes on this computer. Prints one JSON value a line.",
    )
    .version(version)
    .addHelpText(
      "after",
      `\nVOICE_DIARY_HOME:   ${home}\nVOICE_DIARY_MODELS: ${models}`,
    )
    .configureOutput({
      outputError: (text) => warn(text.replace(/^error: /, "")),
    })
    .exitOverride();
  const command = (usage: string, description: string) =>
    program.command(usage).description(description);

  command("app", "run the app in a browser; the default")
    .option("--port <number>", "the port on 127.0.0.1", parse.port)
    .option("--no-open", "print the address, but open no browser")
    .option("--no-download", "leave getting the models to the app")
    .action((options: AppOptions) =>
      (require("./commands/app") as typeof import("./commands/app")).app(
        options,
        buildApp,
      ),
    );

  command(
    "download [models...]",
    "get the named models, or the best for each job",
  )
    .option("--from <folder>", "take files from this folder first")
    .action((names: string[], { from }: { from?: string }) =>
      writing((diary) => download(diary, names, from)),
    );

  command("record", "record 16 kHz mono int16 from standard input").action(() =>
    writing(record),
  );

  command("work", "restore interrupted recordings and finish the queue").action(
    () => writing(work),
  );

  command("add <files...>", "import audio, video, photos, documents or chats")
    .addOption(
      new Option("--native <language>", "set the diary's own language").choices(
        INTERFACE_LANGUAGE_CODES,
      ),
    )
    .option(
      "--spoken <languages>",
      "the languages in these files, as in en,es",
      parse.languages,
    )
    .option(
      "--at <time>",
      "when the files were made, in ISO 8601",
      parse.isoTime,
    )
    .addOption(
      new Option("--until <step>", "leave later steps to work").choices(
        Object.keys(LAST_JOBS),
      ),
    )
    .action((files: string[], options: AddOptions) =>
      writing((diary) => add(diary, files, options)),
    );

  command("list", "print every record, newest first").action(() =>
    reading(async ({ records }) =>
      (await records.list()).map(withErrorText).forEach(print),
    ),
  );

  command("show <id>", "print a record with its lines and notes").action(
    (id: string) =>
      reading(async (diary) => print(await wholeRecord(diary, id))),
  );

  command("delete <id>", "delete a record and all that came from it").action(
    (id: string) =>
      writing(async ({ records, deletion }) => {
        await records.require(id);
        await deletion.deleteRecord(id);
      }),
  );

  command(
    "name <speaker-id> <name>",
    "name a speaker, whose voice is known from then on",
  ).action((id: string, name: string) =>
    writing(async ({ speakers }) => print(await speakers.name(id, name))),
  );

  command("search <words...>", `print the first ${MOST_HITS} hits`).action(
    (words: string[]) =>
      reading(async ({ search }) => {
        const { hits } = await search.find({
          words: words.join(" "),
          limit: MOST_HITS,
        });
        hits.forEach(print);
      }),
  );

  command(
    "ask <questions...>",
    "answer each question from the records, with quotes",
  ).action((questions: string[]) =>
    writing(async ({ assistant }) => {
      for (const question of questions)
        print(await assistant.ask(question, { afresh: true }));
    }),
  );

  command("recap", "write the recap of a day")
    .argument("<day>", "as in 2026-03-14", parse.day)
    .action((day: string) =>
      writing(async ({ recaps }) => print(await recaps.generate(day))),
    );

  command("share <id>", "print a record as text, in one JSON string")
    .addOption(
      new Option("--as <format>", "what to print")
        .choices(TEXT_FORMATS)
        .default("notes"),
    )
    .action((id: string, { as }: { as: TextFormat }) =>
      reading(async (diary) => print(await recordAs(diary, id, as))),
    );

  command("export <file>", "write the whole diary to a zip file").action(
    (file: string) => writing((diary) => exportTo(diary, file)),
  );

  command("restore <file>", "add an export's records to the diary").action(
    (file: string) => writing((diary) => restoreFrom(diary, file)),
  );

  return program;
}

export async function main(args: string[], buildApp: () => string) {
  outliveClosedPipes();
  try {
    await describeProgram(buildApp).parseAsync(args.length ? args : ["app"], {
      from: "user",
    });
  } catch (error) {
    if (!(error instanceof CommanderError)) fail(error);
    else if (error.exitCode) process.exitCode = WRONG_USAGE;
  }
  await exit();
}
