export { type Amount, scaleLine, YIELD_LIMITS } from "./amount";
export { type Batch, batchSchema } from "./batch";
export { describeLine, formatAmount, formatNumber, nameFor, pieceHint } from "./format";
export {
  batchForAmount,
  batchForIngredient,
  ingredientTotal,
} from "./ingredient-batch";
export { amountOf, measureOf, sharedUnit } from "./measure";
export { batchForMould, suggestMould } from "./mould-batch";
export { roundAmount, withoutFloatNoise } from "./rounding";
export { speakLine } from "./speak";
export { batchForTypedMould } from "./typed-mould";
