// For lists that hold at most one record per recipe, the latest first.

type OfRecipe = { recipeId: string };

export function recordFor<Row extends OfRecipe>(rows: Row[], recipeId: string): Row | undefined {
  return rows.find((row) => row.recipeId === recipeId);
}

export function withRecord<Row extends OfRecipe>(rows: Row[], record: Row): Row[] {
  return [record, ...withoutRecord(rows, record.recipeId)];
}

export function withoutRecord<Row extends OfRecipe>(rows: Row[], recipeId: string): Row[] {
  return rows.filter((row) => row.recipeId !== recipeId);
}
