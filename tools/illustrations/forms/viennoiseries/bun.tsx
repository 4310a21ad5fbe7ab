import type { ComponentChildren, VNode } from "preact";
import { ORIGIN, type Point } from "../../kit/maths";
import { circle, shifted } from "../../kit/outlines";
import { blob, wobble } from "../../kit/paths";
import type { BakeProps } from "./bake";
import { Crust } from "./crust";

type Dome = { at?: Point; radius: number; height: number };

/** The share of its radius by which a bun's belly hangs below its widest point. */
const BELLY = 0.58;

const DEEPEST = 52;

/** A ball of dough that has settled. `at` is its centre where it is widest. */
function bunShape({ at = ORIGIN, radius, height }: Dome): string {
  const outline = circle(1, 14).map(
    ([u, v]): Point => [u * radius, v * (v < 0 ? height : radius * BELLY)],
  );
  return blob(wobble(shifted(outline, at), radius * 0.014, at.map(Math.round).join()));
}

type Props = Dome & BakeProps & { children?: ComponentChildren };

export function Bun({ bake, children, ...dome }: Props): VNode {
  return (
    <Crust
      d={bunShape(dome)}
      bake={bake}
      depth={Math.min(dome.radius * 0.24, DEEPEST)}
      paleFoot={1.4}
    >
      {children}
    </Crust>
  );
}
