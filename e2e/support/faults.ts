import { expect, type Locator, type Page } from "@playwright/test";

/** Two touches at one spot, whatever is there by the second. */
export async function doubleTap(control: Locator, gapMs = 120) {
  const { width, height } = await control.boundingBox();
  await control.click({ trial: true, position: { x: width / 2, y: height - 4 } });
  const { x, y } = await control.boundingBox();
  // In the page, so that a busy machine cannot stretch the gap.
  await control.page().evaluate(
    async ([left, top, gap]) => {
      const tap = () =>
        document.elementFromPoint(left, top).dispatchEvent(new MouseEvent("click", { bubbles: true }));
      tap();
      await new Promise((resolve) => setTimeout(resolve, gap));
      tap();
    },
    [x + width / 2, y + height - 4, gapMs],
  );
}

/**
 * Lets SQLite write to its files `allowed` more times. After that each write is refused for lack of space or, with
 * "die", the page's database stops for good with its files as they are. Infinity frees the space.
 */
export function limitFileWrites(page: Page, allowed: number, then: "refuse" | "die" = "refuse") {
  return page.workers()[0].evaluate(
    ([left, fate]) => {
      const files = FileSystemSyncAccessHandle.prototype;
      const write = (files.realWrite ??= files.write);
      files.write = function (...args) {
        if (left-- > 0) return write.apply(this, args);
        if (fate === "die") {
          // Nothing reaches the files or the page any more, not even a rollback.
          files.write = (bytes) => bytes.byteLength;
          files.truncate = self.postMessage = () => undefined;
          console.info("dead");
          return args[0].byteLength;
        }
        throw new DOMException("No space left", "QuotaExceededError");
      };
    },
    [allowed, then] as const,
  );
}

/** Call it before the app opens. Returns a function that waits until the database has answered every request. */
export async function watchDatabase(page: Page) {
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    const answered = () => window.unanswered--;
    window.unanswered = 0;
    Worker.prototype.postMessage = function (...message) {
      window.unanswered++;
      this.addEventListener("message", answered);
      postMessage.apply(this, message);
    };
  });
  return () => expect.poll(() => page.evaluate(() => window.unanswered)).toBe(0);
}
