import type { VNode } from "preact";
import { Pores } from "../../forms/dishes/pores";
import { Sheen } from "../../forms/mixtures/wet";
import { At } from "../../kit/at";
import { Gloss, Soft } from "../../kit/light";
import { add, along, lerp, sample } from "../../kit/maths";
import { shifted } from "../../kit/outlines";
import { radial } from "../../kit/paint";
import { dot, edgesOf, patch, taper } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { arc, onEllipse } from "../../kit/projection";
import { pathOf, round } from "../../kit/surface";
import { Sauce, SetCream } from "./parts/turned-out";

const CUSTARD = "#f8d98a";
const CARAMEL = "#c8701a";
const SIZE = { radius: 272, topRadius: 220, height: 185 };
const MIRROR = radial(
  [
    [0, "#7c300a"],
    [0.7, "#a04a10"],
    [1, CARAMEL],
  ],
  [0.54, 0.52],
);

export function CremeRenverseePlate(): VNode {
  const top = round(SIZE.topRadius + 9, { at: [0, 3 - SIZE.height] });
  return (
    <g>
      <Plate radius={440} />
      <Sauce colour="#d98a22" radius={352} />
      <SetCream colour={CUSTARD} {...SIZE} />
      <Pores at={[0, 40]} colour={CUSTARD} rx={220} ry={64} count={42} size={2.4} />
      <Soft blur={10}>
        <path
          d={taper(arc(top.halfWidth, 4, 176, add(top.at, [0, 18])), 50, 8)}
          fill={CARAMEL}
          fill-opacity={0.5}
        />
      </Soft>
      <Trickles />
      <path d={pathOf(top)} fill={MIRROR} />
      <Sheen colour={CARAMEL} surface={top} />
    </g>
  );
}

/** Where the caramel runs over the shoulder, and the share of the wall that it has gone down. */
const TRICKLES = [
  { angle: 152, run: 0.55 },
  { angle: 116, run: 1 },
  { angle: 98, run: 0.4 },
  { angle: 72, run: 0.68 },
  { angle: 42, run: 1 },
];

function Trickles(): VNode {
  return (
    <g>
      {TRICKLES.map(({ angle, run }) => {
        const spine = sample(9, (share) =>
          onEllipse(lerp(SIZE.topRadius + 4, SIZE.radius, (share * run) ** 0.7), angle, [
            0,
            SIZE.height * (share * run - 1),
          ]),
        );
        const endWidth = run < 1 ? 17 : 40;
        const [left, right] = edgesOf(
          spine,
          (share) => 11 + 44 * (1 - share) ** 5 + (endWidth - 11) * share ** 5,
        );
        return (
          <g fill={CARAMEL}>
            <path d={patch(left, right.toReversed())} />
            <path d={dot(along(spine, 1), endWidth / 2 + 0.5, 10)} />
            <Gloss along={shifted(spine.slice(2), [-2, 0])} width={2.4} opacity={0.7} />
          </g>
        );
      })}
    </g>
  );
}

export default function CremeRenverseeAuCaramel(): VNode {
  return (
    <At at={[535, 490]} scale={1.03}>
      <CremeRenverseePlate />
    </At>
  );
}
