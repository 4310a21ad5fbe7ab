import type { Recipe } from "@mitron/domain/catalogue";
import { type Batch, suggestMould } from "@mitron/domain/quantities";
import { Text } from "@mitron/ui";
import type { ReactElement } from "react";
import { batchMessages, describeMould } from "../messages/batch";
import { useLanguage, useMessages } from "../messages/bilingual";
import { recipeMessages } from "../messages/recipe";

type Props = { recipe: Recipe; batch: Batch; className?: string };

/** What else follows from the batch: what it makes, in which mould, and that times stay as written. */
export function BatchRemarks({ recipe, batch, className }: Props): ReactElement {
  const messages = useMessages(recipeMessages);
  const describeYield = useMessages(batchMessages).yield[recipe.yieldUnit];
  const language = useLanguage();
  const mould = batch.basis?.kind === "mould" ? null : suggestMould(recipe, batch.yield);
  return (
    <>
      {batch.basis && recipe.yieldUnit !== "cakes" && (
        <Text className={className}>
          {messages.about(describeYield(Math.max(1, Math.round(batch.yield))))}
        </Text>
      )}
      {mould && <Text className={className}>{messages.mould(describeMould(mould, language))}</Text>}
      {batch.yield !== recipe.baseYield && (
        <Text look="detail" className={className}>
          {messages.timesDoNotScale}
        </Text>
      )}
    </>
  );
}
