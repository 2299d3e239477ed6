import { openExport, readHistory } from "@workout/engine/transfer";
import { strongFile } from "../../../engine/src/transfer/testing/files";

test.each(["utf8", "utf16le"])("an export in %s is read with a phone's decoder", (encoding) => {
  const text = `\ufeff${strongFile({ "2027-01-04 18:00:00": ["Bankdrücken (Langhantel),1,80,5"] })}`;
  const { value: file } = openExport(Uint8Array.from(Buffer.from(text, encoding)));
  expect(readHistory(file, { unit: "kg" }).exercises).toMatchObject([
    { name: "Bankdrücken (Langhantel)", exerciseId: "barbell-bench-press" },
  ]);
});
