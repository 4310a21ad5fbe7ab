import type { RecipeSummary } from "@mitron/domain/catalogue";
import { colours, Icon, Text } from "@mitron/ui";
import { ChefHatIcon, ClockIcon } from "@mitron/ui/icons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useMessages } from "../messages/bilingual";
import { commonMessages } from "../messages/common";
import { timeMessages } from "../messages/time";

export const DIFFICULTIES = [1, 2, 3] as const;

const DIFFICULTY_COLOURS = { 1: "easy", 2: "medium", 3: "danger" } as const;

/** One to three hats, and the total time. Its colours need a white ground. */
export function RecipeFacts({
  difficulty,
  totalMinutes,
}: Pick<RecipeSummary, "difficulty" | "totalMinutes">): ReactElement {
  const messages = useMessages(commonMessages);
  const time = useMessages(timeMessages);
  const colour = DIFFICULTY_COLOURS[difficulty];
  return (
    <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
      <View className="flex-row items-center">
        {DIFFICULTIES.slice(0, difficulty).map((hat) => (
          <Icon key={hat} glyph={ChefHatIcon} colour={colour} size={16} />
        ))}
        <Text look="detail" className="ml-1.5 font-medium" style={{ color: colours[colour] }}>
          {messages.difficulty[difficulty]}
        </Text>
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon glyph={ClockIcon} size={16} />
        <Text look="detail">{time.duration(totalMinutes)}</Text>
      </View>
    </View>
  );
}
