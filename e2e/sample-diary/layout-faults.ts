import type { Page } from "playwright-core";

// Source text, since the test's compiler would add helpers that the page lacks.
const FIND_FAULTS = String.raw`(() => {
  const faults = [];
  const isShown = (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]");
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node; (node = texts.nextNode()); ) {
    const element = node.parentElement;
    if (!node.data.trim() || !isShown(element) || element.closest("textarea")) continue;
    // A list's previews are shortened on purpose.
    if (getComputedStyle(element).webkitLineClamp !== "none") continue;
    const say = (fault) => faults.push(fault + ": " + node.data.slice(0, 60));
    const range = document.createRange();
    range.selectNodeContents(node);
    const { left, right } = range.getBoundingClientRect();
    if (left < -1 || right > innerWidth + 1) say("off the screen");
    else if (element.clientWidth && element.scrollWidth > element.clientWidth + 1) say("cut off");
    for (const { 0: word, index } of node.data.matchAll(/\p{Script=Latin}{2,}/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1) say("broken inside a word");
    }
  }
  for (const control of document.querySelectorAll("button, input, [role=button], [role=link], [role=switch], [role=radio], [role=checkbox], [role=menuitem], [role=tab], [role=slider]")) {
    // A sentence in running text is as tall as its line.
    if (getComputedStyle(control).display === "inline") continue;
    const { width, height } = control.getBoundingClientRect();
    if (isShown(control) && Math.min(width, height) < 43.5) faults.push("under 44 points: " + (control.ariaLabel ?? control.textContent).slice(0, 60));
  }
  return faults;
})()`;

/** Text that is cut off or leaves the screen, and controls too small for a thumb. */
export const layoutFaults = (page: Page) =>
  page.evaluate<string[]>(FIND_FAULTS);

/** Goes to a route without loading the app again. */
export const visit = (page: Page, route: string) =>
  page.evaluate(
    `history.pushState(null, "", ${JSON.stringify(route)}); dispatchEvent(new PopStateEvent("popstate"))`,
  );
