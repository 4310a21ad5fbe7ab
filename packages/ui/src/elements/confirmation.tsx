import type { ReactElement } from "react";
import { Modal, ScrollView } from "react-native";
import { Button } from "./button";
import { Card } from "./card";
import { Heading, Text } from "./text";

type Props = {
  question: { title: string; body: string; confirm: string; cancel: string };
  look?: "danger" | "primary";
  onConfirm: () => void;
  onCancel: () => void;
};

export function Confirmation({
  question,
  look = "danger",
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={question.title}
      onRequestClose={onCancel}
    >
      <ScrollView
        className="bg-black/50"
        contentContainerClassName="grow items-center justify-center p-6"
      >
        <Card className="w-full max-w-sm gap-3 p-6">
          <Heading>{question.title}</Heading>
          <Text className="mb-2">{question.body}</Text>
          <Button look={look} label={question.confirm} onPress={onConfirm} />
          <Button look="outline" label={question.cancel} onPress={onCancel} />
        </Card>
      </ScrollView>
    </Modal>
  );
}
