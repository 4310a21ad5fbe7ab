import type { VNode } from "preact";
import { type CakeSize, cakeTop, RoundCake } from "../../forms/cakes/round-cake";
import { CandiedFlake, FlakeCluster } from "../../forms/decorations/candied-flakes";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { backToFront } from "../../kit/maths";
import { Plate, PORCELAIN } from "../../kit/plate";
import { onEllipse } from "../../kit/projection";
import { Rosette } from "../../kit/rosette";
import { inset, pathOf, rectangular, type Surface, scatterOn } from "../../kit/surface";
import { leanOf, shapeOf } from "../../kit/variants";
import { bowlOf } from "../../places/bowl";
import { Filled } from "../../places/filled";
import { spotsAround } from "../../toppings/laying";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";

const CAKE: CakeSize = { radius: 225, topRadius: 225, height: 150, dome: 0 };
const BOWL = bowlOf({ radius: 250, height: 140, inside: PORCELAIN });
const HEAP: Surface = { ...inset(BOWL.surfaceAt(0.95), 26), dome: 80 };

function CoatedCake(): VNode {
  const top = inset(cakeTop(CAKE), 34);
  return (
    <g>
      <Plate radius={295} />
      <Shadow rx={CAKE.radius} />
      <RoundCake size={CAKE} colour={COLOURS.ivoire} />
      {scatterOn(rectangular(1, 1), 190).map(({ local: [u, v] }, index) => (
        <CandiedFlake
          at={onEllipse(CAKE.radius - 6, 90 + u * 90, [0, v * 60 - 66])}
          shape={shapeOf(index)}
          turn={u * 80 + leanOf(index)}
          scale={0.78}
        />
      ))}
      {backToFront(spotsAround(top, 1, 14)).map(({ at }) => (
        <Rosette at={at} colour={COLOURS.lait} scale={0.82} />
      ))}
      <FlakeCluster at={top.at} shape={2} scale={0.8} />
    </g>
  );
}

export default function AmandesCaramelisees({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[735, 405]}>
        <CoatedCake />
      </At>
      <At at={[355, 622]}>
        <Filled vessel={BOWL} palette={palette}>
          <path d={pathOf(HEAP)} fill={browning(0.7)} />
          {scatterOn(HEAP, 150).map(({ at }, index) => (
            <CandiedFlake at={at} shape={shapeOf(index)} turn={leanOf(index) * 1.3} scale={1.25} />
          ))}
        </Filled>
      </At>
      <FlakeCluster at={[700, 650]} shape={1} scale={1.3} />
      <CandiedFlake at={[860, 626]} shape={3} turn={-16} scale={1.3} />
    </g>
  );
}
