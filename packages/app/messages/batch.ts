import type { Mould, YieldUnit } from "@mitron/domain/catalogue";
import { type Batch, describeLine, formatNumber } from "@mitron/domain/quantities";
import type { Language } from "@mitron/domain/text";
import { bilingual, englishCount, frenchCount } from "./bilingual";

export const batchMessages = bilingual({
  fr: {
    yield: {
      persons: (count: number) => frenchCount(count, "personne"),
      cakes: (count: number) => frenchCount(count, "gâteau", "gâteaux"),
      pieces: (count: number) => frenchCount(count, "pièce"),
    },
    mould: {
      round: (size: string) => `cercle de ${size} cm`,
      square: (size: string) => `carré de ${size} cm`,
      rectangle: (size: string) => `rectangle de ${size} cm`,
    },
    fewer: "Diminuer la quantité",
    more: "Augmenter la quantité",
    myMould: "Adapter à mon moule",
    mouldOfRecipe: (mould: string) => `La recette est écrite pour un ${mould}.`,
    shapes: { round: "Rond", square: "Carré", rectangle: "Rectangle" },
    sizes: { round: "Diamètre", square: "Côté", rectangle: "Longueur" },
    width: "Largeur",
    whatIHave: "Adapter à ce que j'ai",
    recipeTakes: (amount: string) => `La recette demande ${amount} en tout.`,
    iHave: "J'en ai",
    apply: "Adapter la recette",
    outOfRange: (min: string, max: string) =>
      `La recette s'adapte du quart à dix fois. Minimum : ${min}. Maximum : ${max}.`,
    refusals: {
      unreadable: "Écrivez un nombre, comme 24 ou 22,5.",
      ambiguous: "Virgule ou milliers ? Écrivez par exemple 1250 ou 1,25.",
      wrongUnit: "Cette unité ne convient pas ici. Écrivez seulement le nombre.",
      notScalable: "Cet ingrédient ne change pas avec la taille de la recette.",
      noMould: "Cette recette ne se fait pas dans un seul moule.",
    },
  },
  en: {
    yield: {
      persons: (count) => englishCount(count, "person", "people"),
      cakes: (count) => englishCount(count, "cake"),
      pieces: (count) => englishCount(count, "piece"),
    },
    mould: {
      round: (size) => `${size} cm ring`,
      square: (size) => `${size} cm square`,
      rectangle: (size) => `${size} cm rectangle`,
    },
    fewer: "Decrease the yield",
    more: "Increase the yield",
    myMould: "Scale to my mould",
    mouldOfRecipe: (mould) => `The recipe's own mould: ${mould}.`,
    shapes: { round: "Round", square: "Square", rectangle: "Rectangle" },
    sizes: { round: "Diameter", square: "Side", rectangle: "Length" },
    width: "Width",
    whatIHave: "Scale to what I have",
    recipeTakes: (amount) => `The recipe takes ${amount} in all.`,
    iHave: "I have",
    apply: "Scale the recipe",
    outOfRange: (min, max) =>
      `The recipe scales from a quarter to ten times. Minimum: ${min}. Maximum: ${max}.`,
    refusals: {
      unreadable: "Type a number, such as 24 or 22.5.",
      ambiguous: "Decimals or thousands? Type 1250 or 1.25, for example.",
      wrongUnit: "That unit does not fit here. Type just the number.",
      notScalable: "This ingredient does not change with the size of the recipe.",
      noMould: "This recipe is not made in a single mould.",
    },
  },
});

/** "8 personnes", "cercle de 18 cm" or "132 g de blancs d'œufs". */
export function describeBatch(batch: Batch, unit: YieldUnit, language: Language): string {
  const { basis } = batch;
  if (!basis) return batchMessages[language].yield[unit](batch.yield);
  return basis.kind === "mould"
    ? describeMould(basis.mould, language)
    : describeLine(basis, basis.ingredient, language);
}

export function describeMould(mould: Mould, language: Language): string {
  return batchMessages[language].mould[mould.shape](mouldSizes(mould, language).join(" × "));
}

export function mouldSizes(mould: Mould, language: Language): string[] {
  const format = (size: number): string => formatNumber(size, language);
  if (mould.shape === "rectangle") return [format(mould.lengthCm), format(mould.widthCm)];
  return [format(mould.shape === "round" ? mould.diameterCm : mould.sideCm)];
}
