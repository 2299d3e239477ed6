export const LONGEST_LINE_BYTES = 4 * 1024 * 1024;
const NEWLINE = 0x0a;

/** Yields each line of a stream, or null for one that is too long, without ever holding such a line. */
export async function* linesOf(input: AsyncIterable<Buffer>): AsyncGenerator<string | null> {
  let parts: Buffer[] = [];
  let size = 0;
  const gather = (part: Buffer) => {
    size += part.length;
    if (size <= LONGEST_LINE_BYTES) parts.push(part);
  };
  const flush = () => {
    const line = size > LONGEST_LINE_BYTES ? null : Buffer.concat(parts).toString();
    [parts, size] = [[], 0];
    return line;
  };
  for await (const chunk of input) {
    let start = 0;
    for (let end = chunk.indexOf(NEWLINE); end >= 0; end = chunk.indexOf(NEWLINE, start)) {
      gather(chunk.subarray(start, end));
      yield flush();
      start = end + 1;
    }
    gather(chunk.subarray(start));
  }
  if (size > 0) yield flush();
}
