import { RoundButton } from "@mitron/ui";
import { PlusIcon, ShareIcon } from "@mitron/ui/icons";
import { useStore } from "jotai";
import { type ReactElement, useState } from "react";
import { TabHeader } from "../../components/page";
import { Sheet } from "../../components/sheet";
import { useLanguage, useMessages } from "../../messages/bilingual";
import { shareMessages } from "../../messages/share";
import { shoppingMessages } from "../../messages/shopping";
import { notify } from "../../notify";
import { useServices } from "../../provider/services";
import { aislesAtom } from "./atoms";
import { FreeItemForm } from "./free-item-form";
import { listText } from "./line-text";

export function ShoppingHeader({ canSend }: { canSend: boolean }): ReactElement {
  const messages = useMessages(shoppingMessages);
  const { failed } = useMessages(shareMessages);
  const language = useLanguage();
  const store = useStore();
  const { sharing } = useServices();
  const [isAdding, setAdding] = useState(false);

  function send(): void {
    sharing
      .share({ text: listText(store.get(aislesAtom), language), photoUri: null })
      .catch(() => notify("error", failed));
  }

  return (
    <TabHeader title={messages.title}>
      {canSend && (
        <RoundButton look="outline" icon={ShareIcon} label={messages.send} onPress={send} />
      )}
      <RoundButton
        look="primary"
        icon={PlusIcon}
        label={messages.addItem}
        onPress={() => setAdding(true)}
      />
      {isAdding && (
        <Sheet title={messages.addItem} onClose={() => setAdding(false)}>
          <FreeItemForm onAdded={() => setAdding(false)} />
        </Sheet>
      )}
    </TabHeader>
  );
}
