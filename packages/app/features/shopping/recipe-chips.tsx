import type { ShoppingRecipe } from "@mitron/domain/shopping";
import { Icon, Text, Wrap } from "@mitron/ui";
import { ChevronRightIcon } from "@mitron/ui/icons";
import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";
import { describeBatch } from "../../messages/batch";
import { useLanguage, useMessages } from "../../messages/bilingual";
import { commonMessages } from "../../messages/common";
import { ChipSheet } from "./chip-sheet";

export function RecipeChips({ chips }: { chips: ShoppingRecipe[] }): ReactElement {
  const messages = useMessages(commonMessages);
  const language = useLanguage();
  const [openId, setOpenId] = useState<string | null>(null);
  const openChip = chips.find((chip) => chip.id === openId);

  return (
    <Wrap>
      {chips.map((chip) => (
        <Pressable
          key={chip.id}
          role="button"
          className="min-h-12 max-w-full flex-row items-center gap-1 rounded-2xl border border-outline bg-tint py-1.5 pl-3 pr-1.5 active:opacity-70"
          onPress={() => setOpenId(chip.id)}
        >
          <View className="shrink">
            <Text look="strong" className="text-sm">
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
      {openChip && <ChipSheet chip={openChip} onClose={() => setOpenId(null)} />}
    </Wrap>
  );
}
