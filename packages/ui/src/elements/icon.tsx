import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { type Colour, colours } from "../theme/colours";

export type Glyph = LucideIcon;

type Props = { glyph: Glyph; colour?: Colour; fill?: Colour; size?: number };

export function Icon({ glyph: Shape, colour = "brand", fill, size = 20 }: Props): ReactElement {
  return (
    <Shape
      aria-hidden
      color={colours[colour]}
      fill={fill ? colours[fill] : "none"}
      size={size}
      strokeWidth={1.75}
      style={{ flexShrink: 0 }}
    />
  );
}
