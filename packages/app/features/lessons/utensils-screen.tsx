import { sortByTitle } from "@mitron/domain/search";
import { Card, Heading, Text } from "@mitron/ui";
import { FlashList } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { utensilsAtom } from "../../atoms/catalogue";
import { BackHeader, Page } from "../../components/page";
import { useMessages } from "../../messages/bilingual";
import { lessonMessages } from "../../messages/lessons";

export function UtensilsScreen(): ReactElement {
  const messages = useMessages(lessonMessages);
  const utensils = sortByTitle(useAtomValue(utensilsAtom), (utensil) => utensil.name);
  return (
    <Page>
      <BackHeader title={messages.utensilGuide} />
      <FlashList
        tabIndex={0}
        data={utensils}
        keyExtractor={(utensil) => utensil.id}
        contentContainerStyle={{ paddingBottom: 24 }}
        renderItem={({ item }) => (
          <Card className="mx-4 my-1.5 gap-1 p-4">
            <Heading className="text-lg">
              {item.name.charAt(0).toUpperCase() + item.name.slice(1)}
            </Heading>
            <Text>{item.description}</Text>
            <Text look="detail" className="mt-1 font-semibold">
              {messages.substitute}
            </Text>
            <Text look="detail">{item.substitute}</Text>
          </Card>
        )}
      />
    </Page>
  );
}
