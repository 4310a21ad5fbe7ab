import type { VNode } from "preact";
import { Resting } from "../../forms/macarons/resting";
import { WoodenBowl } from "../../ingredients/containers/dishes";
import { Pile } from "../../ingredients/pile";
import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { Plate } from "../../kit/plate";
import { round, scatterOn } from "../../kit/surface";
import { shapeOf } from "../../kit/variants";
import { Pistachio, PistachioNib } from "../../toppings/nuts/pistachio";
import { FLAVOURS } from "./parts/flavours";

const MACARON = { flavour: FLAVOURS.pistachio, scale: 1.52, tilt: 0.36 };

function Nibs({ radius, count }: { radius: number; count: number }): VNode {
  return (
    <g>
      {scatterOn(round(radius, { halfDepth: radius * 0.7 }), count, count, 0.9).map(
        ({ at }, index) => (
          <At at={at} scale={0.34 + (index % 4) * 0.13}>
            <Shadow rx={9} opacity={0.35} />
            <PistachioNib shape={shapeOf(index)} />
          </At>
        ),
      )}
    </g>
  );
}

function Kernel({ variant }: { variant: number }): VNode {
  return <Pistachio at={[0, -8]} shape={variant % 4} />;
}

export default function MacaronsALaPistache(): VNode {
  return (
    <g>
      <Plate at={[545, 540]} radius={420} />
      <Resting {...MACARON} at={[470, 580]} />
      <Resting {...MACARON} at={[486, 436]} lean={2} />
      <Resting {...MACARON} at={[464, 292]} lean={-3}>
        <At at={[0, 6]}>
          <Nibs radius={62} count={17} />
        </At>
      </Resting>
      <Resting {...MACARON} at={[724, 596]} lean={60} tilt={0.45}>
        <Nibs radius={58} count={13} />
      </Resting>
      <At at={[590, 678]} scale={1.7}>
        <Nibs radius={56} count={9} />
      </At>
      <At at={[190, 660]} scale={1.3}>
        <WoodenBowl>
          <Pile Piece={Kernel} count={20} radius={62} height={22} />
        </WoodenBowl>
      </At>
    </g>
  );
}
