import { clearTicked, EMPTY_LIST } from "@mitron/domain/shopping";
import { Button, Card, Confirmation, SwitchRow, Wrap } from "@mitron/ui";
import { useAtom, useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { shoppingListAtom } from "../../atoms/shopping";
import { useMessages } from "../../messages/bilingual";
import { shoppingMessages } from "../../messages/shopping";
import { hasTickedLinesAtom, showsRecipesAtom } from "./atoms";

export function ListActions(): ReactElement {
  const messages = useMessages(shoppingMessages);
  const hasTickedLines = useAtomValue(hasTickedLinesAtom);
  const [showsRecipes, setShowsRecipes] = useAtom(showsRecipesAtom);
  const changeList = useSetAtom(shoppingListAtom);
  const [isConfirming, setConfirming] = useState(false);

  function clearAll(): void {
    setConfirming(false);
    changeList(() => EMPTY_LIST);
  }

  return (
    <>
      <Card>
        <SwitchRow title={messages.showRecipes} isOn={showsRecipes} onChange={setShowsRecipes} />
      </Card>
      <Wrap>
        <Button
          look="outline"
          label={messages.clearTicked}
          className="max-w-full grow"
          disabled={!hasTickedLines}
          onPress={() => changeList(clearTicked)}
        />
        <Button
          look="danger-soft"
          label={messages.clearAll}
          className="grow"
          onPress={() => setConfirming(true)}
        />
      </Wrap>
      {isConfirming && (
        <Confirmation
          question={messages.clearAllQuestion}
          onConfirm={clearAll}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
