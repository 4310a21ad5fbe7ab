import { Card, Icon, LinkRow } from "@mitron/ui";
import { UtensilsIcon } from "@mitron/ui/icons";
import { FlashList } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { lessonsAtom } from "../../atoms/catalogue";
import { LessonRow } from "../../components/lesson-row";
import { Page, TabHeader } from "../../components/page";
import { useMessages } from "../../messages/bilingual";
import { commonMessages } from "../../messages/common";
import { lessonMessages } from "../../messages/lessons";
import { openUtensils } from "../../navigation";

export function LessonsScreen(): ReactElement {
  const messages = useMessages(lessonMessages);
  const common = useMessages(commonMessages);
  const lessons = useAtomValue(lessonsAtom);
  return (
    <Page>
      <TabHeader title={common.tabs.lessons} />
      <FlashList
        data={lessons}
        keyExtractor={(lesson) => lesson.id}
        contentContainerStyle={{ paddingBottom: 24 }}
        ListHeaderComponent={
          <Card className="mx-4 mb-3 mt-2">
            <LinkRow
              title={messages.utensilGuide}
              caption={messages.utensilGuideCaption}
              before={<Icon glyph={UtensilsIcon} size={24} />}
              onPress={openUtensils}
            />
          </Card>
        }
        renderItem={({ item }) => (
          <Card className="mx-4 my-1.5">
            <LessonRow lesson={item} caption={common.recipeCount(item.recipeIds.length)} />
          </Card>
        )}
      />
    </Page>
  );
}
