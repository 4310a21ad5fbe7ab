import { Tag, TitledSection, Wrap } from "@mitron/ui";
import type { ReactElement } from "react";
import { useMessages } from "../../../messages/bilingual";
import { recipeMessages } from "../../../messages/recipe";

export function Utensils({ names }: { names: string[] }): ReactElement | null {
  const messages = useMessages(recipeMessages);
  if (names.length === 0) return null;
  return (
    <TitledSection title={messages.utensils}>
      <Wrap>
        {names.map((name) => (
          <Tag key={name} label={name} />
        ))}
      </Wrap>
    </TitledSection>
  );
}
