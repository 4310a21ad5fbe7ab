import { useAtom, useStore } from "jotai";
import { type ReactElement, useEffect } from "react";
import { summariesByIdAtom } from "../../atoms/catalogue";
import { bakeToShareAtom, captionDraftsAtom } from "../../atoms/shares";
import { Sheet } from "../../components/sheet";
import { useMessages } from "../../messages/bilingual";
import { shareMessages } from "../../messages/share";
import { useServices } from "../../provider/services";
import { ShareForm } from "./form";

export function ShareSheet(): ReactElement | null {
  const messages = useMessages(shareMessages);
  const [bake, setBake] = useAtom(bakeToShareAtom);
  useRecoveredPhoto();
  if (!bake) return null;

  return (
    <Sheet title={messages.title} onClose={() => setBake(null)}>
      <ShareForm bake={bake} onShared={() => setBake(null)} />
    </Sheet>
  );
}

/** Android may end the app while the camera is open. The sheet then comes back at launch. */
function useRecoveredPhoto(): void {
  const { photoPicker } = useServices();
  const store = useStore();
  useEffect(() => {
    photoPicker.recover().then((photoUri) => {
      const [latestDraft] = store.get(captionDraftsAtom);
      const recipe = latestDraft && store.get(summariesByIdAtom).get(latestDraft.recipeId);
      if (photoUri && recipe)
        store.set(bakeToShareAtom, { recipeId: recipe.id, title: recipe.title, photoUri });
    });
  }, [photoPicker, store]);
}
