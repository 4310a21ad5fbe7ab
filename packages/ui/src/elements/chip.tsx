import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";
import { mergeClasses } from "../theme/merge-classes";
import { Text } from "./text";

type Props = Omit<PressableProps, "children"> & {
  label: string;
  role: "checkbox" | "radio";
  checked: boolean;
};

export function Chip({ label, checked, className, ...props }: Props): ReactElement {
  return (
    <Pressable
      aria-checked={checked}
      className={mergeClasses(
        "min-h-12 min-w-12 max-w-full items-center justify-center rounded-full border px-4 active:opacity-70",
        checked ? "border-brand bg-brand" : "border-outline bg-card",
        className,
      )}
      {...props}
    >
      <Text className={mergeClasses("text-sm font-medium", checked ? "text-card" : "text-ink")}>
        {label}
      </Text>
    </Pressable>
  );
}

export function Tag({ label }: { label: string }): ReactElement {
  return (
    <View className="max-w-full rounded-full border border-wash bg-card px-3 py-1.5">
      <Text look="detail" className="font-medium">
        {label}
      </Text>
    </View>
  );
}

/** Lays chips, badges or buttons out in as many rows as they need. */
export function Wrap({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
