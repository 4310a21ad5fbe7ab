import type { ComponentChildren, VNode } from "preact";
import { dim, lighten } from "../../../kit/colour";
import { CastShadow } from "../../../kit/light";
import { type Point, rotated } from "../../../kit/maths";
import { rectangle } from "../../../kit/outlines";
import { linear } from "../../../kit/paint";
import { line, polygon } from "../../../kit/paths";
import { PORCELAIN } from "../../../kit/plate";
import { project } from "../../../kit/projection";

export const BOX_FACING = -16;

const HALF_LENGTH = 400;
const HALF_WIDTH = 132;
const HEIGHT = 88;
const GILT = "#ecd596";

function corner([u, v]: Point, height: number): Point {
  return project(rotated([u * HALF_LENGTH, v * HALF_WIDTH], BOX_FACING), height);
}

function wall(from: Point, to: Point, margin = 0): string {
  return polygon([
    corner(from, margin),
    corner(to, margin),
    corner(to, HEIGHT - margin),
    corner(from, HEIGHT - margin),
  ]);
}

type Props = { colour: string; children: ComponentChildren };

/** The long open box of a pastry shop, around its children, with its shadow. */
export function GiftBox({ colour, children }: Props): VNode {
  const floor = polygon(rectangle(1, 1).map((point) => corner(point, 0)));
  const nearRim: Point[] = [
    [-1, -1],
    [-1, 1],
    [1, 1],
  ];
  return (
    <g>
      <CastShadow d={floor} height={16} opacity={0.5} />
      <path d={floor} fill={dim(PORCELAIN, 0.25)} />
      <g stroke={GILT} stroke-width={4}>
        <path d={wall([-1, -1], [1, -1])} fill={dim(PORCELAIN, 0.1)} />
        <path d={wall([1, -1], [1, 1])} fill={PORCELAIN} />
      </g>
      {children}
      <path d={wall([-1, -1], [-1, 1])} fill={lighten(colour, 0.42)} />
      <path
        d={wall([-1, 1], [1, 1])}
        fill={linear([
          [0, lighten(colour, 0.28)],
          [1, colour],
        ])}
      />
      <g fill="none" stroke={GILT}>
        <path d={line(nearRim.map((point) => corner(point, HEIGHT)))} stroke-width={5} />
        <path d={wall([-0.96, 1], [0.96, 1], 15)} stroke-width={2.5} />
        <path d={wall([-0.94, 1], [0.94, 1], 23)} stroke-width={3} stroke-dasharray="0 9" />
      </g>
    </g>
  );
}
