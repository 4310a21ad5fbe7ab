import { cva } from "class-variance-authority";
import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";
import { type Colour, colours } from "../theme/colours";
import { mergeClasses } from "../theme/merge-classes";
import { type Glyph, Icon } from "./icon";
import { BAR_FONT_SCALE, LARGEST_FONT_SCALE, Text } from "./text";

const pill = cva("flex-row items-center justify-center gap-2 rounded-full active:opacity-70", {
  variants: {
    look: {
      primary: "bg-brand",
      outline: "border border-outline bg-card",
      soft: "bg-tint",
      plain: "",
      danger: "bg-danger",
      "danger-soft": "bg-danger-tint",
    },
    size: {
      regular: "min-h-12 px-4 py-2",
      large: "min-h-14 px-4 py-2",
      round: "h-12 w-12",
    },
    disabled: { true: "opacity-40" },
  },
});

const LABEL_COLOURS = {
  primary: "card",
  outline: "ink",
  soft: "ink",
  plain: "ink",
  danger: "card",
  "danger-soft": "danger",
} satisfies Record<string, Colour>;

type SharedProps = Omit<PressableProps, "children"> & {
  label: string;
  look?: keyof typeof LABEL_COLOURS;
};

type ButtonProps = SharedProps & { icon?: Glyph; size?: "regular" | "large" };

export function Button({
  label,
  icon,
  look = "primary",
  size = "regular",
  className,
  ...props
}: ButtonProps): ReactElement {
  const colour = LABEL_COLOURS[look];
  const isLarge = size === "large";
  return (
    <Pressable
      role="button"
      className={mergeClasses(pill({ look, size, disabled: props.disabled }), className)}
      {...props}
    >
      {icon && <Icon glyph={icon} colour={colour} />}
      <Text
        look="strong"
        maxFontSizeMultiplier={isLarge ? BAR_FONT_SCALE : LARGEST_FONT_SCALE}
        className={mergeClasses("shrink text-center", isLarge && "text-lg")}
        style={{ color: colours[colour] }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

type RoundButtonProps = SharedProps & { icon: Glyph; fill?: Colour };

/** Shows only its icon; the label is for screen readers. */
export function RoundButton({
  label,
  icon,
  fill,
  look = "plain",
  className,
  ...props
}: RoundButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={mergeClasses(pill({ look, size: "round", disabled: props.disabled }), className)}
      {...props}
    >
      <Icon glyph={icon} colour={LABEL_COLOURS[look]} fill={fill} size={22} />
    </Pressable>
  );
}
