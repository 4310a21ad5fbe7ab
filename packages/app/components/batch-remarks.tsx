import type { Recipe } from "@mitron/domain/catalogue";
import { type Batch, suggestMould } from "@mitron/domain/quantities";
import { Text } from "@mitron/ui";
import type { ReactElement } from "react";
import { describeMould } from "../messages/batch";
import { useLanguage, useMessages } from "../messages/bilingual";
import { recipeMessages } from "../messages/recipe";

type Props = { recipe: Recipe; batch: Batch; className?: string };

/** What else follows from the batch: which mould to use, and that the times stay as written. */
export function BatchRemarks({ recipe, batch, className }: Props): ReactElement {
  const messages = useMessages(recipeMessages);
  const language = useLanguage();
  const mould = batch.basis?.kind === "mould" ? null : suggestMould(recipe, batch.yield);
  return (
    <>
      {mould && <Text className={className}>{messages.mould(describeMould(mould, language))}</Text>}
      {batch.yield !== recipe.baseYield && (
        <Text look="detail" className={className}>
          {messages.timesDoNotScale}
        </Text>
      )}
    </>
  );
}
