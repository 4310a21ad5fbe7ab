import type { VNode } from "preact";
import { fittingScale } from "../laying";
import type { OverProps, Topping } from "../topping";
import { Threads, traced, zigzag } from "./lines";

const SWING = 62;

/** A thread let fall from a spoon or a cone, to and fro. */
export function drizzled(colour: string): Topping {
  function Over({ surface, progress, variant }: OverProps): VNode {
    const swings = Math.max(3, Math.round((2 * surface.halfWidth) / (SWING * surface.scale)));
    const thread = traced(surface, zigzag(surface, swings, variant));
    return (
      <Threads
        lines={[thread.slice(0, Math.ceil(thread.length * progress))]}
        colour={colour}
        width={6 * fittingScale(surface, 70)}
      />
    );
  }
  return { colour, height: 0, Over };
}
