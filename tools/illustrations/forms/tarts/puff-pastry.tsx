import { stamp } from "../../kit/at";
import type { Point } from "../../kit/maths";
import { Mottle } from "../../kit/mottle";
import { topFill } from "../../kit/paint";
import { blob } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { Texture } from "../../kit/texture";
import { type Bake, isRaw, toneOf } from "../viennoiseries/bake";
import { Lamination } from "../viennoiseries/lamination";

type Props = {
  /** Seen from above. */
  outline: readonly Point[];
  height: number;
  bake: Bake;
};

const LEAF_THICKNESS = 7;

/** Any shape cut from puff pastry, on the origin, with no shadow. */
export const PuffPastry = stamp(({ outline, height, bake }: Props) => {
  const edge = projectAll(outline, height);
  const top = blob(edge);
  return (
    <g>
      <Lamination
        from={projectAll(outline)}
        to={edge}
        leaves={Math.ceil(height / LEAF_THICKNESS)}
        bake={bake}
      />
      <Texture of="dough">
        <path
          d={top}
          fill={topFill(toneOf(bake, 0.72))}
          stroke={toneOf(bake, 0.3)}
          stroke-width={2}
        />
        {!isRaw(bake) && <Mottle d={top} colour={toneOf(bake, 1)} size={80} opacity={0.7} />}
      </Texture>
    </g>
  );
});
