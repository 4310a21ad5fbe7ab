import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { Glow } from "../../kit/light";
import { add, lerp, type Point, sample, times } from "../../kit/maths";
import { dot, polygon } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { onFrame } from "../cavity";
import type { Scene } from "../scene";
import { COMPARTMENT, ColdShelf } from "./cold-shelf";
import { ICE, IceCube } from "./ice-cube";
import { Snowflake } from "./snowflake";

const CUBES: Point[] = [
  [850, 310],
  [926, 322],
  [888, 268],
  [160, 322],
];
const CRYSTALS: Point[] = [
  [170, 190],
  [290, 150],
  [780, 160],
  [930, 180],
  [84, 480],
  [1000, 430],
];

const Frost = stamp(() => {
  const { mouth } = COMPARTMENT;
  const random = seeded("frost");
  const icicles = sample(34, (share) => {
    const root = onFrame(mouth, lerp(-1, 1, share), 0);
    const length = random.between(26, 60) + 130 * (share - 0.5) ** 2 * random.between(1, 4);
    return <path d={polygon([add(root, [-17, 0]), add(root, [17, 0]), add(root, [0, length])])} />;
  });
  const rime = times(700, (index) => {
    const across = (index % 2 === 0 ? 1 : -1) * (1 - 0.3 * random.between(0, 1) ** 2.5);
    return dot(onFrame(mouth, across, random.between(0, 1)), random.between(1, 3.4));
  });
  return (
    <g>
      {[-1, 1].map((side) => (
        <Glow at={onFrame(mouth, side, 0.5)} rx={150} ry={520} colour="#ffffff" opacity={0.65} />
      ))}
      <path d={rime.join("")} fill="#ffffff" fill-opacity={0.8} />
      <g fill={ICE}>{icicles}</g>
      {CRYSTALS.map((at, index) => (
        <Snowflake colour="#ffffff" at={at} turn={index * 17} scale={0.4 + (index % 3) * 0.12} />
      ))}
    </g>
  );
});

function IceDrawer(): VNode {
  return (
    <g>
      {sample(13, (share) => (
        <IceCube at={[lerp(90, 990, share), 822]} turn={((share * 700) % 50) - 25} />
      ))}
    </g>
  );
}

export default {
  draw: (props) => (
    <ColdShelf {...props} wall="#b4d2e8" flakes={3} drawer={<IceDrawer />}>
      <Frost />
      {CUBES.map((at) => (
        <IceCube at={at} />
      ))}
    </ColdShelf>
  ),
} satisfies Scene;
