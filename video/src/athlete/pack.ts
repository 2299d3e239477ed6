/** The athlete's file: rounded values, stored as small differences so that they compress well. */
import { BONES } from "../rig/skeleton";

export const PART_NAMES = [
  "femaleBody",
  "maleBody",
  "femaleHead",
  "maleHead",
  "gripHand",
  "flatHand",
  "cuppedHand",
  "shoe",
] as const;
export type PartName = (typeof PART_NAMES)[number];

/** For each property of a vertex: how many channels it has, and how many steps make one unit. */
const PROPERTIES = [
  ["positions", 3, 2000],
  ["normals", 3, 28],
  ["openness", 1, 20],
  ["weights", BONES.length, 60],
] as const;

/** Lists of triangles over the same vertices: the real surface, one for slow devices, and one for the shadow. */
export const DETAILS = ["fine", "coarse", "outline"] as const;
export type Detail = (typeof DETAILS)[number];

/** The left half of a part. Each property is a list of channels, with one value a vertex in each. */
export type HalfPart = Record<(typeof PROPERTIES)[number][0], number[][]> & Record<Detail, number[]>;
export type Parts = Record<PartName, HalfPart>;

/** Takes the parts in the order of `PART_NAMES`. */
export function packParts(parts: HalfPart[]): Uint8Array {
  const bytes: number[] = [];
  const write = (value: number) => {
    let rest = (value << 1) ^ (value >> 31);
    for (; rest > 127; rest >>= 7) bytes.push((rest & 127) | 128);
    bytes.push(rest);
  };
  const writeChannel = (values: number[]) =>
    values.forEach((value, at) => write(value - (values[at - 1] ?? 0)));
  for (const part of parts) {
    write(part.openness[0]!.length);
    for (const detail of DETAILS) write(part[detail].length);
    for (const [property, , steps] of PROPERTIES)
      for (const channel of part[property]) writeChannel(channel.map((value) => Math.round(value * steps)));
    // Vertices come in the order of first use, so an index is stored as how far it lies behind the next new one.
    let next = 0;
    for (const index of part.fine) {
      write(next - index);
      if (index === next) next++;
    }
    writeChannel(part.coarse);
    writeChannel(part.outline);
  }
  return Uint8Array.from(bytes);
}

export function unpackParts(bytes: Uint8Array): Parts {
  let at = 0;
  const read = () => {
    let value = 0;
    for (let shift = 0; ; shift += 7) {
      const byte = bytes[at++]!;
      value |= (byte & 127) << shift;
      if (!(byte & 128)) return (value >> 1) ^ -(value & 1);
    }
  };
  const readChannel = (count: number, steps: number) => {
    const values: number[] = [];
    for (let total = 0; values.length < count;) values.push((total += read()) / steps);
    return values;
  };
  const readPart = () => {
    const vertexCount = read();
    const counts = { fine: read(), coarse: read(), outline: read() };
    const properties = PROPERTIES.map(([property, channels, steps]) => [
      property,
      Array.from({ length: channels }, () => readChannel(vertexCount, steps)),
    ]);
    let next = 0;
    const fine = Array.from({ length: counts.fine }, () => {
      const behind = read();
      return behind ? next - behind : next++;
    });
    const coarse = readChannel(counts.coarse, 1);
    const outline = readChannel(counts.outline, 1);
    return { ...Object.fromEntries(properties), fine, coarse, outline } as HalfPart;
  };
  return Object.fromEntries(PART_NAMES.map((name) => [name, readPart()])) as Parts;
}
