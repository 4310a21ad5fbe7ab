import { CategoryRecipesScreen } from "@mitron/app/features/category/screen";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

export default function Route(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CategoryRecipesScreen categoryId={id} />;
}
