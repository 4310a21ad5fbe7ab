import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { browning, darken } from "../../kit/colour";
import { Glow, Shadow, Volume } from "../../kit/light";
import { ORIGIN, type Point, polar } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { clip, lit, radial } from "../../kit/paint";
import { blob, polygon, wobble } from "../../kit/paths";
import { TILT } from "../../kit/projection";
import { pointOn, round, type Surface } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { batchOf } from "../batch";
import { crackle } from "../crackle";
import { type DrawnLayer, splitBody, Toppings } from "../layers";

const RADIUS = 100;
const EDGE_HEIGHT = 14;
const LOW_DOME = 14;
export const CRACKED_SHAPES = 4;

type Props = {
  colour: string;
  shape: number;
  /** How far its middle rises. */
  dome?: number;
  /** How many pieces its crust has broken into. */
  islets?: number;
};

export function crackedTop(dome: number): Surface {
  return round(RADIUS * 0.86, { at: [0, -EDGE_HEIGHT - dome * 0.3], dome: dome * 0.7 });
}

/** An old-fashioned almond macaron, lying on the origin with its shadow: 200 wide. */
export const CrackedMacaron = stamp(({ colour, shape, dome = LOW_DOME, islets = 24 }: Props) => {
  const crust = round(RADIUS, { at: [0, -EDGE_HEIGHT], dome });
  const outline = circle(1, 14).map(([u, v]): Point => {
    const rise = v < 0 ? EDGE_HEIGHT + dome * 0.45 * v ** 2 : EDGE_HEIGHT * (0.6 - v * 0.7);
    return [u * RADIUS, v * RADIUS * TILT - rise];
  });
  const body = blob(wobble(outline, 2, shape));
  const plates = crackle(islets, 0.25 / Math.sqrt(islets), `macaron ${shape}`)
    .map(({ edge }) => polygon(edge.map((point) => pointOn(crust, point))))
    .join("");
  return (
    <g>
      <Shadow rx={RADIUS * 0.93} opacity={0.45} />
      <Volume depth={12} shadeOpacity={0.55} lightOpacity={0.25}>
        <Texture of="powder">
          <path d={body} fill={browning(0.07)} />
          <g clip-path={clip(body)}>
            <path d={plates} transform="translate(0.7 1.5)" fill={darken(colour, 0.36)} />
            <path
              d={plates}
              fill={radial(
                [
                  [0, lit(colour, 0.25)],
                  [1, darken(colour, 0.05)],
                ],
                [0.42, 0.36],
                0.6,
              )}
            />
          </g>
          <path
            d={body}
            fill={radial(
              [
                [0.62, colour, 0],
                [0.9, darken(colour, 0.04)],
              ],
              [0.5, 0.42],
              0.52,
            )}
          />
          <Glow
            at={pointOn(crust, polar(0.45, shape * 110))}
            rx={48}
            colour={darken(colour, 0.25)}
            opacity={0.3}
          />
        </Texture>
      </Volume>
    </g>
  );
});

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [body, ...above] = splitBody(layers, "doré");
  const top = crackedTop(LOW_DOME);
  const art = (
    <g>
      <CrackedMacaron colour={body.colour} shape={variant % CRACKED_SHAPES} />
      <Toppings layers={above} surface={top} variant={variant} />
    </g>
  );
  return {
    art,
    footprint: round(RADIUS),
    height: 2 * EDGE_HEIGHT,
    top,
    workPoint: pointOn(top, ORIGIN),
  };
}

export default batchOf({ drawPiece, columns: 4, rows: 3 });
