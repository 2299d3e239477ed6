/**
 * Runs in the page, so it can use nothing from outside itself. Lists what is wrong with the controls and the
 * text of the topmost dialog, or else of the screen, including the parts that are scrolled out of view.
 */
export function layoutFaults(): string[] {
  const TARGET = 44;
  const SLACK = 1;
  const ROLES = /^(button|link|radio|checkbox|switch|tab|slider|textbox|searchbox)$/;
  const faults = new Set<string>();
  const scope = [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
  const style = (element: Element) => getComputedStyle(element);
  const scrolls = (overflow: string) => overflow === "auto" || overflow === "scroll";
  const isShown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true });

  /** Why a box cannot be seen whole, however the trainee scrolls. */
  function cutOff(box: Pick<DOMRect, "left" | "right" | "top" | "bottom">, from: Element) {
    let [checksX, checksY] = [true, true];
    for (let holder: Element | null = from; holder; holder = holder.parentElement) {
      const { overflowX, overflowY } = style(holder);
      const isRoot = holder === scope;
      const edge = isRoot ? new DOMRect(0, 0, innerWidth, innerHeight) : holder.getBoundingClientRect();
      const bounds = isRoot || (holder !== from && ROLES.test(holder.role ?? ""));
      checksX &&= !scrolls(overflowX);
      checksY &&= !scrolls(overflowY);
      const isOutX = box.left < edge.left - SLACK || box.right > edge.right + SLACK;
      const isOutY = box.top < edge.top - SLACK || box.bottom > edge.bottom + SLACK;
      if (checksX && isOutX && (bounds || overflowX !== "visible")) return "overflows sideways";
      if (checksY && isOutY && (bounds || overflowY !== "visible")) return "is cut off";
      if (isRoot) break;
    }
  }

  function checkControl(element: HTMLElement) {
    const isNative = element.matches("button, input, textarea, a[href]");
    const hasRole = isNative || ROLES.test(element.role ?? "");
    const looksTappable =
      style(element).cursor === "pointer" && style(element.parentElement!).cursor !== "pointer";
    if (!(hasRole || looksTappable) || element.closest("[aria-hidden=true]")) return;
    const labelled = (element as HTMLInputElement).labels?.[0] ?? element;
    const name = element.ariaLabel?.trim() || labelled.textContent.replace(/\p{Co}/gu, "").trim();
    const box = element.getBoundingClientRect();
    const size = `${Math.round(box.width)}×${Math.round(box.height)}`;
    if (!hasRole) faults.add(`"${name}" has no role`);
    if (!name) faults.add(`a ${size} control has no name`);
    if (Math.min(box.width, box.height) < TARGET - 0.5) faults.add(`"${name}" is only ${size}`);
    const cut = cutOff(box, element);
    if (cut) faults.add(`"${name}" ${cut}`);
  }

  function checkText(node: Text, element: Element) {
    const range = new Range();
    const line = parseFloat(style(element).lineHeight);
    range.selectNodeContents(element);
    // An ellipsis appears for less than the slack.
    if (
      style(element).textOverflow === "ellipsis" &&
      range.getBoundingClientRect().width > element.getBoundingClientRect().width + 0.1
    )
      return void faults.add(`"${node.data}" ends in an ellipsis`);
    // A line may break after a hyphen, a dash or a slash.
    for (const { 0: word, index } of node.data.matchAll(/[^\s\-–/]+/g)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const { left, right, top, bottom, height } = range.getBoundingClientRect();
      // A font's box can be taller than its line, and holds no ink there.
      const spare = Math.max(0, (height - line) / 2) || 0;
      const isSplit = new Set([...range.getClientRects()].map((part) => Math.round(part.top))).size > 1;
      // An address can be longer than any line.
      if (isSplit && !node.data.includes("@")) faults.add(`"${word}" breaks across lines`);
      const cut = cutOff({ left, right, top: top + spare, bottom: bottom - spare }, element);
      if (cut) faults.add(`"${node.data.slice(0, 40)}" ${cut}`);
    }
  }

  for (const element of scope.querySelectorAll<HTMLElement>("*")) {
    if (!isShown(element)) continue;
    checkControl(element);
    for (const node of element.childNodes) if (node instanceof Text) checkText(node, element);
    const { clientHeight, scrollHeight } = element;
    if (scrolls(style(element).overflowY) && scrollHeight > clientHeight + SLACK && clientHeight < TARGET)
      faults.add(`a scrolling area is squeezed to ${clientHeight} high`);
  }
  return [...faults];
}
