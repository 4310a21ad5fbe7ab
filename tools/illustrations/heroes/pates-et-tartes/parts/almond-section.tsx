import type { VNode } from "preact";
import { slivers } from "../../../forms/viennoiseries/lamination";
import { browning } from "../../../kit/colour";
import { add, along, ORIGIN, type Point, pointAt, sample } from "../../../kit/maths";
import { line, patch, polygon } from "../../../kit/paths";
import { Texture } from "../../../kit/texture";

type Props = {
  /** The edge of the cut face, from the middle of the top to the foot. */
  profile: readonly Point[];
  /** How thick the pastry is, above and below. */
  pastry: number;
};

const FRANGIPANE = "#f3d382";

/** A cut through almond cream sealed between two layers of puff pastry. */
export function AlmondSection({ profile, pastry }: Props): VNode {
  const lid = profile.slice(0, -1);
  const [radius] = pointAt(profile, profile.length);
  const leaves = sample(15, (depth) =>
    slivers(
      sample(18, (share) => {
        const [x, y] = along(lid, share);
        return [x, y * depth];
      }),
      pastry / 7,
      depth,
    ),
  );
  const ceiling = lid.filter(([x]) => x < radius * 0.78).map((point) => add(point, [0, pastry]));
  const floor = -pastry * 0.7;
  const cream = patch(
    [...ceiling, [radius * 0.86, floor - pastry / 2], [radius * 0.76, floor]],
    [
      [radius * 0.76, floor],
      [0, floor],
    ],
  );
  return (
    <g>
      <path d={polygon([...profile, ORIGIN])} fill={browning(0.2)} />
      <path d={leaves.join("")} fill={browning(0.66)} />
      <Texture of="crust">
        <path d={cream} fill={FRANGIPANE} stroke={browning(0.08)} stroke-width={2} />
      </Texture>
      <path d={line(lid)} fill="none" stroke={browning(0.62)} stroke-width={pastry / 4} />
    </g>
  );
}
