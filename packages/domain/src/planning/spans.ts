/** Every moment from `from` to `to`, both included, in epoch milliseconds. */
export type Span = { from: number; to: number };

/** The moments that are in both sets. A set of moments is a list of spans, earliest first. */
export function intersect(first: Span[], second: Span[]): Span[] {
  return first.flatMap(({ from, to }) =>
    second
      .filter((other) => other.from <= to && other.to >= from)
      .map((other) => ({ from: Math.max(from, other.from), to: Math.min(to, other.to) })),
  );
}

/** The moments reached from `spans` by moving between `least` and `most` milliseconds. */
export function shift(spans: Span[], least: number, most: number): Span[] {
  const shifted: Span[] = [];
  for (const { from, to } of spans) {
    const previous = shifted.at(-1);
    if (previous && from + least <= previous.to) previous.to = to + most;
    else shifted.push({ from: from + least, to: to + most });
  }
  return shifted;
}

export function notBefore(spans: Span[], moment: number): Span[] {
  return intersect([{ from: moment, to: Infinity }], spans);
}

/** The last moment of `spans` that is not after `limit`. */
export function latestUpTo(spans: Span[], limit: number): number {
  return Math.max(...intersect([{ from: -Infinity, to: limit }], spans).map(({ to }) => to));
}
