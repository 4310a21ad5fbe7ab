import { Card, Chip, Field, Text, Wrap } from "@mitron/ui";
import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";
import { type Condition, isSet, setCondition } from "../stand-ins/conditions";
import { sayToApp } from "../stand-ins/voice";

/** A phone restarts an app whose language or permissions change, and so does the panel. */
const SWITCHES: { condition: Condition; label: string; restarts: boolean }[] = [
  { condition: "english", label: "English", restarts: true },
  { condition: "offline", label: "Offline", restarts: false },
  { condition: "diskFull", label: "Disk full", restarts: false },
  { condition: "microphoneDenied", label: "Deny microphone", restarts: true },
  { condition: "photosDenied", label: "Deny photos", restarts: false },
  { condition: "notificationsDenied", label: "Deny notifications", restarts: true },
];

export function DevPanel(): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <View
      id="dev-panel"
      pointerEvents="box-none"
      className="absolute left-0 right-0 top-24 flex-row items-start justify-end"
    >
      {isOpen && (
        <Card className="w-80 shrink gap-3 border border-outline p-3">
          <SayField />
          <Wrap>
            {SWITCHES.map((props) => (
              <ConditionSwitch key={props.condition} {...props} />
            ))}
          </Wrap>
        </Card>
      )}
      <Pressable
        role="button"
        aria-label="Dev panel"
        aria-expanded={isOpen}
        className="h-12 w-3.5 items-center justify-center rounded-l-md bg-ink"
        onPress={() => setOpen(!isOpen)}
      >
        <Text className="w-12 -rotate-90 text-center text-[10px] font-bold text-card">DEV</Text>
      </Pressable>
    </View>
  );
}

function SayField(): ReactElement {
  const [phrase, setPhrase] = useState("");

  function say(): void {
    sayToApp(phrase);
    setPhrase("");
  }

  return (
    <Field
      label="Say a phrase, then press Enter"
      placeholder="suivant"
      blurOnSubmit={false}
      value={phrase}
      onChangeText={setPhrase}
      onSubmitEditing={say}
    />
  );
}

function ConditionSwitch({ condition, label, restarts }: (typeof SWITCHES)[number]): ReactElement {
  const [isOn, setOn] = useState(isSet(condition));

  function toggle(): void {
    setCondition(condition, !isOn);
    setOn(!isOn);
    if (restarts) location.reload();
  }

  return <Chip role="checkbox" label={label} checked={isOn} onPress={toggle} />;
}
