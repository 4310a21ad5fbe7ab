import type { VNode } from "preact";
import { SugarVeil } from "../../forms/cakes/baked";
import { alongCake, type Lie } from "../../forms/cakes/lengthwise";
import { onRoll, ROLL_RADIUS, RollFace, SpongeRoll } from "../../forms/cakes/sponge-roll";
import { At, Flat } from "../../kit/at";
import { Board } from "../../kit/boards";
import { Cylinder } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { scaled } from "../../kit/maths";
import { Texture } from "../../kit/texture";
import { LooseStrawberry } from "../../toppings/fruit/strawberry";

const LIE: Lie = { halfLength: 215, turn: -50 };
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
      <Board at={[540, 490]} halfWidth={465} halfDepth={370} />
      <SugarVeil at={[800, 540]} rx={170} ry={70} thickness={0.2} />
      <At at={[640, 462]} scale={1.2}>
        <SpongeRoll lie={LIE} {...ROLL} />
        <SugarVeil
          at={alongCake(LIE, 0.02, onRoll(ROLL_RADIUS, 300))}
          turn={-31}
          rx={175}
          ry={50}
        />
      </At>
      <At at={[245, 520]} scale={1.12}>
        <Slice turn={180} />
      </At>
      <At at={[330, 622]} scale={1.2}>
        <Slice turn={0} />
      </At>
      <LooseStrawberry at={[770, 628]} shape={2} />
    </g>
  );
}
