import { EmptyNotice, Group, Icon, RuledCard, Text } from "@mitron/ui";
import { EggIcon, ShoppingBasketIcon } from "@mitron/ui/icons";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Page, PageScroll } from "../../components/page";
import { useMessages } from "../../messages/bilingual";
import { commonMessages } from "../../messages/common";
import { shoppingMessages } from "../../messages/shopping";
import { goHome } from "../../navigation";
import { chipsAtom, outlineAtom } from "./atoms";
import { ShoppingHeader } from "./header";
import { LineRow } from "./line-row";
import { ListActions } from "./list-actions";
import { RecipeChips } from "./recipe-chips";

export function ShoppingScreen(): ReactElement {
  const messages = useMessages(shoppingMessages);
  const common = useMessages(commonMessages);
  const outline = useAtomValue(outlineAtom);
  const chips = useAtomValue(chipsAtom);
  const isEmpty = outline.length === 0 && chips.length === 0;

  return (
    <Page>
      <ShoppingHeader canSend={outline.length > 0} />
      {isEmpty ? (
        <PageScroll className="grow justify-center">
          <EmptyNotice
            icon={ShoppingBasketIcon}
            title={messages.empty}
            body={messages.emptyBody}
            action={common.browseRecipes}
            onAction={goHome}
          />
        </PageScroll>
      ) : (
        <PageScroll className="gap-4">
          {chips.length > 0 && <RecipeChips chips={chips} />}
          {outline.length === 0 && (
            <Text className="py-6 text-center text-lg">{messages.allBought}</Text>
          )}
          {outline.map(({ aisle, lineKeys, eggs }) => (
            <Group key={aisle} title={messages.aisles[aisle]}>
              <RuledCard>
                {lineKeys.map((lineKey) => (
                  <LineRow key={lineKey} lineKey={lineKey} />
                ))}
                {eggs > 0 && <EggCount count={eggs} />}
              </RuledCard>
            </Group>
          ))}
          <ListActions />
        </PageScroll>
      )}
    </Page>
  );
}

function EggCount({ count }: { count: number }): ReactElement {
  const messages = useMessages(shoppingMessages);
  return (
    <View className="flex-row items-center gap-3 rounded-b-2xl bg-tint px-4 py-3">
      <Icon glyph={EggIcon} size={24} />
      <Text look="strong" className="flex-1">
        {messages.eggsToBuy(count)}
      </Text>
    </View>
  );
}
