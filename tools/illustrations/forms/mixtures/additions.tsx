import type { VNode } from "preact";
import { darken, mix } from "../../kit/colour";
import { Dollop } from "../../kit/dollop";
import { Gloss, Glow } from "../../kit/light";
import { lerp, ORIGIN, type Point, polar, sample } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { lit, topFill } from "../../kit/paint";
import { blob, taper, wobble } from "../../kit/paths";
import { narrowerHalf, pointOn, round, type Surface } from "../../kit/surface";
import { COLOURS, type ColourName } from "../../vocabulary/colours";
import { type ColourLayer, type DrawnLayer, Toppings } from "../layers";
import { HEAP_RADIUS, PowderHeap } from "./powder-heap";

const POWDERS: readonly ColourName[] = ["farine", "amande", "cacao"];
const DOLLOP_RADIUS = 100;

/** What the additions land on. A dry mixture holds a liquid in a well, a wet one draws it in. */
type Ground = { colour: string; isDry: boolean };
type PoolProps = { colour: string; pool: Surface; ground: Ground };

/** "noisette" is ground hazelnuts on whipped whites, and browned butter or a paste elsewhere. */
function isPowder(name: ColourName, ground: Ground): boolean {
  return POWDERS.includes(name) || (name === "noisette" && ground.colour === COLOURS.blanc);
}

function winding(pool: Surface, start: number, from: number, to: number, sweep: number): Point[] {
  return sample(10, (share) => pointOn(pool, polar(lerp(from, to, share), start + share * sweep)));
}

function puddleOf(pool: Surface, radius: number): string {
  return blob(wobble(circle(radius, 11), 0.06).map((point) => pointOn(pool, point)));
}

function Swirl({ colour, pool, ground }: PoolProps): VNode {
  const arms = (from: number, to: number, width: number, turn: number): string =>
    [10, 130, 250]
      .map((start) => taper(winding(pool, start + turn, from, to, 210), pool.halfWidth * width))
      .join("");
  const blend = mix(colour, ground.colour, 0.5);
  return (
    <g>
      <Glow at={pool.at} rx={pool.halfWidth * 1.9} colour={blend} opacity={1} />
      <path d={arms(0.6, 1.55, 0.2, 14)} fill={blend} fill-opacity={0.7} />
      <path d={puddleOf(pool, 1)} fill={blend} />
      <path d={puddleOf(pool, 0.88)} fill={topFill(colour)} />
      <path d={arms(0.5, 1.5, 0.11, 0)} fill={colour} />
      <path d={arms(0.3, 1.05, 0.05, 60)} fill={blend} fill-opacity={0.7} />
      <Gloss along={winding(pool, 185, 0.7, 0.7, 70)} width={4} opacity={0.7} />
    </g>
  );
}

function Well({ colour, pool, ground }: PoolProps): VNode {
  return (
    <g>
      <Glow
        at={pool.at}
        rx={pool.halfWidth * 1.75}
        colour={darken(ground.colour, 0.22)}
        opacity={0.9}
      />
      <path
        d={puddleOf(pool, 1)}
        fill={topFill(colour)}
        stroke={darken(colour, 0.12)}
        stroke-width={4}
      />
      <path
        d={taper(winding(pool, -10, 1.08, 1.08, 200), 18)}
        fill={lit(ground.colour, 0.3)}
        fill-opacity={0.85}
      />
      <Gloss along={winding(pool, 185, 0.72, 0.72, 75)} width={6} />
      <Gloss along={winding(pool, 10, 0.74, 0.74, 40)} width={3} opacity={0.5} />
    </g>
  );
}

type Props = { layers: readonly DrawnLayer[]; surface: Surface; ground: Ground };

function Addition({
  layer,
  surface,
  ground,
}: Omit<Props, "layers"> & { layer: ColourLayer }): VNode {
  const { name, colour, progress } = layer;
  const at = pointOn({ ...surface, dome: surface.dome * 0.3 }, ORIGIN);
  const radius = narrowerHalf(surface) * 0.58 * Math.sqrt(progress);
  if (isPowder(name, ground)) {
    return <PowderHeap colour={colour} at={at} scale={(radius * 1.2) / HEAP_RADIUS} />;
  }
  if (name === "blanc") return <Dollop colour={colour} at={at} scale={radius / DOLLOP_RADIUS} />;
  const Pool = ground.isDry ? Well : Swirl;
  const seen = name === "eau" ? mix(colour, ground.colour, 0.45) : colour;
  return <Pool colour={seen} pool={round(radius, { at })} ground={ground} />;
}

/** What lies on a mixture and has not been stirred in yet. */
export function Additions({ layers, surface, ground }: Props): VNode {
  return (
    <g>
      {layers
        .filter(({ progress }) => progress > 0)
        .map((layer, index) =>
          layer.kind === "colour" ? (
            <Addition layer={layer} surface={surface} ground={ground} />
          ) : (
            <Toppings layers={[layer]} surface={surface} variant={index} />
          ),
        )}
    </g>
  );
}
