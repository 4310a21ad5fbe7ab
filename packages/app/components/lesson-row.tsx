import type { Lesson } from "@mitron/domain/catalogue";
import { LinkRow } from "@mitron/ui";
import type { ReactElement } from "react";
import { openLesson } from "../navigation";
import { Thumbnail } from "./media/thumbnail";

export function LessonRow({ lesson, caption }: { lesson: Lesson; caption: string }): ReactElement {
  return (
    <LinkRow
      title={lesson.title}
      caption={caption}
      before={<Thumbnail mediaKey={lesson.video?.posterKey} className="h-[72px] w-24 rounded-xl" />}
      onPress={() => openLesson(lesson.id)}
    />
  );
}
