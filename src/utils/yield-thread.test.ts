import { throttleThread, yieldThread } from "./yield-thread";

test("throttled work has the thread for a third of the time, and then all of it again", async () => {
  jest.useFakeTimers({ doNotFake: ["setImmediate", "requestIdleCallback"] });
  async function timeOfTenSteps() {
    const began = Date.now();
    for (let step = 0; step < 10; step++) {
      jest.advanceTimersByTime(50);
      const rest = yieldThread();
      jest.runAllTimers();
      await rest;
    }
    return Date.now() - began;
  }
  throttleThread(true);
  expect(await timeOfTenSteps()).toBe(1500);
  throttleThread(false);
  expect(await timeOfTenSteps()).toBe(500);
  jest.useRealTimers();
});
