import { describeLine, speakLine } from "@mitron/domain/quantities";
import type { Language } from "@mitron/domain/text";
import { findNamed } from "@mitron/domain/voice";
import type { ScaledLine } from "../../../catalogue/scaled-lines";
import { replyMessages } from "../../../messages/replies";
import type { CookingSession } from "../use-session";
import { type Reply, reply } from "./reply";

export function readStep({ step }: CookingSession): Reply {
  return { spoken: step?.text ?? replyMessages.fr.finished };
}

export function readTips({ step }: CookingSession): Reply {
  const tips = [step?.tip, step?.rescue].filter(Boolean).join(" ");
  return reply((messages) => tips || messages.noTip);
}

export function readAmounts(lines: ScaledLine[]): Reply {
  if (lines.length === 0) return reply((messages) => messages.noIngredients);
  return { spoken: spokenAmounts(lines), shown: (language) => shownAmounts(lines, language) };
}

export function answerHowMuch(name: string, { lines, stepLines }: CookingSession): Reply {
  const named = (among: ScaledLine[]): ScaledLine[] =>
    findNamed(name, among, (line) => line.ingredient.name);
  const inStep = named(stepLines);
  if (inStep.length > 0) return readAmounts(inStep);

  const elsewhere = named(lines);
  if (elsewhere.length === 0) return reply((messages) => messages.notInRecipe);
  return {
    spoken: replyMessages.fr.notInStep(spokenAmounts(elsewhere)),
    shown: (language) => replyMessages[language].notInStep(shownAmounts(elsewhere, language)),
  };
}

function spokenAmounts(lines: ScaledLine[]): string {
  return lines.map((line) => speakLine(line, line.ingredient)).join(", ");
}

function shownAmounts(lines: ScaledLine[], language: Language): string {
  return lines.map((line) => describeLine(line, line.ingredient, language)).join(", ");
}
