import { cva, type VariantProps } from "class-variance-authority";
import type { ComponentProps, ReactElement } from "react";
import { Text as NativeText } from "react-native";
import { mergeClasses } from "../theme/merge-classes";

const textLook = cva("", {
  variants: {
    look: {
      title: "text-2xl font-bold tracking-tight text-ink",
      heading: "text-xl font-semibold text-ink",
      strong: "text-base font-semibold text-ink",
      body: "text-base text-body",
      detail: "text-sm text-quiet",
    },
  },
  defaultVariants: { look: "body" },
});

/** Twice the size is what WCAG asks for; an iPhone can ask for over three times. */
export const LARGEST_FONT_SCALE = 2;

/** For text in bars that cannot scroll and must leave room for the page. */
export const BAR_FONT_SCALE = 1.3;

type Props = ComponentProps<typeof NativeText> & VariantProps<typeof textLook>;

export function Text({ look, className, ...props }: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_FONT_SCALE}
      className={mergeClasses(textLook({ look }), className)}
      {...props}
    />
  );
}

export function Heading(props: Props): ReactElement {
  return <Text role="heading" look="heading" {...props} />;
}
