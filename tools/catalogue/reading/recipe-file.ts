import { basename, dirname, extname } from "node:path";
import type { Preparation } from "@mitron/domain/catalogue";
import { attempt, Fault, type Report, within } from "../faults";
import { readText } from "../files";
import { stagePicture } from "../pictures/staging";
import { inlineBase } from "./bases";
import { type Paragraph, parseCooklang, type Section, type Token } from "./cooklang";
import { readFrontMatter } from "./front-matter";
import { readHeading } from "./headings";
import { idOf } from "./names";
import { readNotes } from "./notes";
import { readSentence, type SentenceToken } from "./sentence";
import type { SourceRecipe, SourceStep } from "./source-recipe";
import type { Tables } from "./tables";

type Reading = {
  file: string;
  tables: Tables;
  readBase(path: string): SourceRecipe;
  report: Report;
};

const EXCERPT_LENGTH = 40;

export function recipeIdOf(file: string): string {
  return idOf(basename(file, extname(file)));
}

export function categoryIdOf(file: string): string {
  return idOf(basename(dirname(file)));
}

/** Null when its front matter is incomplete, which has then been reported. */
export function readRecipeFile(reading: Reading): SourceRecipe | null {
  const { file, tables, report } = reading;
  const source = readText(file);
  if (source.includes("\ufffd")) throw new Fault("the file must be saved as UTF-8");

  const categoryId = categoryIdOf(file);
  const categoryName = tables.categories.get(categoryId) ?? categoryId;
  const { metadata, sections } = parseCooklang(source);
  const { facts, prepMinutes } = readFrontMatter(metadata, categoryName, report);
  checkHandsOnTime(sections, prepMinutes, report);

  const wholeRecipe = { title: facts?.title ?? "", handsOnMinutes: prepMinutes ?? 0, base: null };
  const steps: SourceStep[] = [];
  for (const { heading, paragraphs } of sections) {
    const preparation = heading ? readHeading(heading, report) : wholeRecipe;
    for (const paragraph of paragraphs) {
      steps.push(...readParagraph(paragraph, preparation, steps, reading));
    }
  }
  if (!sections.some(({ paragraphs }) => paragraphs.some(bringsIngredients))) {
    report("no step uses an ingredient");
  }
  return facts && { id: recipeIdOf(file), categoryId, file, facts, steps };
}

/** Hands-on time comes from the headings or from `prep time`, and every step must be counted once. */
function checkHandsOnTime(sections: Section[], prepMinutes: number | null, report: Report): void {
  if (!sections.some(({ heading }) => heading)) {
    if (prepMinutes === null) report('missing field "prep time", needed when there is no heading');
    return;
  }
  if (prepMinutes !== null) report('"prep time" is only for a file with no headings');
  for (const { heading, paragraphs } of sections) {
    const ownStep = paragraphs.find((paragraph) => !isOnlyBases(paragraph));
    if (heading && !ownStep) report(`heading "${heading}" has no step of its own`);
    if (!heading && ownStep) report(`${locate(ownStep)}: open a heading before this step`);
  }
}

/** The steps of the bases that a paragraph names, then its own step. */
function readParagraph(
  paragraph: Paragraph,
  preparation: Preparation,
  stepsSoFar: SourceStep[],
  reading: Reading,
): SourceStep[] {
  const { file, tables, readBase } = reading;
  const report = within(locate(paragraph), reading.report);
  const inlined: SourceStep[] = [];

  function inline(token: Token): SentenceToken {
    if (token.type !== "base") return token;
    const base = readBase(token.path);
    inlined.push(...inlineBase(base, token.amount, token.note));
    return { type: "text", words: base.facts.title.replace(/^./, (first) => first.toLowerCase()) };
  }
  const tokens = paragraph.tokens.flatMap((token) => attempt(report, () => inline(token)) ?? []);

  if (isOnlyBases(paragraph)) {
    if (paragraph.notes.length > 0) report("a base takes no note: put it under a step");
    return inlined;
  }

  const sentence = readSentence(tokens, tables, report);
  const { image, ...notes } = readNotes(paragraph.notes, tables, report);
  const picture = stagePicture(sentence, image, {
    recipeId: recipeIdOf(file),
    categoryId: categoryIdOf(file),
    earlier: [...stepsSoFar, ...inlined],
  });
  const number = stepsSoFar.filter((step) => step.origin.file === file).length + 1;
  return [...inlined, { ...sentence, ...notes, preparation, picture, origin: { file, number } }];
}

function isOnlyBases({ tokens }: Paragraph): boolean {
  return tokens.every(
    (token) => token.type === "base" || (token.type === "text" && /^[\s.]*$/.test(token.words)),
  );
}

function bringsIngredients({ tokens }: Paragraph): boolean {
  return tokens.some(({ type }) => type === "ingredient" || type === "base");
}

/** The parser gives no line numbers, so a message quotes the step's first words. */
function locate({ tokens }: Paragraph): string {
  const words = tokens.map((token) => {
    if (token.type === "base") return `@${token.path}`;
    return token.type === "timer" ? `~${token.name}` : token.words;
  });
  return `"${words.join("").slice(0, EXCERPT_LENGTH).trim()}…"`;
}
