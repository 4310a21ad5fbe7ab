import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, use, useEffect, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { colours } from "../theme/colours";
import { mergeClasses } from "../theme/merge-classes";
import { announce } from "./announce";
import { InsideSheet } from "./sheet";
import { LARGEST_FONT_SCALE, Text } from "./text";

type BoxProps = TextInputProps & {
  /** For screen readers. */
  label: string;
  /** A unit or a button, inside the frame. */
  after?: ReactNode;
};

export function TextBox({ label, after, className, ...props }: BoxProps): ReactElement {
  // A sheet only rises above the keyboard for its own kind of input.
  const Input = use(InsideSheet) ? BottomSheetTextInput : TextInput;
  const [isFocused, setFocused] = useState(false);
  return (
    <View
      className={mergeClasses(
        "flex-row items-center rounded-xl border bg-card",
        isFocused ? "border-ink" : "border-outline",
        className,
      )}
    >
      <Input
        aria-label={label}
        maxFontSizeMultiplier={LARGEST_FONT_SCALE}
        placeholderTextColor={colours.brand}
        textAlignVertical={props.multiline ? "top" : "center"}
        style={styles.input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...props}
      />
      {after}
    </View>
  );
}

export function Field({
  error,
  className,
  ...props
}: BoxProps & { error?: string | null }): ReactElement {
  return (
    <View className={mergeClasses("gap-1", className)}>
      <Text look="detail" className="font-medium">
        {props.label}
      </Text>
      <TextBox className={error ? "border-danger" : ""} {...props} />
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  // Phones do not read out an alert when it appears.
  useEffect(() => {
    if (message) announce(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" look="detail" className="text-danger">
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    minHeight: 48,
    padding: 12,
    fontSize: 16,
    color: colours.ink,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
