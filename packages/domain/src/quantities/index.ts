export { type Amount, scaleLine, YIELD_LIMITS } from "./amount";
export { type Batch, batchSchema } from "./batch";
export { describeLine, formatAmount, formatNumber, nameFor, pieceHint } from "./format";
export {
  batchForAmount,
  batchForIngredient,
  canBeBasis,
  type IngredientRefusal,
  ingredientTotal,
} from "./ingredient-batch";
export { amountOf, measureOf, sharedUnit, totalSize } from "./measure";
export { batchForMould, type MouldRefusal, parseSize, suggestMould } from "./mould-batch";
export { roundAmount, withoutFloatNoise } from "./rounding";
export { speakLine } from "./speak";
export { batchForTypedMould } from "./typed-mould";
export type { TypingRefusal } from "./typed-number";
