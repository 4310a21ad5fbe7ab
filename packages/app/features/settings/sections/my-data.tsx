import { Button, Card, Confirmation, Text, TitledSection } from "@mitron/ui";
import { useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { deleteUserDataAtom } from "../../../atoms/user-data";
import { useMessages } from "../../../messages/bilingual";
import { settingsMessages } from "../../../messages/settings";
import { dismissNotices, notify } from "../../../notify";

export function MyData(): ReactElement {
  const messages = useMessages(settingsMessages);
  const deleteUserData = useSetAtom(deleteUserDataAtom);
  const [isConfirming, setConfirming] = useState(false);

  function deleteAll(): void {
    setConfirming(false);
    deleteUserData();
    // An Undo still on screen could bring a line back.
    dismissNotices();
    notify("success", messages.deleted);
  }

  return (
    <TitledSection title={messages.data}>
      <Card className="gap-3 p-4">
        <Text>{messages.privacy}</Text>
        <Button look="danger-soft" label={messages.deleteAll} onPress={() => setConfirming(true)} />
      </Card>
      {isConfirming && (
        <Confirmation
          question={messages.deleteQuestion}
          onConfirm={deleteAll}
          onCancel={() => setConfirming(false)}
        />
      )}
    </TitledSection>
  );
}
