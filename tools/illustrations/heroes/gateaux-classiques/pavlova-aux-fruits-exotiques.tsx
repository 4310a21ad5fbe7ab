import type { VNode } from "preact";
import { MeringueNest, NEST, NestCream } from "../../forms/cakes/meringue-nest";
import { At, stamp } from "../../kit/at";
import { darken, LIGHT } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { add, ORIGIN, polar, sample, times } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { radial } from "../../kit/paint";
import { blob, dot, line, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { projectAll } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { inset, round, scatterOn } from "../../kit/surface";
import { Chunk } from "../../toppings/chunk";
import { COLOURS } from "../../vocabulary/colours";

const MANGO = "#f8ae22";
const PULP = "#f5b81e";
const HEAP = round(178, { at: [0, -NEST.height - 36], dome: 48 });

const KiwiWheel = stamp(() => (
  <g>
    <path d={dot([4, 5], 52, 44)} fill="#557f22" />
    <path
      d={dot(ORIGIN, 52, 44)}
      fill={radial([
        [0.2, "#f6f5c8"],
        [0.36, "#c2d85c"],
        [0.7, "#8dbb34"],
        [1, "#74a52c"],
      ])}
    />
    <path
      d={times(18, (index) => line([polar(14, index * 20), polar(39, index * 20)])).join("")}
      stroke="#e3eea0"
      stroke-opacity={0.5}
      stroke-width={1.5}
    />
    <path
      d={times(18, (index) => dot(polar(20 + (index % 2) * 5, index * 20 + 10), 2)).join("")}
      fill="#241c10"
    />
    <Gloss along={sample(4, (share) => polar(38, 185 + share * 60))} width={3} />
  </g>
));

const PassionPulp = stamp(({ shape }: { shape: number }) => (
  <g>
    <path d={blob(wobble(projectAll(circle(28, 7)), 5, shape))} fill={PULP} fill-opacity={0.9} />
    <path
      d={scatterOn(round(22), 4, shape)
        .map(({ at }) => dot(at, 4, 3))
        .join("")}
      fill="#2c1a10"
    />
    <path d={dot([-12, -6], 4, 1.6)} fill={LIGHT} />
  </g>
));

export default function Pavlova(): VNode {
  const random = seeded("fruit");
  return (
    <At at={[535, 520]}>
      <Plate radius={440} />
      <At scale={1.08}>
        <MeringueNest colour={COLOURS.blanc} />
        <NestCream colour={COLOURS.lait} />
        <Glow at={HEAP.at} rx={235} colour={darken(MANGO, 0.25)} opacity={0.9} />
        {scatterOn(HEAP, 34).map(({ at }, index) =>
          index % 4 === 1 ? (
            <KiwiWheel at={add(at, [0, -20])} turn={random.around(35)} />
          ) : (
            <Chunk
              at={at}
              colour={MANGO}
              shape={index % 6}
              turn={random.around(22)}
              scale={1.45}
              wet
            />
          ),
        )}
        {scatterOn(inset(HEAP, -36), 13, "pulp").map(({ at }, shape) => (
          <PassionPulp at={at} shape={shape} />
        ))}
      </At>
      <PassionPulp at={[-190, 172]} shape={1} />
      <PassionPulp at={[215, 162]} shape={2} scale={1.2} />
    </At>
  );
}
