import type { VNode } from "preact";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { add, along, backToFront, lerp, type Point, sample, sin, times } from "../../kit/maths";
import { linear, type Stop } from "../../kit/paint";
import { Plate } from "../../kit/plate";
import { type Band, heightOf } from "../../kit/prism";
import { onEllipse } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { Texture } from "../../kit/texture";
import type { Wall } from "../../kit/walls";
import { MirrorShine } from "../../toppings/finishes/miroir";
import { Raspberry } from "../../toppings/fruit/raspberry";
import { Pistachio, PistachioNib } from "../../toppings/nuts/pistachio";
import { COLOURS } from "../../vocabulary/colours";
import { beltOf, LayerCake } from "./parts/layer-cake";

const RADIUS = 345;
const JOCONDE: Band = { colour: "#edc67c", height: 24, texture: "sponge" };
const BANDS: Band[] = [
  JOCONDE,
  { colour: "#a51f3a", height: 8 },
  { colour: "#c3cf8a", height: 62 },
  { colour: "#f0a0b0", height: 74, texture: "powder" },
  { colour: "#bb1c3e", height: 13 },
];
const BELT_HEIGHT = 80;
const TOP: Point = [0, -heightOf(BANDS)];
const CRESCENT = [
  ...sample(9, (share) => ({ at: onEllipse(285, lerp(222, 345, share), TOP) })),
  ...sample(5, (share) => ({ at: onEllipse(212, lerp(248, 322, share), TOP) })),
];

function belt(wall: Wall): VNode {
  const toneAt = (share: number): Stop => [
    share,
    darken(COLOURS.blond, (0.24 * Math.max(0, along(wall.points, share)[0])) / RADIUS),
  ];
  return (
    <Texture of="crust">
      <path d={beltOf(wall, 0, BELT_HEIGHT)} fill={linear(sample(2, toneAt))} />
    </Texture>
  );
}

export default function EntremetsFramboisePistache(): VNode {
  const random = seeded("pistachios");
  return (
    <g>
      <At at={[625, 440]} scale={0.86}>
        <Plate radius={440} />
        <LayerCake
          radius={RADIUS}
          bands={BANDS}
          kept={{ from: 93, to: 415 }}
          onSide={belt}
          finish={<MirrorShine radius={RADIUS} />}
        />
        {times(36, (index) => (
          <PistachioNib
            at={onEllipse(
              random.between(lerp(270, 130, sin(index * 5)), 290),
              198 + index * 4.8,
              TOP,
            )}
            shape={index % 6}
          />
        ))}
        {backToFront(CRESCENT).map(({ at }, index) => (
          <At at={at}>
            <Shadow rx={30} opacity={0.55} />
            <Raspberry shape={index % 4} open={index % 5 === 3} scale={1.1} />
            {index % 3 === 0 && <Pistachio at={[30, 4]} turn={index * 50} shape={index} />}
          </At>
        ))}
      </At>
      <Plate at={[285, 615]} radius={240} />
      <At at={[135, 618]} scale={0.88}>
        <LayerCake radius={RADIUS} bands={BANDS} kept={{ from: -20, to: 18 }} onSide={belt} />
        <At at={add(TOP, [270, 0])}>
          <Shadow rx={30} opacity={0.55} />
          <Raspberry shape={1} scale={1.1} />
          <Pistachio at={[-56, 0]} turn={-20} shape={0} />
        </At>
      </At>
    </g>
  );
}
