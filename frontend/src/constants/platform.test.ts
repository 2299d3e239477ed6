import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import ts from "typescript";
import { expect, test } from "vitest";

const ROOT = join(import.meta.dirname, "../../..");
const PLATFORM_NAMES =
  /\b(Android|Google|Play Store|Health Connect|iOS|iPhone|iCloud|Apple|App Store|HealthKit)\b/;
const NOT_SHARED = /\.(ios|android|test)\.|\btesting\b|\blocal\b/;

function textsIn(node, found = []) {
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node))
    found.push(node.text);
  ts.forEachChild(node, (child) => void textsIn(child, found));
  return found;
}

test("only a platform's own twin file names that platform or its services", () => {
  const files = ["frontend/src", "engine/src"].flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true }).map((file) => join(folder, file)),
  );
  const texts = files
    .filter((file) => /\.tsx?$/.test(file) && !NOT_SHARED.test(file))
    .flatMap((file) =>
      textsIn(ts.createSourceFile(file, readFileSync(join(ROOT, file), "utf8"), ts.ScriptTarget.Latest)),
    );
  expect(texts).toContain("your health app");
  expect(texts.filter((text) => PLATFORM_NAMES.test(text))).toEqual([]);
});
