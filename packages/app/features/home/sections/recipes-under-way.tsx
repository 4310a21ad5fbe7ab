import { RoundButton, RuledCard, Section } from "@mitron/ui";
import { XIcon } from "@mitron/ui/icons";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { keepPlaceAtom, underWayAtom } from "../../../atoms/progress";
import { RecordRow } from "../../../components/record-row";
import { useMessages } from "../../../messages/bilingual";
import { homeMessages } from "../../../messages/home";
import { openCooking } from "../../../navigation";

export function RecipesUnderWay(): ReactElement | null {
  const messages = useMessages(homeMessages);
  const underWay = useAtomValue(underWayAtom);
  const keepPlace = useSetAtom(keepPlaceAtom);
  if (underWay.length === 0) return null;

  return (
    <Section title={messages.underWay}>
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
                onPress={() => keepPlace({ ...progress, isFinished: true })}
              />
            }
            onPress={openCooking}
          />
        ))}
      </RuledCard>
    </Section>
  );
}
