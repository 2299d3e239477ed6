import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface PickedFile {
  name: string;
  bytes: number;
  text(): Promise<string>;
}

const outbox = () => new Directory(Paths.cache, "Backups");
/** Where expo-document-picker puts its copy. */
const inbox = () => new Directory(Paths.cache, "DocumentPicker");

/** Removes the app's working copies of backup files. */
export function discardCopies(): void {
  for (const folder of [outbox(), inbox()]) if (folder.exists) folder.delete();
}

/** Opens the share sheet. The copy stays, since Android's receiving app may read it after the sheet closes. */
export async function offerFile(name: string, text: string): Promise<void> {
  discardCopies();
  const file = new File(outbox(), name);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, {
    mimeType: "application/json",
    UTI: "public.json",
    dialogTitle: "Save backup",
  });
}

/** Null when the trainee picks none. */
export async function pickFile(): Promise<PickedFile | null> {
  discardCopies();
  // Android's providers label a JSON file in several ways.
  const { assets } = await getDocumentAsync({
    type: ["application/json", "application/octet-stream", "text/plain"],
  });
  const [asset] = assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, bytes: file.size, text: () => file.text() };
}
