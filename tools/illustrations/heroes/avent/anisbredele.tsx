import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { browning } from "../../kit/colour";
import { roundWall } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { type Point, times } from "../../kit/maths";
import { radial, wallFill } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { onEllipse } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { round, scatterOn } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import grainesDAnis from "../../toppings/grains/graines-d-anis";
import { COLOURS } from "../../vocabulary/colours";
import { EnamelPlate } from "../parts/enamel-plate";
import { HOLLY_RED } from "./parts/festive-colours";
import { FirSprig } from "./parts/fir-sprig";

const FOOT = { radius: 92, height: 30 };
const CAP = "M-100-34C-100-76-54-100 0-100S100-76 100-34A100 50 0 0 1-100-34Z";
const CAP_FILL = radial(
  [
    [0, "#fffdf7"],
    [0.5, "#f9f0dc"],
    [0.85, "#ead7b2"],
    [1, "#dfc69a"],
  ],
  [0.36, 0.3],
  0.76,
);
const SPOTS: Point[] = [
  [430, 375],
  [660, 380],
  [270, 480],
  [805, 490],
  [535, 490],
  [410, 600],
  [665, 605],
];

/** The dried crust stays white, and rises in one piece on a blond foot. */
const AniseDome = stamp(({ variant }: { variant: number }) => {
  const random = seeded(variant);
  const pores = times(70, () =>
    dot(
      onEllipse(FOOT.radius, random.between(8, 172), [0, -random.between(3, FOOT.height)]),
      1.1,
      random.between(1, 3.4),
    ),
  );
  const seeds = scatterOn(round(80, { at: [0, -36], dome: 22 }), 7, variant).map(({ at }) =>
    dot(at, 3, 1.3),
  );
  return (
    <g>
      <Shadow rx={FOOT.radius} opacity={0.5} />
      <Texture of="sponge">
        <path
          d={roundWall(FOOT.radius + 2, FOOT.height + 10, FOOT.radius)}
          fill={wallFill(COLOURS.blond)}
        />
      </Texture>
      <path d={pores.join("")} fill={browning(0.6)} fill-opacity={0.5} />
      <path
        d={roundWall(FOOT.radius, 10)}
        transform="translate(0 -24)"
        fill={browning(0.7)}
        fill-opacity={0.35}
      />
      <path d={CAP} fill={CAP_FILL} />
      <path d={seeds.join("")} fill={grainesDAnis.colour} fill-opacity={0.55} />
    </g>
  );
});

export default function Anisbredele(): VNode {
  return (
    <g>
      <EnamelPlate at={[535, 475]} radius={470} colour={HOLLY_RED} />
      <grainesDAnis.Over
        surface={round(380, { at: [535, 490], scale: 1.3 })}
        progress={1}
        variant={0}
      />
      {SPOTS.map((at, index) => (
        <AniseDome at={at} scale={1.15} variant={index} />
      ))}
      <FirSprig at={[135, 675]} turn={205} scale={0.85} />
    </g>
  );
}
