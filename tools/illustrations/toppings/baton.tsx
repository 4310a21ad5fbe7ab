import { stamp } from "../kit/at";
import { brightness, darken, mix } from "../kit/colour";
import { Gloss } from "../kit/light";
import { along, cos, lerp, type Point, rotated, sample, sin } from "../kit/maths";
import { linear, topFill } from "../kit/paint";
import { patch, polygon, taper } from "../kit/paths";
import { project } from "../kit/projection";
import { evenly } from "../kit/shading";

type Props = {
  colour: string;
  /** The colour of the sides and the cut ends. */
  flesh?: string;
  /** The direction in which it lies on the table. */
  facing: number;
  length: number;
  width: number;
  height: number;
  bend?: number;
  /** The colour of the lines that run along its top. */
  ribs?: string;
};

const RIBS = [-0.3, -0.08, 0.14, 0.34];

/** A shiny stick lying on the origin: rhubarb, peel, angelica or chocolate. */
export const Baton = stamp(
  ({ colour, flesh = colour, facing, length, width, height, bend = 0, ribs }: Props) => {
    const lengthways = (across: number, level: number): Point[] =>
      sample(7, (share) =>
        project(
          rotated(
            [(share - 0.5) * length, across * width + bend * (0.6 - sin(share * 180))],
            facing,
          ),
          level,
        ),
      );
    const near = cos(facing) > 0 ? 0.5 : -0.5;
    const end = (across: number, level: number): Point =>
      along(lengthways(across, level), sin(facing) > 0 ? 1 : 0);
    const faces = [
      {
        d: patch(lengthways(near, height), lengthways(near, 0).toReversed()),
        fill: linear(evenly(darken(flesh, 0.08), darken(mix(flesh, colour, 0.6), 0.26)), 60),
      },
      { d: polygon([end(-0.5, 0), end(0.5, 0), end(0.5, height), end(-0.5, height)]), fill: flesh },
      {
        d: patch(lengthways(-0.5, height), lengthways(0.5, height).toReversed()),
        fill: topFill(colour),
      },
    ];
    return (
      <g>
        {faces.map(({ d, fill }) => (
          <path d={d} fill={fill} stroke={fill} stroke-width={3} />
        ))}
        {ribs && (
          <path
            d={RIBS.map((across) => taper(lengthways(across, height), 2, 0.8)).join("")}
            fill={ribs}
            fill-opacity={0.55}
          />
        )}
        <Gloss
          along={lengthways(near * 0.6, height).slice(1, 5)}
          width={1.6}
          opacity={lerp(0.3, 1, brightness(colour))}
        />
      </g>
    );
  },
);
