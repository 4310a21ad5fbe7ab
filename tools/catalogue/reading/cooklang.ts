import { type Item, Parser, type Quantity, type ScaledRecipeWithReport } from "@cooklang/cooklang";
import { Fault } from "../faults";

type ParsedRecipe = ScaledRecipeWithReport["recipe"];

/** The parser's typings leave this shape out. */
type ParsedNumber =
  | { type: "regular"; value: number }
  | { type: "fraction"; value: { whole: number; num: number; den: number } };

/** What stands between braces. `value` is text when it is not one number: "2-24", "un peu". */
export type Amount = { value: number | string; unit: string; isFixed: boolean };

export type Token =
  | { type: "text"; words: string }
  | { type: "ingredient"; words: string; name: string; amount: Amount | null; note: string | null }
  | { type: "base"; path: string; amount: Amount | null; note: string | null }
  | { type: "utensil"; words: string; name: string }
  | { type: "timer"; name: string; amount: Amount | null };

/** A step, with the `>` lines under it. */
export type Paragraph = { tokens: Token[]; notes: string[] };
export type Section = { heading: string | null; paragraphs: Paragraph[] };
export type CooklangFile = { metadata: Record<string, unknown>; sections: Section[] };

// Of the parser's extensions, only these two: the others assume English units.
const ALIASES = 1 << 3;
const RANGES = 1 << 9;
const NO_OUTPUT = "<no output>";

const parser = new Parser();
parser.load_units = false;
parser.extensions = ALIASES | RANGES;

export function parseCooklang(source: string): CooklangFile {
  // `parse` aborts the WebAssembly module on a syntax error, where `parse_full` reports it.
  const { value, error } = parser.parse_full(toStandardSyntax(source), true);
  const errors = errorsIn(error);
  if (value === NO_OUTPUT || errors.length > 0) throw new Fault(errors.join("; "));

  const recipe: ParsedRecipe = JSON.parse(value);
  const sections = recipe.sections.map(({ name, content }) => {
    const paragraphs: Paragraph[] = [];
    for (const block of content) {
      const above = paragraphs.at(-1);
      if (block.type === "step") {
        const tokens = block.value.items.map((item) => toToken(item, recipe));
        paragraphs.push({ tokens, notes: [] });
      } else if (above) above.notes.push(block.value);
      else throw new Fault(`the note "${block.value}" has no step above it`);
    }
    return { heading: name, paragraphs };
  });
  return { metadata: recipe.raw_metadata.map, sections };
}

/** The parser wants English numbers, and a blank line before each note. */
function toStandardSyntax(source: string): string {
  return source
    .trimStart()
    .replace(/[^\S\n]/g, " ")
    .replace(/^ *(>(?!>) *\p{L}+ *:)/gmu, "\n$1")
    .replace(/\{([^{}\n]*)\}/g, (_, amount: string) => `{${toStandardAmount(amount)}}`);
}

function toStandardAmount(amount: string): string {
  const standard = amount
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize("NFKD")}`)
    .replace(/⁄/g, "/")
    .replace(/^(=? *)une?\b/i, (_, lock: string) => `${lock}1`)
    .replace(/(\d),(\d)/g, "$1.$2")
    .replace(/(\d) (\d{3})(?![\d/])/g, "$1$2")
    .replace(/ *[–—-] *(?=\d)| à (?=\d)/g, "-")
    .trim();
  if (/^=? *[1-9]\d?\.\d{3}[ %]*(g|ml)$/i.test(standard)) {
    throw new Fault(`"{${amount}}" is ambiguous: write thousands without a separator`);
  }
  return standard.includes("%") ? standard : standard.replace(/(\d) *(?=\p{L})/u, "$1%");
}

/** The report is HTML. It only warns of broken front matter, which it then ignores. */
function errorsIn(report: string): string[] {
  const text = report
    .replace(/<[^>]+>/g, "")
    .replaceAll("&#39;", "'")
    .replaceAll("&quot;", '"');
  const found = text.matchAll(/^(?:Error: |Warning: (?=Invalid YAML))(.+)[\s\S]*?^ *\d+ │(.*)/gm);
  return [...found].map(([, cause, line = ""]) => `${cause}, in "${line.trim()}"`);
}

function toToken(item: Item, recipe: ParsedRecipe): Token {
  if (item.type === "text") return { type: "text", words: item.value };

  const ingredient = item.type === "ingredient" && recipe.ingredients[item.index];
  if (ingredient) {
    const { name, alias, note, reference } = ingredient;
    const amount = toAmount(ingredient.quantity);
    if (!reference) return { type: "ingredient", words: alias ?? name, name, amount, note };
    return {
      type: "base",
      path: [...reference.components, reference.name].join("/"),
      amount,
      note,
    };
  }

  const utensil = item.type === "cookware" && recipe.cookware[item.index];
  if (utensil) return { type: "utensil", words: utensil.alias ?? utensil.name, name: utensil.name };

  const timer = item.type === "timer" && recipe.timers[item.index];
  if (timer) return { type: "timer", name: timer.name ?? "", amount: toAmount(timer.quantity) };

  throw new Error(`The parser gave an unexpected ${item.type}`);
}

function toAmount(quantity: Quantity | null): Amount | null {
  if (!quantity) return null;
  const { value, unit, scalable } = quantity;
  const amount = { unit: unit ?? "", isFixed: !scalable };
  if (value.type === "text") return { ...amount, value: value.value };
  if (value.type === "number") return { ...amount, value: toNumber(value.value) };
  return { ...amount, value: `${toNumber(value.value.start)}-${toNumber(value.value.end)}` };
}

function toNumber(parsed: unknown): number {
  const { type, value } = parsed as ParsedNumber;
  return type === "regular" ? value : value.whole + value.num / value.den;
}
