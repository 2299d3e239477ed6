import sharp from "sharp";

/** Saves strips of one size, each below the last, as a PNG. */
export async function saveStacked(
  strips: Buffer[],
  { width, height }: { width: number; height: number },
  path: string,
): Promise<void> {
  await sharp({ create: { width, height: height * strips.length, channels: 3, background: "#000" } })
    .composite(strips.map((input, at) => ({ input, left: 0, top: at * height })))
    .png({ compressionLevel: 3 })
    .toFile(path);
}
