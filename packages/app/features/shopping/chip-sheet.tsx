import { changeBatch, removeChip, type ShoppingRecipe } from "@mitron/domain/shopping";
import { Button } from "@mitron/ui";
import { BookOpenIcon, TrashIcon } from "@mitron/ui/icons";
import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { chosenBatchesAtom } from "../../atoms/batches";
import { shoppingListAtom } from "../../atoms/shopping";
import { BatchStepper } from "../../components/batch-stepper";
import { Sheet } from "../../components/sheet";
import { useMessages } from "../../messages/bilingual";
import { shoppingMessages } from "../../messages/shopping";
import { openRecipe } from "../../navigation";
import { withRecord } from "../../storage/by-recipe";

export function ChipSheet({
  chip,
  onClose,
}: {
  chip: ShoppingRecipe;
  onClose: () => void;
}): ReactElement {
  const messages = useMessages(shoppingMessages);
  const changeList = useSetAtom(shoppingListAtom);
  const setChosenBatches = useSetAtom(chosenBatchesAtom);

  function openAtThisYield(): void {
    setChosenBatches((all) =>
      withRecord(all, { recipeId: chip.recipeId, batch: { yield: chip.yield, basis: chip.basis } }),
    );
    onClose();
    openRecipe(chip.recipeId);
  }

  return (
    <Sheet title={chip.title} onClose={onClose}>
      <BatchStepper
        recipe={chip}
        batch={chip}
        onChange={(batch) => changeList((list) => changeBatch(list, chip.id, batch))}
      />
      <Button
        look="outline"
        icon={BookOpenIcon}
        label={messages.openRecipe}
        onPress={openAtThisYield}
      />
      <Button
        look="danger-soft"
        icon={TrashIcon}
        label={messages.removeRecipe}
        onPress={() => changeList((list) => removeChip(list, chip.id))}
      />
    </Sheet>
  );
}
