import { RoundButton, RuledCard, TitledSection } from "@mitron/ui";
import { XIcon } from "@mitron/ui/icons";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { keepPlaceAtom, type Place, underWayAtom } from "../../../atoms/progress";
import { RecordRow } from "../../../components/record-row";
import { useMessages } from "../../../messages/bilingual";
import { commonMessages } from "../../../messages/common";
import { homeMessages } from "../../../messages/home";
import { openCooking } from "../../../navigation";
import { offerUndo } from "../../../notify";

export function RecipesUnderWay(): ReactElement | null {
  const messages = useMessages(homeMessages);
  const { undo } = useMessages(commonMessages);
  const underWay = useAtomValue(underWayAtom);
  const keepPlace = useSetAtom(keepPlaceAtom);
  if (underWay.length === 0) return null;

  function putAway(place: Place): void {
    keepPlace({ ...place, isFinished: true });
    offerUndo(messages.wasPutAway(place.title), undo, () => keepPlace(place));
  }

  return (
    <TitledSection title={messages.underWay}>
      <RuledCard>
        {underWay.map((progress) => (
          <RecordRow
            key={progress.recipeId}
            record={progress}
            caption={messages.resumeAt(progress.stepIndex + 1)}
            action={
              <RoundButton
                icon={XIcon}
                label={messages.putAway(progress.title)}
                onPress={() => putAway(progress)}
              />
            }
            onPress={openCooking}
          />
        ))}
      </RuledCard>
    </TitledSection>
  );
}
