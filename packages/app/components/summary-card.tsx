import type { RecipeSummary } from "@mitron/domain/catalogue";
import { Card, Text } from "@mitron/ui";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { openRecipe } from "../navigation";
import { FavouriteStar } from "./favourite-star";
import { Thumbnail } from "./media/thumbnail";
import { RecipeFacts } from "./recipe-facts";

const LAYOUTS = {
  tall: {
    link: "",
    picture: "aspect-video w-full rounded-t-2xl",
    words: "gap-1 p-4",
    title: "text-lg",
    star: "absolute right-2 top-2",
  },
  row: {
    link: "flex-row items-center gap-3 py-2 pl-2 pr-12",
    picture: "h-20 w-1/3 max-w-24 rounded-xl",
    words: "flex-1 gap-1",
    title: "leading-5",
    star: "absolute right-0 top-0 border-0",
  },
};

type Props = { recipe: RecipeSummary; layout: keyof typeof LAYOUTS; className?: string };

export function SummaryCard({ recipe, layout, className }: Props): ReactElement {
  const classes = LAYOUTS[layout];
  return (
    <Card className={className}>
      <Pressable
        role="button"
        className={`active:opacity-70 ${classes.link}`}
        onPress={() => openRecipe(recipe.id)}
      >
        <Thumbnail mediaKey={recipe.thumbnailKey} className={classes.picture} />
        <View className={classes.words}>
          <Text look="strong" className={classes.title}>
            {recipe.title}
          </Text>
          <RecipeFacts difficulty={recipe.difficulty} totalMinutes={recipe.totalMinutes} />
        </View>
      </Pressable>
      <FavouriteStar recipeId={recipe.id} title={recipe.title} className={classes.star} />
    </Card>
  );
}
