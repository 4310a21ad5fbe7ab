import type { VNode } from "preact";
import { outlineOfSlab } from "../../forms/cakes/puff-stack";
import { At, Flat } from "../../kit/at";
import { browning } from "../../kit/colour";
import { CastShadow, Glow } from "../../kit/light";
import { pointAt } from "../../kit/maths";
import { clip, radial } from "../../kit/paint";
import { Plate } from "../../kit/plate";
import { type Band, heightOf, OnWall, Prism } from "../../kit/prism";
import { seeded } from "../../kit/random";
import { inset, pathOf, raised, rectangular, type Surface, scatterOn } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import type { Wall } from "../../kit/walls";
import { Filled } from "../../places/filled";
import dish from "../../places/plat";
import { Prune } from "../../toppings/fruit/dried-fruit";

const SKIN = "#e2a03e";
const BANDS: Band[] = [
  { colour: browning(0.55), height: 7 },
  { colour: "#f9e09a", height: 100, texture: "dough" },
  { colour: browning(0.62), height: 8 },
];
const SQUARE = rectangular(135, 135, { turn: 36 });

/** The skin, blistered and spotted by the butter. */
function Skin({ surface, spots }: { surface: Surface; spots: number }): VNode {
  const random = seeded(spots);
  return (
    <Texture of="dough">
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
      <Prune shape={shape} turn={random.around(25)} scale={random.between(0.7, 0.95)} />
    </OnWall>
  ));
}

export default function FarBreton({ palette }: HeroProps): VNode {
  const surface = dish.surfaceAt(0.8);
  return (
    <g>
      <At at={[615, 370]} scale={0.92}>
        <Filled vessel={dish} palette={palette}>
          <Skin surface={surface} spots={54} />
          {scatterOn(inset(surface, 70), 9, "prunes").map(({ at }, shape) => (
            <g>
              <Glow at={at} rx={56} colour={browning(0.9)} opacity={0.7} />
              <Flat at={at} turn={shape * 50} scale={0.75}>
                <Prune shape={shape % 3} />
              </Flat>
            </g>
          ))}
        </Filled>
      </At>
      <At at={[375, 590]}>
        <Plate radius={285} />
        <CastShadow d={pathOf(SQUARE)} height={14} />
        <Prism outline={outlineOfSlab(SQUARE)} bands={BANDS} waver={2} decorate={prunesAlong} />
        <Skin surface={raised(SQUARE, heightOf(BANDS))} spots={14} />
      </At>
    </g>
  );
}
