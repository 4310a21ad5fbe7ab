import { cva } from "class-variance-authority";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { type Glyph, Icon } from "./icon";
import { Text } from "./text";

const frame = cva("gap-2 rounded-xl border p-4", {
  variants: {
    tone: { tip: "border-outline bg-tint", warning: "border-amber-200 bg-warning-tint" },
  },
});

type Props = { icon: Glyph; title: string; tone?: "tip" | "warning"; children?: ReactNode };

/** A tinted aside: a tip, a rescue, a warning. */
export function Panel({ icon, title, tone = "tip", children }: Props): ReactElement {
  const isWarning = tone === "warning";
  return (
    <View className={frame({ tone })}>
      <View className="flex-row items-center gap-2">
        <Icon glyph={icon} colour={isWarning ? "warning" : "brand"} />
        <Text look="strong" className={isWarning ? "flex-1 text-warning" : "flex-1"}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
