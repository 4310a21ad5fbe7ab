import { addFreeItem } from "@mitron/domain/shopping";
import { Button, Field } from "@mitron/ui";
import { createId } from "@paralleldrive/cuid2";
import { useAtom, useSetAtom } from "jotai";
import { RESET } from "jotai/utils";
import { type ReactElement, useState } from "react";
import { shoppingListAtom, typedItemAtom } from "../../atoms/shopping";
import { useMessages } from "../../messages/bilingual";
import { shoppingMessages } from "../../messages/shopping";
import { notify } from "../../notify";

export function FreeItemForm({ onAdded }: { onAdded: () => void }): ReactElement {
  const messages = useMessages(shoppingMessages);
  const changeList = useSetAtom(shoppingListAtom);
  const [typed, setTyped] = useAtom(typedItemAtom);
  const [hasTried, setHasTried] = useState(false);
  const isBlank = typed.name.trim() === "";

  function add(): void {
    setHasTried(isBlank);
    if (isBlank || !changeList((list) => addFreeItem(list, { ...typed, id: createId() }))) return;
    notify("success", messages.added(typed.name.trim()));
    setTyped(RESET);
    onAdded();
  }

  return (
    <>
      <Field
        label={messages.itemName}
        error={hasTried && isBlank ? messages.nameMissing : null}
        value={typed.name}
        onChangeText={(name) => setTyped({ ...typed, name })}
        onSubmitEditing={add}
      />
      <Field
        label={messages.itemQuantity}
        value={typed.quantity}
        onChangeText={(quantity) => setTyped({ ...typed, quantity })}
        onSubmitEditing={add}
      />
      <Button label={messages.add} onPress={add} />
    </>
  );
}
