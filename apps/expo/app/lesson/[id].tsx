import { LessonScreen } from "@mitron/app/features/lessons/lesson-screen";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

export default function Route(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LessonScreen lessonId={id} />;
}
