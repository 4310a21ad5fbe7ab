import { stamp } from "../../kit/at";
import { SHADOW } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { pointAt, scaled, towards } from "../../kit/maths";
import { rectangle, resized, turned } from "../../kit/outlines";
import { topFill } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { project, projectAll } from "../../kit/projection";
import { seeded } from "../../kit/random";

type Props = {
  halfWidth: number;
  halfDepth: number;
  facing: number;
  colour?: string;
  border?: string;
};

/** Creased paper, unfolded around the block that it held. */
export const Wrapper = stamp(
  ({ halfWidth, halfDepth, facing, colour = "#f9f5ea", border }: Props) => {
    const random = seeded(halfWidth);
    const corners = turned(rectangle(halfWidth, halfDepth), facing);
    const edge = corners.flatMap((corner, side) =>
      [0, 0.22, 0.5, 0.78].map((share) =>
        project(
          towards(corner, pointAt(corners, (side + 1) % 4), share),
          share === 0 ? 12 : random.between(0, 6),
        ),
      ),
    );
    const facets = (parity: number): string =>
      edge
        .map((point, index) =>
          index % 3 === parity
            ? polygon([scaled(point, 0.45), point, pointAt(edge, index + 1)])
            : "",
        )
        .join("");
    return (
      <g>
        <CastShadow d={polygon(projectAll(corners))} height={4} />
        <path d={polygon(edge)} fill={topFill(colour)} />
        {border && (
          <path
            d={polygon(resized(edge, 0.92))}
            fill="none"
            stroke={border}
            stroke-width={3}
            stroke-opacity={0.7}
          />
        )}
        <path d={facets(0)} fill={SHADOW} fill-opacity={0.09} />
        <path d={facets(1)} fill="#ffffff" fill-opacity={0.4} />
      </g>
    );
  },
);
