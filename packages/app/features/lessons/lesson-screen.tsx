import { Panel, Text, TitledSection } from "@mitron/ui";
import { CheckIcon, LifeBuoyIcon, TriangleAlertIcon } from "@mitron/ui/icons";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { lessonsByIdAtom } from "../../atoms/catalogue";
import { DeadEnd } from "../../components/dead-end";
import { MediaFrame } from "../../components/media/media-frame";
import { Video } from "../../components/media/video";
import { BackHeader, Page, PageScroll } from "../../components/page";
import { RecipeLinks } from "../../components/recipe-links";
import { NumberedBubble, Timeline } from "../../components/timeline";
import { useMessages } from "../../messages/bilingual";
import { cookingMessages } from "../../messages/cooking";
import { lessonMessages } from "../../messages/lessons";

export function LessonScreen({ lessonId }: { lessonId: string }): ReactElement {
  const messages = useMessages(lessonMessages);
  const { rescue } = useMessages(cookingMessages);
  const lesson = useAtomValue(lessonsByIdAtom).get(lessonId);
  const [isPlaying, setPlaying] = useState(!useReducedMotion());
  if (!lesson) return <DeadEnd />;

  return (
    <Page>
      <BackHeader title={lesson.title} />
      <PageScroll className="gap-4">
        {lesson.video && (
          <MediaFrame>
            <Video
              key={lesson.video.key}
              mediaKey={lesson.video.key}
              posterKey={lesson.video.posterKey}
              alt={lesson.title}
              isPlaying={isPlaying}
              onPlayingChange={setPlaying}
            />
          </MediaFrame>
        )}
        <Text className="text-lg">{lesson.summary}</Text>
        <TitledSection title={messages.method}>
          <Timeline>
            {lesson.method.map((movement, position) => (
              <NumberedBubble key={movement} number={position + 1} text={movement} />
            ))}
          </Timeline>
        </TitledSection>
        <Panel icon={CheckIcon} title={messages.success}>
          <Text>{lesson.success}</Text>
        </Panel>
        <Panel tone="warning" icon={TriangleAlertIcon} title={messages.mistake}>
          <Text>{lesson.mistake}</Text>
        </Panel>
        <Panel tone="warning" icon={LifeBuoyIcon} title={rescue}>
          <Text>{lesson.rescue}</Text>
        </Panel>
        <RecipeLinks title={messages.practise} recipeIds={lesson.recipeIds} />
      </PageScroll>
    </Page>
  );
}
