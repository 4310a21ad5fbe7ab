import type { Recipe } from "@mitron/domain/catalogue";
import { Panel, Text } from "@mitron/ui";
import { HourglassIcon } from "@mitron/ui/icons";
import type { ReactElement } from "react";
import { useMessages } from "../messages/bilingual";
import { recipeMessages } from "../messages/recipe";

export function Keeping({ recipe }: { recipe: Recipe }): ReactElement | null {
  const messages = useMessages(recipeMessages);
  if (!recipe.keeps) return null;
  return (
    <Panel icon={HourglassIcon} title={messages.keeps}>
      <Text>{recipe.keeps}</Text>
    </Panel>
  );
}
