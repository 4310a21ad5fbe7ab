import { createHash } from "node:crypto";
import type { VNode } from "preact";
import { renderToString } from "preact-render-to-string";

export const WIDTH = 1080;
export const HEIGHT = 810;

const LONG_NUMBER = /\d+(?:\.\d+)?e-\d+|\d+\.\d{4,}/g;
const REFERENCE = /#(_[0-9a-f]{10})/g;

const definitions = new Map<string, string>();

/** The last digits of a sine differ between machines, and a picture's key is a hash of its markup. */
function markupOf(art: VNode): string {
  return renderToString(art).replace(LONG_NUMBER, (digits) =>
    String(Math.round(Number(digits) * 1000) / 1000),
  );
}

/**
 * Names a gradient, filter, clip or group after its content, and returns "#name". Every picture
 * that mentions the name gets the definition, once, so this may be called anywhere.
 */
export function define(element: VNode): string {
  const markup = markupOf(element);
  const id = `_${createHash("sha1").update(markup).digest("hex").slice(0, 10)}`;
  if (!definitions.has(id)) definitions.set(id, markup.replace(/^<\w+/, `$& id="${id}"`));
  return `#${id}`;
}

function collectDefinitions(markup: string, found: Map<string, string>): Map<string, string> {
  for (const [, id = ""] of markup.matchAll(REFERENCE)) {
    const definition = definitions.get(id);
    if (definition === undefined || found.has(id)) continue;
    found.set(id, definition);
    collectDefinitions(definition, found);
  }
  return found;
}

export function toSvg(art: VNode): string {
  const body = markupOf(art);
  const used = [...collectDefinitions(body, new Map()).values()].join("");
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}" stroke-linecap="round" stroke-linejoin="round" color-interpolation-filters="sRGB"><defs>${used}</defs>${body}</svg>`;
}
