import { Button, Field, Text } from "@mitron/ui";
import { CopyIcon, ShareIcon } from "@mitron/ui/icons";
import { createId } from "@paralleldrive/cuid2";
import { useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { type BakeToShare, captionDraftsAtom, shareRecordsAtom } from "../../atoms/shares";
import { useRecord } from "../../hooks/use-record";
import { useMessages } from "../../messages/bilingual";
import { shareMessages } from "../../messages/share";
import { notify } from "../../notify";
import { useServices } from "../../provider/services";
import { withoutRecord, withRecord } from "../../storage/by-recipe";
import { PhotoField } from "./photo-field";

export function ShareForm({
  bake,
  onShared,
}: {
  bake: BakeToShare;
  onShared: () => void;
}): ReactElement {
  const { recipeId } = bake;
  const messages = useMessages(shareMessages);
  const { sharing } = useServices();
  const changeDrafts = useSetAtom(captionDraftsAtom);
  const changeRecords = useSetAtom(shareRecordsAtom);
  const caption = useRecord(captionDraftsAtom, recipeId)?.text ?? bake.title;
  const [photoUri, setPhotoUri] = useState(bake.photoUri);

  function saveDraft(text: string): void {
    changeDrafts((drafts) => withRecord(drafts, { recipeId, text }));
  }

  // Nothing is locked meanwhile: an iPhone never answers if the baker cancels inside the other app.
  function share(): void {
    sharing.share({ text: caption, photoUri }).then(record, () => notify("error", messages.failed));
  }

  function record(target: string): void {
    changeRecords((records) => [
      ...records,
      {
        id: createId(),
        recipeId,
        caption,
        hadPhoto: photoUri !== null,
        target,
        sharedAt: Date.now(),
      },
    ]);
    if (target === "dismissed") return;
    changeDrafts((drafts) => withoutRecord(drafts, recipeId));
    onShared();
  }

  return (
    <>
      <PhotoField uri={photoUri} onPicking={() => saveDraft(caption)} onChange={setPhotoUri} />
      <Field multiline label={messages.caption} value={caption} onChangeText={saveDraft} />
      <Text look="detail">{messages.copyHint}</Text>
      <Button
        look="outline"
        icon={CopyIcon}
        label={messages.copy}
        onPress={() => sharing.copy(caption).then(() => notify("success", messages.copied))}
      />
      <Button
        icon={ShareIcon}
        label={messages.send}
        disabled={caption.trim() === "" && !photoUri}
        onPress={share}
      />
    </>
  );
}
