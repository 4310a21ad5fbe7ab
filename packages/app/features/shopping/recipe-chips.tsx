import type { ShoppingRecipe } from "@mitron/domain/shopping";
import { Icon, Text } from "@mitron/ui";
import { ChevronRightIcon } from "@mitron/ui/icons";
import { type ReactElement, useState } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { describeBatch } from "../../messages/batch";
import { useLanguage, useMessages } from "../../messages/bilingual";
import { commonMessages } from "../../messages/common";
import { ChipSheet } from "./chip-sheet";

/** In one row, so that the lines to buy stay in view however many recipes there are. */
export function RecipeChips({ chips }: { chips: ShoppingRecipe[] }): ReactElement {
  const messages = useMessages(commonMessages);
  const language = useLanguage();
  const [openId, setOpenId] = useState<string | null>(null);
  const openChip = chips.find((chip) => chip.id === openId);

  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {chips.map((chip) => (
          <Pressable
            key={chip.id}
            role="button"
            className="min-h-12 max-w-56 flex-row items-center gap-1 rounded-2xl border border-outline bg-tint py-1.5 pl-3 pr-1.5 active:opacity-70"
            onPress={() => setOpenId(chip.id)}
          >
            <View className="shrink">
              <Text look="strong" numberOfLines={2} className="text-sm">
                {chip.title}
              </Text>
              <Text look="detail">{describeBatch(chip, chip.yieldUnit, language)}</Text>
              {chip.withdrawn && (
                <Text look="detail" className="text-warning">
                  {messages.withdrawn}
                </Text>
              )}
            </View>
            <Icon glyph={ChevronRightIcon} size={18} />
          </Pressable>
        ))}
      </ScrollView>
      {openChip && <ChipSheet chip={openChip} onClose={() => setOpenId(null)} />}
    </View>
  );
}
