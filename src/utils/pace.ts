import { yieldThread } from "./yield-thread";

const TURN_MS = 25;
const ITEMS_BETWEEN_CHECKS = 16;

let turnBegan = 0;

/** Lets the interface run, if reading has had the thread for long enough. */
export async function pace() {
  if (performance.now() - turnBegan < TURN_MS) return;
  await yieldThread();
  turnBegan = performance.now();
}

export async function eachPaced<Item>(
  items: ArrayLike<Item>,
  visit: (item: Item, index: number) => void,
) {
  for (let index = 0; index < items.length; index++) {
    visit(items[index], index);
    if (
      index % ITEMS_BETWEEN_CHECKS === 0 &&
      performance.now() - turnBegan >= TURN_MS
    )
      await pace();
  }
}
