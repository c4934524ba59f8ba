import { SAMPLE_RATE } from "@/constants";
import type { Device } from "@/native";
import { createNodeDevice } from "@/native/node-device";
import { openDiary, type Diary } from "@/services";

import { createScriptedMicrophone, tone } from "../scripted-microphone";
import { temporaryFolder } from "../test-diary";

import { simulatedCatalogue, simulatedEngines } from "./engines";
import { createRules, newProcess, type Process } from "./rules";

/** The test runner's fake timers. */
interface Clock {
  /** Fires the timers that fall due. */
  run(ms: number): void;
  /** Moves the date alone, as for a suspended app. */
  skip(ms: number): void;
  dropTimers(): void;
}

const SOUND = tone(220, 1);
const SILENCE = new Int16Array(SAMPLE_RATE);
const QUIET_TURNS = 3;

/** The real services on real files and SQLite, on a phone whose time passes a second at a time. */
export function createSimulatedPhone(
  platform: "ios" | "android",
  clock: Clock,
  onLaunch: (diary: Diary) => void,
) {
  const folders = { home: temporaryFolder(), models: temporaryFolder() };
  const rules = createRules(platform);
  const { phone } = rules;
  const microphone = createScriptedMicrophone();
  const notices = new Map<string, string>();
  /** What the system did to the app that it must never have cause to do. */
  const faults: string[] = [];
  const realCalls = new Set<Promise<unknown>>();
  let launched: { diary: Diary; real: Device } | null = null;
  let wasRunning = true;
  let secondsCaptured = 0;

  /** Lets the app do all that it can before more time passes. */
  async function settle() {
    for (let quiet = 0; quiet < QUIET_TURNS; quiet++) {
      if (realCalls.size) quiet = 0;
      await Promise.allSettled(realCalls);
      await new Promise(setImmediate);
    }
  }

  /** Its calls are waited for, and those of a killed app are never answered. */
  function watched<Ability extends object>(app: Process, ability: Ability) {
    const methods = Object.entries(ability).map(([name, method]) => [
      name,
      (...args: unknown[]) => {
        if (phone.app !== app) return new Promise(() => {});
        const call = Promise.resolve(method(...args));
        realCalls.add(call);
        return call.finally(() => realCalls.delete(call));
      },
    ]);
    return Object.fromEntries(methods) as Ability;
  }

  function deviceFor(app: Process, real: Device): Device {
    const stored = {
      ...real,
      files: watched(app, real.files),
      database: watched(app, real.database),
      bundledAssets: watched(app, real.bundledAssets),
    };
    return {
      ...stored,
      ...simulatedEngines(rules, app, stored),
      microphone: {
        ...microphone,
        open: (listener) =>
          microphone.open(listener).then(() => void (app.isCapturing = true)),
        restart: () =>
          microphone.restart().then(() => void (app.isCapturing = true)),
        close: () =>
          microphone.close().then(() => void (app.isCapturing = false)),
      },
      notifier: {
        ...real.notifier,
        show: async ({ id, body }) => void notices.set(id, body),
        cancel: async (id) => void notices.delete(id),
      },
      system: {
        ...real.system,
        isComputer: false,
        memoryBytes: 6 * 2 ** 30,
        locales: () => ["en-US"],
        inForeground: () => phone.inFront,
        listen(listener) {
          app.listeners.add(listener);
          return () => app.listeners.delete(listener);
        },
      },
      background: {
        platform,
        keepAlive: async (activity) => rules.keepAlive(app, activity),
        onServiceLost(listener) {
          app.onServiceLost = listener;
          return () => {};
        },
        keepScreenOn: async (on) => void (app.holdsScreen = on),
        askForTime: async (wanted) => rules.askForTask(wanted),
        onGrantedTime: (work) => void (app.runTask = work),
        power: async () =>
          phone.isCharging
            ? "charging"
            : phone.batteryIsLow
              ? "low"
              : "battery",
      },
    };
  }

  /** In front, or with no screen. */
  async function launch() {
    if (phone.app) return;
    const app = (phone.app = { ...newProcess(), awakeUntil: phone.time + 10 });
    const real = createNodeDevice(folders);
    const diary = await openDiary(deviceFor(app, real), {
      catalogue: simulatedCatalogue(app),
    });
    launched = { diary, real };
    onLaunch(diary);
    faults.push(...(await diary.start()).map(String));
    await settle();
  }

  async function kill() {
    await settle();
    phone.app = null;
    clock.dropTimers();
    await microphone.close();
    await launched?.real.database.close();
    launched = null;
  }

  async function passSecond() {
    rules.passSecond();
    if (rules.taskIsDue()) {
      await launch();
      rules.grantTask(phone.app!);
    }
    const { app } = phone;
    const isRunning = app !== null && rules.isRunning(app);
    if (app && wasRunning && !isRunning) app.suspensions++;
    wasRunning = isRunning;
    if (!isRunning) return clock.skip(1000);

    const fault = rules.runSecond(app);
    if (fault) {
      faults.push(`${fault} at ${phone.time} s`);
      return kill();
    }
    const sound = secondsCaptured % 6 < 4 ? SOUND : SILENCE;
    if (await microphone.speak(sound, SAMPLE_RATE, SAMPLE_RATE))
      secondsCaptured++;
    clock.run(1000);
    await settle();
  }

  /** Something happens, and the app reacts. */
  const event =
    <Args extends unknown[]>(happen: (...args: Args) => unknown) =>
    async (...args: Args) => {
      await happen(...args);
      await settle();
    };

  return {
    phone,
    faults,
    notices,
    diary: () => launched?.diary,
    secondsCaptured: () => secondsCaptured,
    isSuspended: () => !phone.app || !rules.isRunning(phone.app),
    async wait(seconds: number, isDone = () => false) {
      for (let left = seconds; left > 0 && !isDone(); left--)
        await passSecond();
    },
    open: event(() => (rules.comeBack(), launch())),
    lock: event(rules.leave),
    launchWithNoScreen: launch,
    kill,
    warnOfMemory: event(rules.warnOfMemory),
    timeOutService: event(rules.timeOutService),
    beginCall: event(() => {
      rules.leave();
      microphone.beginCall();
      if (phone.app) phone.app.isCapturing = false;
    }),
    /** The app is woken for a moment, and the microphone is refused a few times. */
    endCall: event((refusals: number) => {
      const isListening = phone.app && microphone.isOpen();
      if (isListening) phone.app!.awakeUntil = phone.time + 1;
      microphone.refusals = isListening ? refusals : 0;
      microphone.endCall();
    }),
  };
}
