import { readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { extname, join } from "node:path";
import { describe, expect, it } from "vitest";
import { Language, Parser } from "web-tree-sitter";

const { resolve } = createRequire(import.meta.url);
const GRAMMARS = { ".swift": "swift", ".kt": "kotlin" };
const sources = readdirSync(import.meta.dirname, { recursive: true }).filter(
  (file) => extname(file) in GRAMMARS,
);
const read = (file) => readFileSync(join(import.meta.dirname, file), "utf8");
const captured = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

await Parser.init();
const parsers = {};
for (const [extension, name] of Object.entries(GRAMMARS)) {
  const language = await Language.load(resolve(`tree-sitter-wasms/out/tree-sitter-${name}.wasm`));
  parsers[extension] = new Parser().setLanguage(language);
}

function faultyLines(node) {
  if (node.isError || node.isMissing) return [node.startPosition.row + 1];
  const inside = node.children.flatMap(faultyLines);
  return node.hasError && inside.length === 0 ? [node.startPosition.row + 1] : inside;
}
const syntaxErrors = (file, text) => faultyLines(parsers[extname(file)].parse(text).rootNode);

describe("Swift and Kotlin syntax", () => {
  it.each(sources)("%s parses, and would not with a bracket missing", (file) => {
    expect(syntaxErrors(file, read(file))).toEqual([]);
    expect(syntaxErrors(file, read(file).replace(/\)(?=[^)]*$)/, ""))).not.toEqual([]);
  });
});

describe.each(["health-store", "store-billing"])("%s", (module) => {
  const contract = read(`${module}/index.ts`);

  it.each(Object.keys(GRAMMARS))(
    "uses the names of its TypeScript interface in its %s files",
    (extension) => {
      const native = sources
        .filter((file) => file.startsWith(module) && extname(file) === extension)
        .map(read)
        .join("\n");
      expect(captured(native, /\bName\("(\w+)"\)/g)).toEqual(
        captured(contract, /NativeModule<\w+>\("(\w+)"\)/g),
      );
      expect(captured(native, /AsyncFunction\("(\w+)"\)/g)).toEqual(
        captured(contract, /(\w+)\(.*\): Promise/g),
      );
      // Every event, outcome and error code in the interface.
      const shared = extension === ".kt" ? contract : contract.replace(/\/\*\* Android only.*\n.*/g, "");
      for (const literal of captured(shared, /(?:[:=|] |<)("\w+")/g)) expect(native).toContain(literal);
    },
  );
});
