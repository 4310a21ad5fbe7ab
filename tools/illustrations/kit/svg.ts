import { createHash } from "node:crypto";
import type { VNode } from "preact";
import { renderToString } from "preact-render-to-string";

export const WIDTH = 1080;
export const HEIGHT = 810;

const LONG_NUMBER = /\d+(?:\.\d+)?e-\d+|\d+\.\d{4,}/g;
/** Preact writes an empty attribute as HTML does, with no value, which SVG refuses. */
const EMPTY_PATH = / d(?=[ >])/g;
const REFERENCE = /#_[0-9a-f]{12}/g;

const definitions = new Map<string, { markup: string; references: string[] }>();

function referencesIn(markup: string): string[] {
  return markup.match(REFERENCE) ?? [];
}

/** The last digits of a sine differ between machines, and a picture's key is a hash of its markup. */
function markupOf(art: VNode): string {
  return renderToString(art)
    .replace(EMPTY_PATH, "")
    .replace(LONG_NUMBER, (digits) => String(Math.round(Number(digits) * 1000) / 1000));
}

/**
 * Names a gradient, filter, clip or group after its content, and returns "#name". Every picture
 * that mentions the name gets the definition, once, so this may be called anywhere.
 */
export function define(element: VNode): string {
  const content = markupOf(element);
  const id = `_${createHash("sha1").update(content).digest("hex").slice(0, 12)}`;
  const markup = content.replace(/^<\w+/, `$& id="${id}"`);
  definitions.set(`#${id}`, { markup, references: referencesIn(content) });
  return `#${id}`;
}

export function toSvg(art: VNode): string {
  const body = markupOf(art);
  const needed = new Set(referencesIn(body));
  let used = "";
  for (const name of needed) {
    const definition = definitions.get(name);
    if (!definition) throw new Error(`${name} was never defined`);
    used += definition.markup;
    for (const reference of definition.references) needed.add(reference);
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}" stroke-linecap="round" stroke-linejoin="round" color-interpolation-filters="sRGB"><defs>${used}</defs>${body}</svg>`;
}
