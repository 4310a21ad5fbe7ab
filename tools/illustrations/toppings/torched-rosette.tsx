import type { VNode } from "preact";
import { browning } from "../kit/colour";
import { Glow } from "../kit/light";
import { Rosette } from "../kit/rosette";

/** A `Rosette` of meringue whose ridges have caught the flame. `heat` is as in `browning`. */
export function TorchedRosette({ colour, heat }: { colour: string; heat: number }): VNode {
  const scorch = browning(heat);
  return (
    <>
      <Rosette colour={colour} tipColour={scorch} />
      <Glow at={[0, -36]} rx={26} ry={22} colour={scorch} opacity={0.55} />
    </>
  );
}
