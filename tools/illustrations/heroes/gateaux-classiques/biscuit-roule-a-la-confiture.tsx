import type { VNode } from "preact";
import { alongCake, type CakeLie } from "../../forms/cakes/lengthwise";
import { onRoll, ROLL_RADIUS, RollFace, SpongeRoll } from "../../forms/cakes/sponge-roll";
import { SugarVeil } from "../../forms/cakes/sugar-veil";
import { At, Flat } from "../../kit/at";
import { Board } from "../../kit/boards";
import { Cylinder } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { scaled } from "../../kit/maths";
import { Texture } from "../../kit/texture";
import { LooseStrawberry } from "../../toppings/fruit/strawberry";

const LIE: CakeLie = { halfLength: 185, turn: -50 };
const ROLL = { sponge: "#e9b866", filling: "#c9282f" };
const SLICE_THICKNESS = 36;

function Slice({ turn }: { turn: number }): VNode {
  return (
    <g>
      <Shadow rx={ROLL_RADIUS * 0.95} opacity={0.5} />
      <Texture of="crust">
        <Cylinder radius={ROLL_RADIUS - 1} height={SLICE_THICKNESS} colour={ROLL.sponge} />
      </Texture>
      <Flat at={[0, -SLICE_THICKNESS]} turn={turn}>
        <RollFace at={scaled(onRoll(0, 0), -1)} {...ROLL} />
      </Flat>
    </g>
  );
}

export default function BiscuitRoule(): VNode {
  return (
    <g>
      <Board at={[540, 478]} halfWidth={475} halfDepth={430} />

      <At at={[660, 478]} scale={1.2}>
        <SpongeRoll lie={LIE} {...ROLL} />
        <SugarVeil
          at={alongCake(LIE, 0.02, onRoll(ROLL_RADIUS, 300))}
          turn={-31}
          rx={150}
          ry={50}
        />
      </At>
      <At at={[245, 490]} scale={1.12}>
        <Slice turn={180} />
      </At>
      <At at={[335, 606]} scale={1.2}>
        <Slice turn={0} />
      </At>
      <LooseStrawberry at={[770, 628]} shape={2} />
    </g>
  );
}
