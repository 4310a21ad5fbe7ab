import type { VNode } from "preact";
import type { Palette } from "../kit/palette";

export type HeroProps = { palette: Palette };

/** A hero or a cover: the pastry and its dish, in the picture's coordinates, without the table. */
export type Hero = (props: HeroProps) => VNode;
