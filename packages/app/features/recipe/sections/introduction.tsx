import { type Recipe, totalMinutes } from "@mitron/domain/catalogue";
import { BAR_FONT_SCALE, Card, Heading, Text } from "@mitron/ui";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { categoriesByIdAtom } from "../../../atoms/catalogue";
import { RecipeFacts } from "../../../components/recipe-facts";
import { useMessages } from "../../../messages/bilingual";
import { recipeMessages } from "../../../messages/recipe";
import { timeMessages } from "../../../messages/time";

export function Introduction({ recipe }: { recipe: Recipe }): ReactElement {
  const messages = useMessages(recipeMessages);
  const time = useMessages(timeMessages);
  const category = useAtomValue(categoriesByIdAtom).get(recipe.categoryId);
  const times = [
    { name: messages.prep, minutes: recipe.prepMinutes },
    { name: messages.bake, minutes: recipe.bakeMinutes },
    { name: messages.rest, minutes: recipe.restMinutes },
  ];

  return (
    <Card className="-mt-3 gap-3 p-4">
      <View>
        <Text look="detail" className="font-medium text-brand">
          {category?.name}
        </Text>
        <Heading look="title" maxFontSizeMultiplier={BAR_FONT_SCALE}>
          {recipe.title}
        </Heading>
      </View>
      <RecipeFacts difficulty={recipe.difficulty} totalMinutes={totalMinutes(recipe)} />
      <Text>{recipe.description}</Text>
      <View className="flex-row flex-wrap justify-around gap-3 border-t border-wash pt-3">
        {times.map(({ name, minutes }) => (
          <View key={name} accessible className="items-center">
            <Text look="detail">{name}</Text>
            <Text look="strong">{minutes > 0 ? time.duration(minutes) : "—"}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
