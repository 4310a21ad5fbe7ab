import type { VNode } from "preact";
import { type CakeSize, cakeTop } from "../../forms/cakes/round-cake";
import { Puddle } from "../../forms/decorations/puddle";
import { At } from "../../kit/at";
import { browning, darken, lighten } from "../../kit/colour";
import { Gloss, Glow, Shadow, Volume } from "../../kit/light";
import { add, times } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { ballFill, wallFill } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { projectAll } from "../../kit/projection";
import { round, scatterOn } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import fleurDeSel from "../../toppings/grains/fleur-de-sel";
import { Cutlery } from "../../utensils/cutlery";
import type { HeroProps } from "../hero";
import { SauceJar } from "./parts/sauce-jar";

const CARAMEL = "#bf6a1c";
const CREPES = 9;
const STACK: CakeSize = { radius: 280, topRadius: 268, height: 84, dome: 0 };
const SCOOP =
  "M-104-8C-116-84-60-138 0-138S116-84 104-8C128 6 104 28 78 26 62 46 26 38 6 44-22 48-44 34-66 32-96 36-128 10-104-8Z";
const ON_THE_SCOOP =
  "M-88-90C-66-126-32-142 0-142S70-126 90-86C98-60 98-30 84-30 70-30 78-70 58-66 42-62 54 10 32 10S26-56 6-56-4-26-22-26-26-70-44-68-48-8-68-10-66-76-88-90Z";

function Crepe({ level }: { level: number }): VNode {
  const edge = blob(
    projectAll(wobble(circle(STACK.radius, 26), 7, level), (level * STACK.height) / CREPES),
  );
  return (
    <g>
      <path d={edge} transform="translate(0 4)" fill={browning(0.62)} />
      <path d={edge} fill={wallFill(browning(0.12 + (level % 3) * 0.05))} />
    </g>
  );
}

function IceCream(): VNode {
  return (
    <g>
      <Shadow at={[0, 10]} rx={112} ry={44} />
      <Texture of="crust">
        <path d={SCOOP} fill={ballFill("#faedc8")} />
      </Texture>
      <Volume depth={5}>
        <path d={ON_THE_SCOOP} fill={ballFill(CARAMEL)} />
      </Volume>
      <Gloss
        along={[
          [-70, -94],
          [-44, -120],
          [-4, -130],
        ]}
      />
    </g>
  );
}

export default function SauceCaramel({ palette }: HeroProps): VNode {
  const top = cakeTop(STACK);
  return (
    <g>
      <SauceJar at={[885, 420]} colour={CARAMEL} ribbon={lighten(palette.thread, 0.75)} />
      <At at={[440, 510]}>
        <Plate at={[0, 22]} radius={405} />
        <Shadow rx={STACK.radius} />
        <At at={[84, 116]}>
          <Puddle radius={130} colour={CARAMEL} />
        </At>
        {times(CREPES + 1, (level) => (
          <Crepe level={level} />
        ))}
        {scatterOn(top, 70).map(({ at }, index) => (
          <Glow at={at} rx={12 + (index % 5) * 6} colour={browning(0.6)} opacity={0.55} />
        ))}
        <At at={add(top.at, [10, 22])}>
          <Puddle radius={205} colour={CARAMEL} />
          <path
            d="M0 70C30 88 52 92 54 120 56 150 60 172 40 184Q90 204 142 180C118 168 122 130 120 104 120 80 140 62 150 40Z"
            fill={darken(CARAMEL, 0.03)}
          />
          <Gloss
            along={[
              [62, 84],
              [76, 120],
              [78, 170],
            ]}
            width={4}
          />
          <fleurDeSel.Over surface={round(170)} progress={1} variant={0} />
          <At at={[-10, -34]} scale={1.12}>
            <IceCream />
          </At>
        </At>
      </At>
      <Cutlery kind="spoon" at={[930, 640]} turn={-50} />
    </g>
  );
}
