import type { Figure } from "../../figure";
import { roundWall } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { lerp } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { metalFill } from "../../kit/paint";
import { type Band, Prism } from "../../kit/prism";
import { pointOn, round } from "../../kit/surface";
import { TIN_LIP } from "../../kit/tin-colours";
import type { FormProps, SolidForm } from "../form";
import { coloursOf, splitBody, Toppings } from "../layers";
import { FINGER, Palisade } from "./palisade";

const RADIUS = 275;
const FINGERS = 22;
const BASE_HEIGHT = 36;
const FILLED_HEIGHT = 178;
const RING_HEIGHT = 110;

function draw({ layers, place }: FormProps): Figure {
  const [fingers, ...inside] = splitBody(layers, "biscuit");
  const [cream, lid] = coloursOf(inside);
  const level = cream ? lerp(BASE_HEIGHT, FILLED_HEIGHT, cream.progress) : BASE_HEIGHT;
  const top = round(RADIUS - 26, { at: [0, -level] });
  const filling: Band = {
    colour: (lid ?? cream ?? fingers).colour,
    height: level,
    texture: cream && !lid ? undefined : "sponge",
  };
  const art = (
    <g>
      <Shadow rx={RADIUS + 10} opacity={0.5} />
      <Palisade radius={RADIUS} colour={fingers.colour} count={FINGERS}>
        <Prism outline={circle(RADIUS - 12)} bands={[filling]} />
        <Toppings layers={inside.slice(lid ? inside.indexOf(lid) : 0)} surface={top} />
      </Palisade>
      {place === "cercle" && (
        <path
          d={roundWall(RADIUS + 30, RING_HEIGHT)}
          fill={metalFill()}
          stroke={TIN_LIP}
          stroke-width={3}
        />
      )}
    </g>
  );
  return {
    art,
    footprint: round(RADIUS + 32),
    height: FINGER.height,
    top,
    workPoint: pointOn(top, [0.1, cream ? 0 : -0.6]),
  };
}

export default {
  kind: "solid",
  usualPlace: "assiette",
  tins: ["cercle"],
  draw,
} satisfies SolidForm;
