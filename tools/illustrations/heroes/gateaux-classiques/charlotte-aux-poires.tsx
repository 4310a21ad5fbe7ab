import type { VNode } from "preact";
import { Palisade } from "../../forms/cakes/palisade";
import { At } from "../../kit/at";
import { Cylinder, roundWall } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { wallFill } from "../../kit/paint";
import { Plate } from "../../kit/plate";
import { onEllipse } from "../../kit/projection";
import { round } from "../../kit/surface";
import lamellesDePoires from "../../toppings/fruit/lamelles-de-poires";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { Bow } from "../parts/bow";

const RADIUS = 275;
const LEVEL = 186;

function Ribbon({ colour }: { colour: string }): VNode {
  return (
    <At at={[0, -62]}>
      <path d={roundWall(RADIUS + 26, 38)} fill={wallFill(colour)} />
      <Bow at={onEllipse(RADIUS + 26, 104, [0, -20])} colour={colour} scale={1.4} />
    </At>
  );
}

export default function CharlotteAuxPoires({ palette }: HeroProps): VNode {
  return (
    <At at={[535, 515]}>
      <Plate radius={430} />
      <At scale={1.12}>
        <Shadow rx={RADIUS + 8} opacity={0.5} />
        <Palisade radius={RADIUS} colour="#ecc07a" count={22}>
          <Cylinder radius={RADIUS - 10} height={LEVEL} colour={COLOURS.ivoire} />
          <lamellesDePoires.Over
            surface={round(RADIUS - 26, { at: [0, -LEVEL] })}
            progress={1}
            variant={0}
          />
        </Palisade>
        <Ribbon colour={palette.thread} />
      </At>
    </At>
  );
}
