import type { VNode } from "preact";
import { MeringueNest, NEST, NestCream } from "../../forms/cakes/meringue-nest";
import { Runs } from "../../forms/cakes/runs";
import { At, stamp } from "../../kit/at";
import { darken, LIGHT } from "../../kit/colour";
import { Disc } from "../../kit/cylinder";
import { Glow, Shadow } from "../../kit/light";
import { add } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { ballFill, radial } from "../../kit/paint";
import { blob, dot, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { arc, projectAll } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { round, type Spot, scatterOn } from "../../kit/surface";
import { Chunk } from "../../toppings/chunk";
import { KiwiSlice, MangoSlice } from "../../toppings/fruit/tropical-fruit";
import { COLOURS } from "../../vocabulary/colours";

const MANGO = "#f8ae22";
const PULP = "#f5b81e";
const PASSION_SKIN = "#63304a";
const HEAP = round(215, { at: [0, -NEST.height - 12], dome: 52 });

const PassionPulp = stamp(({ shape }: { shape: number }) => (
  <g>
    <path d={blob(wobble(projectAll(circle(28, 7)), 5, shape))} fill={PULP} fill-opacity={0.9} />
    <path
      d={scatterOn(round(22), 4, shape)
        .map(({ at }) => dot(at, 3.4, 2.6))
        .join("")}
      fill="#2c1a10"
    />
    <path d={dot([-12, -6], 4, 1.6)} fill={LIGHT} />
  </g>
));

function PassionFruitHalf(): VNode {
  const cut = round(40, { at: [0, -50] });
  return (
    <g>
      <Shadow rx={56} />
      <path d="M-68-50A68 68 0 0 0 68-50Z" fill={ballFill(PASSION_SKIN)} />
      <Disc at={cut.at} radius={65} fill="#f7e6da" stroke="#a4506a" stroke-width={6} />
      <Disc at={cut.at} radius={53} fill={darken(PULP, 0.15)} />
      {scatterOn(cut, 7).map(({ at }, shape) => (
        <PassionPulp at={at} shape={shape} scale={0.8} />
      ))}
    </g>
  );
}

export default function Pavlova(): VNode {
  const random = seeded("fruit");
  const fruitAt = ({ at, local: [across] }: Spot, index: number): VNode => {
    const turn = across * 24 + random.around(18);
    if (index % 4 === 1) return <KiwiSlice at={at} turn={turn} scale={1.15} />;
    if (index % 4 === 3) return <MangoSlice at={at} turn={turn * 2.4} />;
    return <Chunk at={at} colour={MANGO} shape={index % 6} turn={turn} scale={1.3} wet />;
  };
  return (
    <g>
      <At at={[550, 515]}>
        <Plate radius={430} />
        <At scale={1.08}>
          <MeringueNest colour={COLOURS.blanc} />
          <NestCream colour={COLOURS.lait} />
          <Glow at={HEAP.at} rx={250} colour={darken(MANGO, 0.25)} opacity={0.9} />
          <Runs edge={arc(226, 170, 10, HEAP.at)} colour={PULP} reach={62} />
          <Disc
            at={HEAP.at}
            radius={226}
            fill={radial([
              [0.6, darken(PULP, 0.25)],
              [1, PULP],
            ])}
          />
          {scatterOn({ ...HEAP, hole: 0.7 }, 26).map(({ at }, shape) => (
            <PassionPulp at={add(at, [0, 10])} shape={shape % 7} />
          ))}
          {scatterOn(HEAP, 42).map(fruitAt)}
        </At>
      </At>
      <At at={[150, 680]}>
        <PassionFruitHalf />
      </At>
    </g>
  );
}
