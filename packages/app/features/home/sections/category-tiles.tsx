import { SOFT_SHADOW, Text, TitledSection } from "@mitron/ui";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { overviewAtom } from "../../../atoms/catalogue";
import { Thumbnail } from "../../../components/media/thumbnail";
import { useMessages } from "../../../messages/bilingual";
import { commonMessages } from "../../../messages/common";
import { homeMessages } from "../../../messages/home";
import { openCategory } from "../../../navigation";

const TINTS = [
  { tile: "border-amber-200 bg-amber-50", text: "text-amber-800" },
  { tile: "border-blue-200 bg-blue-50", text: "text-blue-800" },
  { tile: "border-purple-200 bg-purple-50", text: "text-purple-800" },
  { tile: "border-rose-200 bg-rose-50", text: "text-rose-800" },
  { tile: "border-orange-200 bg-orange-50", text: "text-orange-800" },
  { tile: "border-emerald-200 bg-emerald-50", text: "text-emerald-800" },
  { tile: "border-pink-200 bg-pink-50", text: "text-pink-800" },
  { tile: "border-yellow-200 bg-yellow-50", text: "text-yellow-800" },
  { tile: "border-cyan-200 bg-cyan-50", text: "text-cyan-800" },
];

export function CategoryTiles(): ReactElement {
  const messages = useMessages(homeMessages);
  const common = useMessages(commonMessages);
  const { categories, recipes } = useAtomValue(overviewAtom);
  const { width, fontScale } = useWindowDimensions();
  const inOrder = [...categories].sort((first, second) => first.sortOrder - second.sortOrder);

  return (
    <TitledSection title={messages.categories}>
      <View className="-m-1.5 flex-row flex-wrap">
        {inOrder.map(({ id, name, coverImageKey }, position) => {
          const tint = TINTS[position % TINTS.length];
          const count = recipes.filter((recipe) => recipe.categoryId === id).length;
          return (
            <View key={id} className={`p-1.5 ${columnWidth(width / fontScale)}`}>
              <Pressable
                role="button"
                style={SOFT_SHADOW}
                className={`grow rounded-2xl border p-1.5 active:opacity-70 ${tint?.tile}`}
                onPress={() => openCategory(id)}
              >
                <Thumbnail mediaKey={coverImageKey} className="aspect-[4/3] w-full rounded-xl" />
                <View className="grow justify-center py-2">
                  <Text look="strong" className={`text-center leading-5 ${tint?.text}`}>
                    {name}
                  </Text>
                  <Text look="detail" className={`text-center ${tint?.text}`}>
                    {common.recipeCount(count)}
                  </Text>
                </View>
              </Pressable>
            </View>
          );
        })}
      </View>
    </TitledSection>
  );
}

/** Two columns on a phone, three on a tablet, and one where large text would split a word. */
function columnWidth(roomForText: number): string {
  if (roomForText < 290) return "w-full";
  return roomForText < 600 ? "w-1/2" : "w-1/3";
}
