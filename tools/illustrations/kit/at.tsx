import type { ComponentChildren, VNode } from "preact";
import { add, ORIGIN, type Point, scaled } from "./maths";
import { xy } from "./paths";
import { TILT } from "./projection";
import { define } from "./svg";

export type Placement = { at?: Point; turn?: number; scale?: number; mirror?: boolean };

type Props = Placement & { children?: ComponentChildren };

/** Moves a drawing's origin. It is mirrored first, then scaled, turned and moved. */
export function At({ at = ORIGIN, turn = 0, scale = 1, mirror = false, children }: Props): VNode {
  const rotation = turn === 0 ? "" : `rotate(${turn.toFixed(1)})`;
  const size = scale.toFixed(3);
  const scaling = scale === 1 && !mirror ? "" : `scale(${mirror ? "-" : ""}${size} ${size})`;
  return <g transform={`translate(${xy(at)})${rotation}${scaling}`}>{children}</g>;
}

/** Lays a drawing made from above flat on the table. */
export function Flat({ at = ORIGIN, ...placement }: Props): VNode {
  return (
    <g transform={`translate(${xy(at)})scale(1 ${TILT})`}>
      <At {...placement} />
    </g>
  );
}

/**
 * Makes a component that is drawn once for each set of props, then repeated with `<use>` wherever
 * it is placed. Its own props must be plain data.
 */
export function stamp<Own extends object = object>(
  draw: (props: Own) => VNode,
): (props: Own & Placement) => VNode {
  const drawn = new Map<string, string>();
  return (props) => {
    const { at, turn, scale, mirror, ...own } = props;
    const key = JSON.stringify(own);
    const href = drawn.get(key) ?? define(<g>{draw(props)}</g>);
    drawn.set(key, href);
    return (
      <At at={at} turn={turn} scale={scale} mirror={mirror}>
        <use href={href} />
      </At>
    );
  };
}

type OnPlaneProps = { place(point: Point): Point; children: ComponentChildren };

/** Pastes a flat drawing wherever `place` takes the points around its origin. */
export function OnPlane({ place, children }: OnPlaneProps): VNode {
  const origin = place(ORIGIN);
  const axis = (unit: Point): string => add(place(unit), scaled(origin, -1)).join(" ");
  return <g transform={`matrix(${axis([1, 0])} ${axis([0, 1])} ${xy(origin)})`}>{children}</g>;
}
