import { Badge, Section, Wrap } from "@mitron/ui";
import type { ReactElement } from "react";
import { useMessages } from "../../../messages/bilingual";
import { recipeMessages } from "../../../messages/recipe";

export function Utensils({ names }: { names: string[] }): ReactElement | null {
  const messages = useMessages(recipeMessages);
  if (names.length === 0) return null;
  return (
    <Section title={messages.utensils}>
      <Wrap>
        {names.map((name) => (
          <Badge key={name} label={name} />
        ))}
      </Wrap>
    </Section>
  );
}
