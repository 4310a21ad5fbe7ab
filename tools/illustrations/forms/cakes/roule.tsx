import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { darken } from "../../kit/colour";
import { lerp, sample, times } from "../../kit/maths";
import { lit } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { pointOn, raised, rectangular, type Surface } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { coloursOf, splitBody, Toppings } from "../layers";
import { alongCake, type CakeLie } from "./lengthwise";
import { onRoll, ROLL_RADIUS, SpongeRoll } from "./sponge-roll";

const LIE: CakeLie = { halfLength: 320, turn: -36 };
const FOOTPRINT = rectangular(LIE.halfLength, ROLL_RADIUS, { turn: LIE.turn });
const HEIGHT = -onRoll(ROLL_RADIUS, 270)[1];
const TOP: Surface = {
  ...raised(FOOTPRINT, HEIGHT - 14),
  halfWidth: LIE.halfLength - 16,
  halfDepth: ROLL_RADIUS * 0.55,
};

/** The furrows that a fork leaves along a log. */
function Bark({ colour, progress }: { colour: string; progress: number }): VNode {
  const random = seeded("bark");
  const furrows = times(Math.round(17 * progress), (index) =>
    taper(
      sample(8, (share) =>
        alongCake(
          LIE,
          lerp(-0.97, 0.98, share),
          onRoll(ROLL_RADIUS, 245 + index * 9 + random.around(3)),
        ),
      ),
      6,
      1,
    ),
  ).join("");
  return (
    <g>
      <path d={furrows} transform="translate(1 4)" fill={lit(colour, 0.45)} />
      <path d={furrows} fill={darken(colour, 0.45)} />
    </g>
  );
}

function draw({ layers }: FormProps): Figure {
  const [sponge, ...others] = splitBody(layers, "biscuit");
  const [filling, coat] = coloursOf(others);
  const bark = others.find(({ name }) => name === "rayures");
  const art = (
    <g>
      <SpongeRoll
        lie={LIE}
        sponge={sponge.colour}
        filling={filling?.colour ?? darken(sponge.colour, 0.15)}
        coat={coat?.colour}
      />
      {bark && <Bark colour={(coat ?? sponge).colour} progress={bark.progress} />}
      <Toppings layers={others.filter((layer) => layer !== bark)} surface={TOP} />
    </g>
  );
  return { art, footprint: FOOTPRINT, height: HEIGHT, top: TOP, workPoint: pointOn(TOP, [0.1, 0]) };
}

export default { kind: "solid", usualPlace: "planche", draw } satisfies SolidForm;
