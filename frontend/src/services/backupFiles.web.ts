import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "./backupFiles";

let offered = "";

export const discardCopies = (): void => URL.revokeObjectURL(offered);

export async function offerFile(name: string, text: string): Promise<void> {
  discardCopies();
  offered = URL.createObjectURL(new Blob([text], { type: "application/json" }));
  Object.assign(document.createElement("a"), { href: offered, download: name }).click();
}

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return file ? { name: file.name, bytes: file.size, text: () => file.text() } : null;
}
