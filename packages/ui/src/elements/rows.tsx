import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { ChevronRightIcon } from "../icons";
import { mergeClasses } from "../theme/merge-classes";
import { Icon } from "./icon";
import { Text } from "./text";

const ROW = "min-h-14 flex-row items-center gap-3 px-4 py-3 active:opacity-70";

type Wording = { title: string; caption?: string };

function RowText({ title, caption }: Wording): ReactElement {
  return (
    <View className="flex-1">
      <Text look="strong">{title}</Text>
      {caption ? <Text look="detail">{caption}</Text> : null}
    </View>
  );
}

type LinkRowProps = Wording & {
  before?: ReactNode;
  /** A button in place of the chevron. */
  action?: ReactElement;
  onPress: () => void;
};

export function LinkRow({ before, action, onPress, ...wording }: LinkRowProps): ReactElement {
  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        className={mergeClasses(ROW, "flex-1 px-3", action && "pr-0")}
        onPress={onPress}
      >
        {before}
        <RowText {...wording} />
        {!action && <Icon glyph={ChevronRightIcon} />}
      </Pressable>
      {action}
    </View>
  );
}

type SwitchRowProps = Wording & { isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch, so that a knuckle can hit it. */
export function SwitchRow({ isOn, onChange, ...wording }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={wording.title}
      accessibilityHint={wording.caption}
      aria-checked={isOn}
      className={ROW}
      onPress={() => onChange(!isOn)}
    >
      <RowText {...wording} />
      <View
        className={mergeClasses(
          "h-8 w-14 justify-center rounded-full border-2 border-brand px-0.5",
          isOn ? "items-end bg-brand" : "items-start bg-card",
        )}
      >
        <View className={mergeClasses("h-6 w-6 rounded-full", isOn ? "bg-card" : "bg-outline")} />
      </View>
    </Pressable>
  );
}
