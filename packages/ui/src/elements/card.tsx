import { Children, isValidElement, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { mergeClasses } from "../theme/merge-classes";

// As a style, since NativeWind turns shadow classes into Android's much darker elevation.
export const SOFT_SHADOW = { boxShadow: "0 4px 12px rgba(0, 0, 0, 0.08)" };

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      style={SOFT_SHADOW}
      className={mergeClasses("rounded-2xl bg-card", className)}
      {...props}
    />
  );
}

/** A card with a line between its children. */
export function RuledCard({ children, ...props }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props}>
      {rows.map((row, position) => (
        <View key={row.key} className={position > 0 ? "border-t border-wash" : ""}>
          {row}
        </View>
      ))}
    </Card>
  );
}
