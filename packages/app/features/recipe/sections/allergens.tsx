import { ALLERGENS, type Allergen } from "@mitron/domain/catalogue";
import { Tag, Text, TitledSection, Wrap } from "@mitron/ui";
import type { ReactElement } from "react";
import { useMessages } from "../../../messages/bilingual";
import { recipeMessages } from "../../../messages/recipe";

export function Allergens({ present }: { present: Allergen[] }): ReactElement {
  const { allergens, allergenNames, noneContains } = useMessages(recipeMessages);
  const absent = ALLERGENS.filter((allergen) => !present.includes(allergen)).map(
    (allergen) => allergenNames[allergen],
  );
  return (
    <TitledSection title={allergens}>
      {present.length > 0 && (
        <Wrap>
          {present.map((allergen) => (
            <Tag key={allergen} label={allergenNames[allergen]} />
          ))}
        </Wrap>
      )}
      {absent.length > 0 && <Text look="detail">{noneContains(absent.join(", "))}</Text>}
    </TitledSection>
  );
}
