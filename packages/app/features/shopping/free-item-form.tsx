import { addFreeItem } from "@mitron/domain/shopping";
import { Button, Field } from "@mitron/ui";
import { createId } from "@paralleldrive/cuid2";
import { atom, useAtom, useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { toast } from "sonner-native";
import { shoppingListAtom } from "../../atoms/shopping";
import { useMessages } from "../../messages/bilingual";
import { shoppingMessages } from "../../messages/shopping";

const BLANK = { name: "", quantity: "" };

/** An atom, so that the text is still there after the sheet is swiped away by mistake. */
const typedAtom = atom(BLANK);

export function FreeItemForm({ onAdded }: { onAdded: () => void }): ReactElement {
  const messages = useMessages(shoppingMessages);
  const changeList = useSetAtom(shoppingListAtom);
  const [typed, setTyped] = useAtom(typedAtom);
  const [hasTried, setHasTried] = useState(false);
  const isBlank = typed.name.trim() === "";

  function add(): void {
    setHasTried(isBlank);
    if (isBlank || !changeList((list) => addFreeItem(list, { ...typed, id: createId() }))) return;
    toast.success(messages.added(typed.name.trim()));
    setTyped(BLANK);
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
