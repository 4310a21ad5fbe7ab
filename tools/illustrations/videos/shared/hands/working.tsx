import type { VNode } from "preact";
import { add, lerp, type Point, scaled } from "../../../kit/maths";
import { type Tool, Wielding } from "../../../utensils/tool";
import { Plunged } from "../sets/station";

/** How high a tool is held to watch what falls from it. */
const LIFT = 250;
const SUNK: Point = [-8, 20];
const CLEAR_OF_THE_SURFACE = 0.15;

export function raised(at: Point, lift: number): Point {
  return add(at, [0, -LIFT * lift]);
}

type WorkingProps = {
  tool: Tool;
  at: Point;
  colour: string;
  /** From 0 to 1. */
  lift?: number;
};

/** The right hand works a tool in a mixture from the wrist, or holds it above. */
export function Working({ tool, at, colour, lift = 0 }: WorkingProps): VNode {
  const slant = lerp(-38 - at[0] / 22, -12, lift);
  const hand = (
    <Wielding tool={tool} on={add(raised(at, lift), scaled(SUNK, 1 - lift))} slant={slant} />
  );
  if (lift > CLEAR_OF_THE_SURFACE) return hand;
  return (
    <Plunged at={at} colour={colour}>
      {hand}
    </Plunged>
  );
}
