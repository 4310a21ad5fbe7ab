import type { VNode } from "preact";
import { coloursOf } from "../../forms/layers";
import { Aside } from "../../ingredients/aside";
import { clamp, type Point } from "../../kit/maths";
import { Table } from "../../kit/table";
import { type PourerName, Tipped } from "../../utensils/tipped";
import { COLOURS } from "../../vocabulary/colours";
import type { Scene, SceneProps } from "../scene";
import { applying, stage } from "../stage";
import { Stream } from "./falling";
import { LOW_BOX } from "./stirring";

/** Milk, syrups and caramels come straight off the hob. */
const HEATED: readonly string[] = [
  COLOURS.lait,
  COLOURS.eau,
  COLOURS.miel,
  COLOURS.caramel,
  COLOURS["caramel clair"],
  COLOURS.noisette,
  COLOURS.beurre,
];
const DROP = 185;
const HIGHEST_LIP = 200;

function pourerOf({ step, place }: SceneProps, colour: string): PourerName {
  if (step.utensilIds.includes("louche")) return "ladle";
  return HEATED.includes(colour) && place.name !== "casserole" ? "saucepan" : "bowl";
}

function draw(props: SceneProps): VNode {
  const { palette, subject, ingredients } = props;
  const layers = subject?.layers ?? [];
  const { art, workPoint } = stage(layers.length > 1 ? applying(props, 0.65) : props, LOW_BOX);
  const colour =
    (coloursOf(layers).at(-1) ?? layers.at(-1) ?? ingredients[0])?.colour ?? COLOURS.eau;
  const [x, y] = workPoint;
  const lip: Point = [x + 58, clamp(y - DROP, HIGHEST_LIP, y - DROP / 2)];
  return (
    <g>
      <Table palette={palette} />
      {art}
      <Tipped pourer={pourerOf(props, colour)} lip={lip} enamel={palette.enamel} colour={colour} />
      <Stream from={lip} to={workPoint} colour={colour} />
      <Aside ingredients={ingredients} palette={palette} />
    </g>
  );
}

export default { usualPlaces: { none: "cul-de-poule" }, draw } satisfies Scene;
