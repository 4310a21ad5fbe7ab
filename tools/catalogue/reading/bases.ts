import { Fault } from "../faults";
import type { Amount } from "./cooklang";
import { fractionOfLine } from "./lines";
import { nameKey } from "./names";
import { preparationsOf, type SourceRecipe, type SourceStep } from "./source-recipe";

/** The steps that `@./base{amount}(lastHeading)` stands for. */
export function inlineBase(
  base: SourceRecipe,
  amount: Amount | null,
  lastHeading: string | null,
): SourceStep[] {
  const fraction = fractionOf(amount, base);
  const steps = lastHeading ? stepsUpTo(lastHeading, base) : base.steps;
  const holder = { id: base.id, title: base.facts.title };
  // Copies, so that a base used twice has its headings twice.
  const copies = new Map(
    preparationsOf(steps).map((original) => [
      original,
      { ...original, base: original.base ?? holder },
    ]),
  );
  return steps.map((step) => ({
    ...step,
    lines: step.lines.map((line) => fractionOfLine(line, fraction)),
    preparation: copies.get(step.preparation) ?? step.preparation,
  }));
}

function fractionOf(amount: Amount | null, base: SourceRecipe): number {
  if (!amount) return 1;
  const { value, unit, isFixed } = amount;
  if (typeof value === "number" && value > 0 && !unit && !isFixed) return value;
  throw new Fault(`the share of ${base.id} must be a plain number above 0, such as {1} or {0.5}`);
}

function stepsUpTo(heading: string, { id, steps }: SourceRecipe): SourceStep[] {
  const end = steps.findLastIndex((step) => nameKey(step.preparation.title) === nameKey(heading));
  if (end >= 0) return steps.slice(0, end + 1);
  const headings = preparationsOf(steps).map(({ title }) => `"${title}"`);
  throw new Fault(`${id} has no heading "${heading}", only ${headings.join(", ")}`);
}
