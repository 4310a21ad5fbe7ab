import { pieceHint } from "@mitron/domain/quantities";
import { deleteLine, toggleLine, undoDeletion } from "@mitron/domain/shopping";
import { Icon, mergeClasses, RoundButton, Text } from "@mitron/ui";
import { CheckIcon, TrashIcon } from "@mitron/ui/icons";
import { createId } from "@paralleldrive/cuid2";
import { useAtomValue, useStore } from "jotai";
import { type ReactElement, useMemo } from "react";
import { Pressable, View } from "react-native";
import { shoppingListAtom } from "../../atoms/shopping";
import { useLanguage, useMessages } from "../../messages/bilingual";
import { commonMessages } from "../../messages/common";
import { shoppingMessages } from "../../messages/shopping";
import { offerUndo } from "../../notify";
import { createLineAtom, showsRecipesAtom } from "./atoms";
import { amountText, lineText, shortfallText } from "./line-text";

export function LineRow({ lineKey }: { lineKey: string }): ReactElement | null {
  const messages = useMessages(shoppingMessages);
  const { undo } = useMessages(commonMessages);
  const language = useLanguage();
  const store = useStore();
  const showsRecipes = useAtomValue(showsRecipesAtom);
  const line = useAtomValue(useMemo(() => createLineAtom(lineKey), [lineKey]));
  if (!line) return null;

  const { name, ticked } = line;
  const pieces = line.kind === "ingredient" && pieceHint(line.amount, line.ingredient);
  const shortfall = shortfallText(line, language);

  function remove(): void {
    const { list, deletion } = deleteLine(store.get(shoppingListAtom), lineKey, createId());
    if (!store.set(shoppingListAtom, () => list)) return;
    offerUndo(messages.deleted(name), undo, () =>
      store.set(shoppingListAtom, (latest) => undoDeletion(latest, deletion)),
    );
  }

  return (
    <View className="flex-row items-center">
      <Pressable
        role="checkbox"
        aria-checked={ticked}
        aria-label={lineText(line, language)}
        accessibilityHint={shortfall ?? undefined}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2 pl-4 active:opacity-70"
        onPress={() => store.set(shoppingListAtom, (list) => toggleLine(list, lineKey, createId()))}
      >
        <View
          className={mergeClasses(
            "h-6 w-6 items-center justify-center rounded-md border-2 border-brand",
            ticked && "bg-brand",
          )}
        >
          {ticked && <Icon glyph={CheckIcon} colour="card" size={18} />}
        </View>
        <View className="flex-1">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text className={mergeClasses("max-w-full", ticked && "text-brand line-through")}>
              {name}
            </Text>
            <Text look="strong" className={mergeClasses("max-w-full", ticked && "text-brand")}>
              {amountText(line, language)}
            </Text>
          </View>
          {pieces ? <Text look="detail">{pieces}</Text> : null}
          {shortfall ? (
            <Text look="detail" className="font-medium text-warning">
              {shortfall}
            </Text>
          ) : null}
          {showsRecipes && line.kind === "ingredient" && (
            <Text look="detail">{line.recipeTitles.join(", ")}</Text>
          )}
        </View>
      </Pressable>
      <RoundButton icon={TrashIcon} label={messages.deleteLine(name)} onPress={remove} />
    </View>
  );
}
