import type { Recipe } from "@mitron/domain/catalogue";
import { Button, Heading, Text, Wrap } from "@mitron/ui";
import { NotebookPenIcon, ShareIcon } from "@mitron/ui/icons";
import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { bakeToShareAtom } from "../../atoms/shares";
import { Keeping } from "../../components/keeping";
import { Hero } from "../../components/media/hero";
import { useMessages } from "../../messages/bilingual";
import { cookingMessages } from "../../messages/cooking";
import { recipeMessages } from "../../messages/recipe";
import { goHome, openNote } from "../../navigation";

export function FinishedPanel({ recipe }: { recipe: Recipe }): ReactElement {
  const messages = useMessages(cookingMessages);
  const { share } = useMessages(recipeMessages);
  const setBakeToShare = useSetAtom(bakeToShareAtom);
  return (
    <>
      <Hero recipe={recipe} />
      <View>
        <Heading look="title" className="text-center text-3xl">
          {messages.finished}
        </Heading>
        <Text className="text-center text-lg">{messages.wellDone}</Text>
      </View>
      <Wrap>
        <Button
          icon={ShareIcon}
          label={share}
          className="grow"
          onPress={() =>
            setBakeToShare({ recipeId: recipe.id, title: recipe.title, photoUri: null })
          }
        />
        <Button
          look="outline"
          icon={NotebookPenIcon}
          label={messages.addNote}
          className="max-w-full grow"
          onPress={() => openNote(recipe.id)}
        />
      </Wrap>
      <Keeping recipe={recipe} />
      <Button look="outline" label={messages.backHome} onPress={goHome} />
    </>
  );
}
