import { canStartTimer, typedSeconds } from "@mitron/domain/timers";
import { Button, Field, FieldError, Group, Text } from "@mitron/ui";
import { PlusIcon } from "@mitron/ui/icons";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { Keyboard, View } from "react-native";
import { startTimerAtom, timerOriginAtom, timersAtom } from "../../atoms/timers";
import { useMessages } from "../../messages/bilingual";
import { timerMessages } from "../../messages/timers";

const UNITS = ["hours", "minutes", "seconds"] as const;
const BLANK = { label: "", hours: "", minutes: "", seconds: "" };

export function TimerForm(): ReactElement {
  const messages = useMessages(timerMessages);
  const origin = useAtomValue(timerOriginAtom) ?? {
    label: messages.timer,
    recipeId: null,
    stepIndex: null,
  };
  const hasRoom = canStartTimer(useAtomValue(timersAtom));
  const startTimer = useSetAtom(startTimerAtom);
  const [typed, setTyped] = useState(BLANK);
  const [error, setError] = useState<string | null>(null);

  function add(): void {
    const durationSec = typedSeconds(typed);
    if (durationSec === null) {
      setError(messages.unreadable);
      return;
    }
    const { refusal } = startTimer({
      ...origin,
      label: typed.label.trim() || origin.label,
      durationSec,
      isSuggested: false,
    });
    setError(refusal && messages.refusals[refusal]);
    if (refusal) return;
    setTyped(BLANK);
    Keyboard.dismiss();
  }

  const addButton = (
    <Button
      icon={PlusIcon}
      label={messages.add}
      disabled={!hasRoom}
      className="mt-1"
      onPress={add}
    />
  );
  if (!hasRoom) {
    return (
      <View className="gap-2">
        <Text role="alert" look="strong" className="text-center">
          {messages.refusals.maximum}
        </Text>
        {addButton}
      </View>
    );
  }

  return (
    <Group title={messages.newTimer}>
      <View className="flex-row gap-2">
        {UNITS.map((unit) => (
          <Field
            key={unit}
            className="flex-1"
            label={messages.units[unit]}
            placeholder="0"
            inputMode="numeric"
            returnKeyType="done"
            value={typed[unit]}
            onChangeText={(text) => setTyped({ ...typed, [unit]: text })}
            onSubmitEditing={add}
          />
        ))}
      </View>
      <FieldError message={error} />
      <Field
        label={messages.label}
        placeholder={origin.label}
        value={typed.label}
        onChangeText={(label) => setTyped({ ...typed, label })}
        onSubmitEditing={add}
      />
      {addButton}
    </Group>
  );
}
