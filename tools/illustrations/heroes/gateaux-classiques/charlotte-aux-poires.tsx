import type { VNode } from "preact";
import { Palisade } from "../../forms/cakes/palisade";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Cylinder, roundWall } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { ORIGIN } from "../../kit/maths";
import { ballFill, lit, wallFill } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { onEllipse } from "../../kit/projection";
import { round } from "../../kit/surface";
import lamellesDePoires from "../../toppings/fruit/lamelles-de-poires";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";

const RADIUS = 275;
const LEVEL = 186;

function Ribbon({ colour }: { colour: string }): VNode {
  const loop = (
    <g>
      <path d="M-4 4C-22 30-40 52-62 70L-38 68-30 88C-12 62 0 34 6 6Z" fill={darken(colour, 0.1)} />
      <path d="M0 0C-30-44-92-52-94-14-96 22-40 22 0 0Z" fill={ballFill(lit(colour, 0.2))} />
      <path d="M-6 0C-36-16-70-18-74-8-70 4-36 6-6 0Z" fill={darken(colour, 0.35)} />
    </g>
  );
  return (
    <At at={[0, -62]}>
      <path d={roundWall(RADIUS + 26, 38)} fill={wallFill(colour)} />
      <At at={onEllipse(RADIUS + 26, 104, [0, -20])}>
        {loop}
        <At mirror>{loop}</At>
        <path d={dot(ORIGIN, 15, 18)} fill={ballFill(colour)} />
      </At>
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
