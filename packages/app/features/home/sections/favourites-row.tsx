import { SOFT_SHADOW, Text, TitledSection } from "@mitron/ui";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { FlatList, Pressable, View } from "react-native";
import { summariesByIdAtom } from "../../../atoms/catalogue";
import { favouritesAtom } from "../../../atoms/favourites";
import { Thumbnail } from "../../../components/media/thumbnail";
import { useMessages } from "../../../messages/bilingual";
import { commonMessages } from "../../../messages/common";
import { homeMessages } from "../../../messages/home";
import { timeMessages } from "../../../messages/time";
import { openRecipe } from "../../../navigation";
import type { ForRecipe } from "../../../storage/records";

export function FavouritesRow(): ReactElement | null {
  const messages = useMessages(homeMessages);
  const favourites = useAtomValue(favouritesAtom);
  if (favourites.length === 0) return null;

  return (
    <TitledSection title={messages.favourites}>
      <View className="-mx-4 -mb-4">
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap: 12, paddingHorizontal: 16, paddingBottom: 16 }}
          data={favourites}
          keyExtractor={({ recipeId }) => recipeId}
          renderItem={({ item }) => <FavouriteTile recipeId={item.recipeId} title={item.title} />}
        />
      </View>
    </TitledSection>
  );
}

function FavouriteTile({ recipeId, title }: ForRecipe): ReactElement {
  const messages = useMessages(commonMessages);
  const time = useMessages(timeMessages);
  const recipe = useAtomValue(summariesByIdAtom).get(recipeId);
  return (
    <Pressable
      role="button"
      style={SOFT_SHADOW}
      className="w-44 rounded-2xl bg-card active:opacity-70"
      onPress={() => openRecipe(recipeId)}
    >
      <Thumbnail mediaKey={recipe?.thumbnailKey} className="aspect-[3/2] w-full rounded-t-2xl" />
      <View className="p-3">
        <Text look="strong" numberOfLines={2} className="leading-5">
          {recipe?.title ?? title}
        </Text>
        <Text look="detail">
          {recipe ? time.duration(recipe.totalMinutes) : messages.withdrawn}
        </Text>
      </View>
    </Pressable>
  );
}
