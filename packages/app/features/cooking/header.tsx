import type { Recipe } from "@mitron/domain/catalogue";
import { BAR_FONT_SCALE, Heading, ProgressBar, RoundButton, Text } from "@mitron/ui";
import { CircleQuestionMarkIcon, NotebookPenIcon, XIcon } from "@mitron/ui/icons";
import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { notesAtom } from "../../atoms/notes";
import { TimersButton } from "../../components/timing/timers-button";
import { useIsOnScreen } from "../../hooks/use-is-on-screen";
import { useRecord } from "../../hooks/use-record";
import { useMessages } from "../../messages/bilingual";
import { cookingMessages } from "../../messages/cooking";
import { recipeMessages } from "../../messages/recipe";
import { voiceMessages } from "../../messages/voice";
import { goBack, openNote } from "../../navigation";
import { isHelpOpenAtom } from "./voice/atoms";
import { HelpSheet } from "./voice/help-sheet";

export function CookingHeader({
  recipe,
  position,
}: {
  recipe: Recipe;
  position: number;
}): ReactElement {
  const messages = useMessages(cookingMessages);
  const { note } = useMessages(recipeMessages);
  const { help } = useMessages(voiceMessages);
  const hasNote = useRecord(notesAtom, recipe.id) !== undefined;
  const [isHelpOpen, setHelpOpen] = useAtom(isHelpOpenAtom);
  const isOnScreen = useIsOnScreen();
  const count = recipe.steps.length;
  const number = Math.min(position + 1, count);

  return (
    <View>
      <View className="flex-row items-center p-1">
        <RoundButton icon={XIcon} label={messages.leave} onPress={goBack} />
        <View className="flex-1">
          <Heading look="strong" numberOfLines={1} maxFontSizeMultiplier={BAR_FONT_SCALE}>
            {messages.step(number, count)}
          </Heading>
          <Text look="detail" numberOfLines={1} maxFontSizeMultiplier={BAR_FONT_SCALE}>
            {recipe.title}
          </Text>
        </View>
        <RoundButton
          look={hasNote ? "outline" : "plain"}
          icon={NotebookPenIcon}
          label={note}
          onPress={() => openNote(recipe.id)}
        />
        <TimersButton look="plain" />
        <RoundButton icon={CircleQuestionMarkIcon} label={help} onPress={() => setHelpOpen(true)} />
      </View>
      <View className="px-4">
        <ProgressBar label={messages.step(number, count)} done={number} total={count} />
      </View>
      {isHelpOpen && isOnScreen && <HelpSheet onClose={() => setHelpOpen(false)} />}
    </View>
  );
}
