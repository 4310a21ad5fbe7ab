import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { coloursOf } from "../../forms/layers";
import { Stream } from "../../forms/mixtures/falling";
import { Aside } from "../../ingredients/aside";
import { At } from "../../kit/at";
import { add, clamp, type Point, scaled } from "../../kit/maths";
import { Table } from "../../kit/table";
import { type PourerName, Tipped } from "../../utensils/tipped";
import { COLOURS } from "../../vocabulary/colours";
import type { Scene, SceneProps, Setting } from "../scene";
import { applying, stage } from "../stage";
import { isForm, layersOf, uses } from "../step-facts";
import { beaterFor, CHURN, Churning } from "./churning";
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
/** A step that measures one of these out pours it as it comes, unheated. */
const DAIRY = ["lait-entier", "creme-liquide-entiere"];
const DROP = 185;
const HIGHEST_LIP = 230;
const MIXER_SHIFT: Point = [-20, 90];
const MIXER_SCALE = 0.86;

function pourerOf(props: SceneProps, colour: string): PourerName {
  const { step, place } = props;
  if (uses(props, "louche")) return "ladle";
  if (step.ingredientIds.some((id) => DAIRY.includes(id))) return "bowl";
  const isHot =
    uses(props, "casserole") || HEATED.includes(colour) || isForm(props, "sirop", "tasses");
  return isHot && place.name !== "casserole" ? "saucepan" : "bowl";
}

/** Syrup goes down the side of the bowl while the stand mixer runs. */
function receiving(setting: Setting): Pick<Figure, "art" | "workPoint"> {
  if (setting.place.name !== "robot") return stage(setting, { ...LOW_BOX, centre: [450, 510] });
  const art = (
    <At at={MIXER_SHIFT} scale={MIXER_SCALE}>
      <Churning {...setting} beater={beaterFor(setting)} angle={180} />
    </At>
  );
  return { art, workPoint: add(MIXER_SHIFT, scaled(add(CHURN, [150, 0]), MIXER_SCALE)) };
}

function draw(props: SceneProps): VNode {
  const { palette, ingredients, place } = props;
  const layers = layersOf(props);
  const { art, workPoint } = receiving(layers.length > 1 ? applying(props, 0.65) : props);
  const poured = coloursOf(layers).at(-1) ?? layers.at(-1) ?? ingredients[0];
  const colour = poured?.colour ?? COLOURS.eau;
  const [x, y] = workPoint;
  const lip: Point = [x + 58, clamp(y - DROP, HIGHEST_LIP, y - DROP / 2)];
  return (
    <g>
      <Table palette={palette} />
      {art}
      <Tipped
        pourer={pourerOf(props, colour)}
        lip={lip}
        isGloved={uses(props, "gants-epais")}
        enamel={palette.enamel}
        colour={colour}
      />
      <Stream from={lip} to={workPoint} colour={colour} />
      <Aside ingredients={ingredients} palette={palette} isLeftTaken={place.name === "robot"} />
    </g>
  );
}

export default { usualPlaces: { none: "cul-de-poule" }, draw } satisfies Scene;
