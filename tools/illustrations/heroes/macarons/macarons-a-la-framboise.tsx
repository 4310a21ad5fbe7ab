import type { VNode } from "preact";
import { Resting } from "../../forms/macarons/resting";
import { At } from "../../kit/at";
import { lerp, type Point, polar, sample } from "../../kit/maths";
import { project } from "../../kit/projection";
import { leanOf } from "../../kit/variants";
import type { HeroProps } from "../hero";
import { LooseRaspberry } from "../parts/loose-fruit";
import { FLAVOURS } from "./parts/flavours";
import { BOX_FACING, GiftBox } from "./parts/gift-box";

const { raspberry } = FLAVOURS;
const IN_THE_BOX = sample(6, (share) => project(polar(lerp(318, -318, share), BOX_FACING), 10));
const BERRIES: Point[] = [
  [150, 626],
  [246, 650],
  [172, 692],
];

export default function MacaronsALaFramboise({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[520, 390]}>
        <GiftBox colour={palette.enamel}>
          {IN_THE_BOX.map((at, index) => (
            <Resting
              at={at}
              flavour={raspberry}
              scale={1.24}
              tilt={0.3}
              lean={-94 - (index % 2) * 2}
            />
          ))}
        </GiftBox>
      </At>
      <Resting at={[750, 618]} flavour={raspberry} scale={1.36} />
      <Resting at={[470, 678]} flavour={raspberry} scale={1.36} cut={12} />
      {BERRIES.map((at, index) => (
        <LooseRaspberry
          at={at}
          shape={index}
          lean={leanOf(index) / 2}
          open={index === 1}
          scale={1.45}
        />
      ))}
    </g>
  );
}
