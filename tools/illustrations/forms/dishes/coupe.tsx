import type { ComponentChildren, VNode } from "preact";
import type { Figure } from "../../figure";
import { At } from "../../kit/at";
import { ORIGIN } from "../../kit/maths";
import { mouthOf, profileOf, radiusAt } from "../../kit/profile";
import { inset, movedSurface, pointOn, round } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { type ColourLayer, coloursOf } from "../layers";
import mousse from "../mixtures/mousse";
import { Sheen } from "../mixtures/wet";
import { LayersOn } from "../spread";
import { Glass } from "./glass";
import { CreamStratum } from "./stratum";

const FOOTED_BOWL = profileOf({ 0: 84, 5: 80, 12: 24, 34: 18, 44: 90, 72: 152, 122: 170 });
const ZOOM = 2.2;
const [FLOOR, LEVEL] = [46, 108];
const CREAM = round(radiusAt(FOOTED_BOWL, LEVEL) - 4, { at: [0, -LEVEL], scale: 0.75 });

/** The level of the cream, in a bowl that stands on the origin. */
export const COUPE_TOP = movedSurface(CREAM, ORIGIN, ZOOM);

/** A footed glass bowl of cream, under its children. */
export function ServingBowl({
  colour,
  children,
}: {
  colour?: string;
  children: ComponentChildren;
}): VNode {
  return (
    <At scale={ZOOM}>
      <Glass profile={FOOTED_BOWL} heaped={<At scale={1 / ZOOM}>{children}</At>}>
        {colour && <CreamStratum profile={FOOTED_BOWL} from={FLOOR} to={LEVEL} colour={colour} />}
      </Glass>
    </At>
  );
}

/** A custard lies level and shines. Anything else served this way is whipped. */
function Top({ body }: { body: ColourLayer }): VNode {
  if (body.name === "vanille") return <Sheen colour={body.colour} surface={COUPE_TOP} />;
  return <mousse.Fill layers={[body]} surface={COUPE_TOP} />;
}

function draw({ layers }: FormProps): Figure {
  const [body] = coloursOf(layers);
  const { radius, height } = mouthOf(FOOTED_BOWL);
  const art = (
    <ServingBowl colour={body?.colour}>
      {body && <Top body={body} />}
      <LayersOn layers={layers.filter((layer) => layer !== body)} surface={inset(COUPE_TOP, 30)} />
    </ServingBowl>
  );
  return {
    art,
    footprint: round(radius * ZOOM, { halfDepth: radius * ZOOM * 0.6 }),
    height: (height + radius * 0.2) * ZOOM,
    top: COUPE_TOP,
    workPoint: pointOn(COUPE_TOP, [0.1, 0]),
  };
}

export default { kind: "solid", usualPlace: "plan de travail", draw } satisfies SolidForm;
