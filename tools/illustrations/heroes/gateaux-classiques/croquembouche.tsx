import type { VNode } from "preact";
import { CARAMEL } from "../../forms/choux/cap";
import { Croquembouche } from "../../forms/choux/piece-montee";
import { HalfPuff, Puff } from "../../forms/choux/puff";
import { At } from "../../kit/at";
import { lerp, sample, sin } from "../../kit/maths";
import { taper } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { arc } from "../../kit/projection";
import { COLOURS } from "../../vocabulary/colours";

const CUSTARD = { colour: COLOURS.vanille, seeds: COLOURS["café noir"] };

/** What the caramel spins as it cools, wound round the cone. */
const THREADS = sample(11, (share) => {
  const slant = sin(share * 1450) * 0.22;
  const turn = arc(lerp(216, 84, share), -8, 188, [0, lerp(-110, -410, share)]);
  return taper(
    turn.map(([x, y]) => [x, y + x * slant]),
    1.5,
    0.6,
  );
}).join("");

export default function CroquemboucheOnItsPlatter(): VNode {
  return (
    <g>
      <At at={[556, 606]} scale={0.98}>
        <Plate radius={340} />
        <Croquembouche colour={COLOURS.doré} icing={CARAMEL} />
        <path d={THREADS} fill="#ffe3a0" fill-opacity={0.85} />
      </At>
      <Puff at={[126, 630]} scale={0.62} variant={0} icing={CARAMEL} />
      <HalfPuff at={[196, 694]} scale={0.62} variant={1} cream={CUSTARD} />
    </g>
  );
}
