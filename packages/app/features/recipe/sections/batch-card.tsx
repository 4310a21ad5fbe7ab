import type { Batch } from "@mitron/domain/quantities";
import { addRecipe } from "@mitron/domain/shopping";
import { Button, Card } from "@mitron/ui";
import { CalendarClockIcon, CircleDashedIcon, ShoppingBasketIcon } from "@mitron/ui/icons";
import { createId } from "@paralleldrive/cuid2";
import { useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { shoppingListAtom } from "../../../atoms/shopping";
import type { OpenRecipe } from "../../../catalogue/scaled-lines";
import { BatchRemarks } from "../../../components/batch-remarks";
import { BatchStepper } from "../../../components/batch-stepper";
import { batchMessages } from "../../../messages/batch";
import { useMessages } from "../../../messages/bilingual";
import { recipeMessages } from "../../../messages/recipe";
import { openPlan } from "../../../navigation";
import { notify } from "../../../notify";
import { MouldSheet } from "../sheets/mould-sheet";

type Props = { open: OpenRecipe; batch: Batch; onChange: (batch: Batch) => void };

export function BatchCard({ open: { recipe, ingredients }, batch, onChange }: Props): ReactElement {
  const messages = useMessages(recipeMessages);
  const { myMould } = useMessages(batchMessages);
  const changeList = useSetAtom(shoppingListAtom);
  const [isChoosingMould, setChoosingMould] = useState(false);
  const mould = batch.basis?.kind === "mould" ? batch.basis.mould : recipe.mould;

  function addToList(): void {
    const addition = {
      id: createId(),
      recipe,
      ingredients: [...ingredients.values()],
      batch,
      now: Date.now(),
    };
    if (changeList((list) => addRecipe(list, addition))) notify("success", messages.addedToList);
  }

  return (
    <View className="-mt-3 gap-3">
      <Card className="gap-3 p-4">
        <BatchStepper recipe={recipe} batch={batch} onChange={onChange} />
        <BatchRemarks recipe={recipe} batch={batch} className="text-center" />
        {mould && (
          <Button
            look="soft"
            icon={CircleDashedIcon}
            label={myMould}
            onPress={() => setChoosingMould(true)}
          />
        )}
      </Card>
      <View className="flex-row flex-wrap gap-2">
        <Button
          look="outline"
          icon={ShoppingBasketIcon}
          label={messages.addToList}
          className="max-w-full grow"
          onPress={addToList}
        />
        <Button
          look="outline"
          icon={CalendarClockIcon}
          label={messages.plan}
          className="grow"
          onPress={() => openPlan(recipe.id)}
        />
      </View>
      {mould && isChoosingMould && (
        <MouldSheet
          recipe={recipe}
          mould={mould}
          onChange={onChange}
          onClose={() => setChoosingMould(false)}
        />
      )}
    </View>
  );
}
