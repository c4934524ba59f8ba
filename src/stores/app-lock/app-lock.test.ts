import { createAppLock } from "./app-lock";

function lockWith({ covered = false, passcode = true, owner = true } = {}) {
  const phone = { time: 0, asked: 0, owner };
  const verifyOwner = async () => {
    phone.asked++;
    return phone.owner;
  };
  const lock = createAppLock(
    { canLock: async () => passcode, verifyOwner, now: () => phone.time },
    covered,
  );
  async function leaveFor(ms) {
    lock.onBackground();
    expect(lock.store.getState().covered).toBe(true);
    phone.time += ms;
    await lock.onForeground();
  }
  return {
    lock,
    phone,
    leaveFor,
    isCovered: () => lock.store.getState().covered,
  };
}

test("a short absence asks nothing, and a long one asks once", async () => {
  const { phone, leaveFor, isCovered } = lockWith();
  await leaveFor(5000);
  expect([isCovered(), phone.asked]).toEqual([false, 0]);
  await leaveFor(60_000);
  expect([isCovered(), phone.asked]).toEqual([false, 1]);
});

test("a stranger cannot get in by leaving briefly, or by setting the clock back", async () => {
  const { lock, phone, leaveFor, isCovered } = lockWith({ owner: false });
  await leaveFor(-3_600_000);
  await leaveFor(1000);
  expect([isCovered(), phone.asked]).toEqual([true, 1]);
  phone.owner = true;
  await lock.unlock();
  expect(isCovered()).toBe(false);
});

test("a phone whose passcode was taken off does not shut its owner out", async () => {
  const { lock, isCovered } = lockWith({
    covered: true,
    passcode: false,
    owner: false,
  });
  await lock.unlock();
  expect(isCovered()).toBe(false);
});
