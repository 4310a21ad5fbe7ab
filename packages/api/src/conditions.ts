/** Both ends are included, as in the Range header. */
export type ByteRange = { start: number; end: number };

/** Whether an If-None-Match header names this tag. Proxies that compress make tags weak. */
export function matchesEtag(header: string | undefined, etag: string): boolean {
  const bare = (tag: string) => tag.trim().replace(/^W\//, "");
  return header === "*" || (header ?? "").split(",").some((tag) => bare(tag) === bare(etag));
}

/** Null means the whole file: HTTP lets a server ignore malformed and multiple ranges. */
export function parseRange(
  header: string | undefined,
  size: number,
): ByteRange | "unsatisfiable" | null {
  const [, first, last] = header?.match(/^bytes=(\d*)-(\d*)$/i) ?? [];
  if (!first && !last) return null;
  if (first && last && Number(last) < Number(first)) return null;

  const start = first ? Number(first) : Math.max(0, size - Number(last));
  const end = first && last ? Math.min(Number(last), size - 1) : size - 1;
  return start < size ? { start, end } : "unsatisfiable";
}
