import type { VNode } from "preact";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { CastShadow, Gloss, Glow } from "../../kit/light";
import { pointAt } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { clip, radial } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { type Band, heightOf, OnWall, Prism } from "../../kit/prism";
import { seeded } from "../../kit/random";
import {
  inset,
  pathOf,
  planOf,
  raised,
  rectangular,
  type Surface,
  scatterOn,
} from "../../kit/surface";
import { Texture } from "../../kit/texture";
import type { Wall } from "../../kit/walls";
import { Filled } from "../../places/filled";
import plat from "../../places/plat";
import type { HeroProps } from "../hero";

const SKIN = "#e2a03e";
const PRUNE = "#2e1418";
const BANDS: Band[] = [
  { colour: browning(0.55), height: 7 },
  { colour: "#f9e09a", height: 100, texture: "dough" },
  { colour: browning(0.62), height: 8 },
];
const SQUARE = rectangular(135, 135, { turn: 36 });

/** The skin, blistered and spotted by the butter. */
function SpottedSkin({ surface, spots }: { surface: Surface; spots: number }): VNode {
  const random = seeded(spots);
  return (
    <Texture of="crust">
      <g clip-path={clip(pathOf(surface))}>
        <path
          d={pathOf(surface)}
          fill={radial(
            [
              [0, "#f3c45e"],
              [0.6, SKIN],
              [1, browning(0.72)],
            ],
            [0.5, 0.5],
            0.68,
          )}
        />
        {scatterOn(surface, spots).map(({ at }) => (
          <Glow
            at={at}
            rx={random.between(20, 70)}
            turn={random.around(14)}
            colour={browning(random.between(0.6, 0.92))}
            opacity={random.between(0.45, 0.9)}
          />
        ))}
        <path
          d={pathOf(surface)}
          fill="none"
          stroke={browning(0.8)}
          stroke-width={12}
          stroke-opacity={0.4}
        />
      </g>
    </Texture>
  );
}

function prunesAlong(wall: Wall): VNode[] {
  const random = seeded(Math.round(pointAt(wall.points, 0)[0]));
  return [0.19, 0.52, 0.83].map((share, shape) => (
    <OnWall wall={wall} share={share} height={random.between(30, 56)}>
      <Glow rx={62} ry={44} colour={browning(0.65)} opacity={0.6} />
      <At turn={random.around(22)} scale={random.between(0.75, 1.05)}>
        <path
          d={blob(wobble(circle(38, 10), 5, shape))}
          transform="scale(1 0.7)"
          fill={radial([
            [0, "#6e3424"],
            [0.65, "#471e1c"],
            [1, PRUNE],
          ])}
        />
        <Gloss
          along={[
            [-22, -6],
            [-8, -14],
            [10, -13],
          ]}
          width={3}
          opacity={0.5}
        />
      </At>
    </OnWall>
  ));
}

export default function FarBreton({ palette }: HeroProps): VNode {
  const surface = plat.surfaceAt(0.8);
  return (
    <g>
      <At at={[615, 370]} scale={0.92}>
        <Filled vessel={plat} palette={palette}>
          <SpottedSkin surface={surface} spots={54} />
          {scatterOn(inset(surface, 70), 11, "prunes").map(({ at }) => (
            <Glow at={at} rx={46} colour={browning(1)} opacity={0.7} />
          ))}
        </Filled>
      </At>
      <At at={[375, 578]} scale={1.18}>
        <Plate radius={250} />
        <CastShadow d={pathOf(SQUARE)} height={14} />
        <Prism outline={planOf(SQUARE)} bands={BANDS} waver={2} decorate={prunesAlong} />
        <SpottedSkin surface={raised(SQUARE, heightOf(BANDS))} spots={14} />
      </At>
    </g>
  );
}
