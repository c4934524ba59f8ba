// The stand-in follows audio-studio's Swift and Kotlin source. It shows how we answer its events, not that a phone sends them.
function onPhone(OS) {
  const listeners = new Map();
  const state = { isPaused: false, silenced: false, refuses: false };
  const studio = {
    startRecording: jest.fn(async () => {}),
    stopRecording: jest.fn(async () => {}),
    pauseRecording: () => (state.isPaused = true),
    resumeRecording: () => (state.isPaused = state.refuses),
    status: () => state,
    addListener(name, listener) {
      listeners.set(name, listener);
      return { remove: () => listeners.delete(name) };
    },
  };
  jest.resetModules();
  jest.doMock("react-native", () => ({ Platform: { OS } }));
  jest.doMock("@exodus/bytes/base64.js", () => ({
    fromBase64: (text) => Buffer.from(text, "base64"),
  }));
  jest.doMock("expo-audio", () => ({}));
  jest.doMock("@siteed/audio-studio", () => ({ AudioStudioModule: studio }));
  jest.doMock("@/modules/diary-audio", () => ({
    DiaryAudio: { isSilenced: () => state.silenced },
  }));
  const events = [];
  const microphone = require("./phone").createPhoneMicrophone();
  return {
    ...{ microphone, studio, state, events },
    open: () =>
      microphone.open(({ type, samples }) =>
        events.push(samples ? [...samples] : type),
      ),
    deliver: (...samples) =>
      listeners.get("AudioData")?.({
        encoded: Buffer.from(Int16Array.from(samples).buffer).toString(
          "base64",
        ),
      }),
    interrupt: (reason) => listeners.get("onRecordingInterrupted")({ reason }),
  };
}

it("on Android, zeros are a call only while the system says that it is silencing the app", async () => {
  const { microphone, studio, state, events, open, deliver } =
    onPhone("android");
  await open();
  deliver(1, -32768);
  deliver(0, 0);
  state.silenced = true;
  deliver(0, 0);
  await microphone.restart();
  deliver(0, 7);
  expect(events).toEqual([[1, -32768], [0, 0], "interrupted", [0, 7]]);
  expect(studio.stopRecording).not.toHaveBeenCalled();
});

it.each(["android", "ios"])(
  "on %s, samples that arrive just after the stop are kept, and none after that",
  async (OS) => {
    const { microphone, studio, events, open, deliver } = onPhone(OS);
    await open();
    studio.stopRecording.mockImplementation(
      async () => void setTimeout(() => deliver(5)),
    );
    await microphone.close();
    deliver(6);
    expect(events).toEqual([[5]]);
  },
);

it("on iOS, a call is resumed without giving up the session, and a refusal is reported", async () => {
  const { microphone, studio, state, events, open, interrupt } = onPhone("ios");
  await open();
  ["userPaused", "audioFocusLoss", "phoneCallEnded", "routeChanged"].forEach(
    interrupt,
  );
  expect(events).toEqual(["interrupted", "available", "available"]);
  state.refuses = true;
  await expect(microphone.restart()).rejects.toThrow("refused");
  state.refuses = false;
  await microphone.restart();
  expect([state.isPaused, studio.stopRecording.mock.calls]).toEqual([
    false,
    [],
  ]);
});

it("a refused start leaves no listener behind", async () => {
  const { studio, events, open, deliver } = onPhone("ios");
  studio.startRecording.mockRejectedValue(new Error("Busy"));
  await expect(open()).rejects.toThrow("Busy");
  deliver(1);
  expect(events).toEqual([]);
});

it("a start that is refused once is tried again", async () => {
  const { studio, events, open, deliver } = onPhone("ios");
  studio.startRecording.mockRejectedValueOnce(new Error("Busy"));
  await open();
  deliver(1);
  expect(events).toEqual([[1]]);
});
