// Runs in the browser, and stores files through expo-sqlite's own file system.
import { AccessHandlePoolVFS } from "../../../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS";
import { SQLITE_OPEN_CREATE, SQLITE_OPEN_MAIN_DB } from "../../../node_modules/expo-sqlite/web/wa-sqlite/VFS";

async function store(files: [name: string, base64: string][]) {
  const system = await AccessHandlePoolVFS.create("expo-sqlite");
  for (const [id, [name, base64]] of files.entries()) {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    system.jOpen(name, id, SQLITE_OPEN_CREATE | SQLITE_OPEN_MAIN_DB, new DataView(new ArrayBuffer(4)));
    system.jTruncate(id, 0);
    system.jWrite(id, bytes, 0);
    system.jClose(id);
  }
  await system.close();
}

onmessage = ({ data }) => store(data).then(() => postMessage("stored"), reportError);
