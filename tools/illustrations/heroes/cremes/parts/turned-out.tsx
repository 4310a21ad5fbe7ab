import type { VNode } from "preact";
import { stamp } from "../../../kit/at";
import { darken } from "../../../kit/colour";
import { Disc } from "../../../kit/cylinder";
import { Gloss, Soft } from "../../../kit/light";
import { circle } from "../../../kit/outlines";
import { lit, radial, topFill, wallFill } from "../../../kit/paint";
import { blob, wobble } from "../../../kit/paths";
import { meridianOf, profileOf, silhouetteOf } from "../../../kit/profile";
import { arc, projectAll } from "../../../kit/projection";

type SauceProps = { colour: string; radius: number };

/** A pool of sauce around the origin. */
export function Sauce({ colour, radius }: SauceProps): VNode {
  const edge = blob(projectAll(wobble(circle(radius, 20), radius * 0.014, colour)));
  return (
    <g>
      <path d={edge} transform="translate(1 4)" fill={darken(colour, 0.3)} />
      <path
        d={edge}
        fill={radial(
          [
            [0.68, darken(colour, 0.35)],
            [0.88, colour],
            [1, lit(colour, 0.18)],
          ],
          [0.52, 0.5],
        )}
      />
      <Gloss along={arc(radius * 0.91, 118, 176)} width={5} />
      <Gloss along={arc(radius * 0.92, 98, 111)} width={3.5} />
      <Gloss along={arc(radius * 0.91, 8, 44)} width={3} opacity={0.5} />
    </g>
  );
}

type SetCreamProps = { colour: string; radius: number; topRadius: number; height: number };

const SHOULDER = 16;

/** A cream out of its flared tin, sagging a little under its own weight. */
export const SetCream = stamp(({ colour, radius, topRadius, height }: SetCreamProps) => {
  const side = profileOf({
    0: radius - 8,
    22: radius + 4,
    [height - SHOULDER * 2]: topRadius + SHOULDER,
    [height - 3]: topRadius + SHOULDER * 0.7,
    [height]: topRadius,
  });
  const outline = silhouetteOf(side);
  return (
    <g>
      <path d={outline} fill={wallFill(colour)} />
      <path d={outline} fill={colour} fill-opacity={0.25} />
      <Soft blur={4} margin={0.05}>
        <Disc at={[0, 4 - height]} radius={topRadius + 2} fill={topFill(lit(colour, 0.5))} />
      </Soft>
      <Gloss along={meridianOf(side, 138, 24, height - 22)} width={9} opacity={0.7} />
      <Gloss along={meridianOf(side, 129, 40, height - 30)} width={3} opacity={0.5} />
    </g>
  );
});
