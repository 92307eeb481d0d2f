/** The mean width of a letter of our typeface, in sizes. An estimate keeps the draw list free of any font engine. */
const LETTER_WIDTH = 0.56;
export const LINE_HEIGHT = 1.2;
const LONGEST_LINE = 13;

export interface Wrapped {
  readonly lines: readonly string[];
  /** The radius of the circle that holds the lines, in font sizes. */
  readonly radius: number;
}

const wrapped = new Map<string, Wrapped>();

/** Breaks a riding's name into a block of short lines: after a dash or a hyphen, or at a space. */
export function wrap(name: string): Wrapped {
  const known = wrapped.get(name);
  if (known) return known;
  const lines: string[] = [];
  for (const word of name.match(/[^\s—–-]+[\s—–-]*/g) ?? []) {
    const last = lines.length - 1;
    const line = lines[last];
    if (line === undefined || line.endsWith('—') || (line + word).trim().length > LONGEST_LINE)
      lines.push(word);
    else lines[last] = line + word;
  }
  const trimmed = lines.map((line) => line.trim());
  const width = Math.max(0, ...trimmed.map(({ length }) => length)) * LETTER_WIDTH;
  const block = { lines: trimmed, radius: Math.hypot(width, lines.length * LINE_HEIGHT) / 2 };
  wrapped.set(name, block);
  return block;
}
