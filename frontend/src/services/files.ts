import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { FILE_KINDS, type FileKind } from "./fileKinds";

export interface PickedFile {
  name: string;
  bytes: number;
  text(): Promise<string>;
  data(): Promise<Uint8Array>;
}

const outbox = () => new Directory(Paths.cache, "Backups");
/** Where expo-document-picker puts its copy. */
const inbox = () => new Directory(Paths.cache, "DocumentPicker");

/** Removes the app's working copies of backups and exports. */
export function discardCopies(): void {
  for (const folder of [outbox(), inbox()]) if (folder.exists) folder.delete();
}

/** Opens the share sheet. The copy stays, since Android's receiving app may read it after the sheet closes. */
export async function offerFile(name: string, text: string, kind: FileKind): Promise<void> {
  discardCopies();
  const file = new File(outbox(), name);
  file.create({ intermediates: true });
  file.write(text);
  const { mimeType, UTI, dialogTitle } = FILE_KINDS[kind];
  await shareAsync(file.uri, { mimeType, UTI, dialogTitle });
}

/** Null when the trainee picks none. */
export async function pickFile(kind: FileKind): Promise<PickedFile | null> {
  discardCopies();
  const { assets } = await getDocumentAsync({ type: FILE_KINDS[kind].accepted });
  const [asset] = assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, bytes: file.size, text: () => file.text(), data: () => file.bytes() };
}
