import type { ComponentChildren, VNode } from "preact";
import { clipAbove } from "../kit/surface";
import type { PlaceProps, Vessel } from "./place";

type Props = PlaceProps & { vessel: Vessel; children?: ComponentChildren };

/** A vessel around its contents. */
export function Filled({ vessel, palette, children }: Props): VNode {
  const inSight = vessel.SeenThrough ? undefined : clipAbove(vessel.rim);
  return (
    <g>
      <vessel.Back palette={palette} />
      {children && <g clip-path={inSight}>{children}</g>}
      <vessel.Front palette={palette} />
    </g>
  );
}
