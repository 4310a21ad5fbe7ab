import type { VNode } from "preact";
import { SHAPES } from "../../../forms/biscuits/cut/cutter-shapes";
import { At } from "../../../kit/at";
import { Hand } from "../../../kit/hand";
import type { Point } from "../../../kit/maths";
import { add, polar, scaled } from "../../../kit/maths";
import { circle } from "../../../kit/outlines";
import { pointOn } from "../../../kit/surface";
import { Cutter } from "../../../utensils/cutter";
import { CHEF_KNIFE, PARING_KNIFE, SERRATED_KNIFE } from "../../../utensils/knives";
import { PASTRY_WHEEL } from "../../../utensils/pastry-wheel";
import { SCISSORS } from "../../../utensils/scissors";
import { TRIANGLE } from "../../../utensils/scrapers";
import type { FormName } from "../../../vocabulary/forms";
import type { SceneProps } from "../../scene";
import { byUtensil, isForm, uses } from "../../step-facts";
import { atTheBench, onBench, showing } from "../bench";
import { closeUp } from "../close-up";
import { Motion, Working } from "../hands";
import { Cut, Dividing } from "./cut";
import type { Stock } from "./stock";
import { cutFrom } from "./stock";

/** The size of a cutter, for a biscuit of 1. */
const CUTTER_SCALE = 0.82;

const CUTTERS: Partial<Record<FormName, Point[]>> = {
  ronds: SHAPES.fluted[0],
  palets: SHAPES.round[0],
  étoiles: SHAPES.star[0],
  losanges: SHAPES.diamond[0],
  cœurs: SHAPES.heart[0],
  calissons: circle(1, 36).map(([x, y]) => [110 * x, 64 * y * Math.abs(y)]),
};

const STOCKS: Partial<Record<FormName, Stock>> = {
  billes: "ball",
  boules: "ball",
  bûchettes: "log",
  damiers: "log",
  palets: "log",
  palmiers: "log",
  cubes: "slab",
  pavés: "slab",
  carrés: "sheet",
  rectangles: "sheet",
  spéculoos: "sheet",
  springerle: "sheet",
  leckerlis: "sheet",
  losanges: "sheet",
  langues: "sheet",
};

/** Where the blade meets what is trimmed around its edge. */
const TRIMMED_AT: Partial<Record<FormName, Point>> = {
  "tarte fine": polar(1.06, 60),
  galette: polar(1.06, 60),
  disques: polar(1.06, 130),
  voile: [0.5, 1],
};

function cutterOf(props: SceneProps): Point[] | undefined {
  const isStamped = uses(props, "emporte-piece", "cercles-a-tartelettes");
  return props.subject && isStamped
    ? CUTTERS[props.subject.name]?.map((point) => scaled(point, CUTTER_SCALE))
    : undefined;
}

function Blade({ props, on }: { props: SceneProps; on: Point }): VNode {
  if (isForm(props, "lunettes")) return <Hollowing on={on} />;
  if (uses(props, "corne")) return <Dividing on={on} palette={props.palette} />;
  if (isForm(props, "copeaux", "éventails"))
    return <Working tool={TRIANGLE} on={add(on, [70, 0])} slant={-22} />;
  const tool = byUtensil(props, {
    roulette: PASTRY_WHEEL,
    ciseaux: SCISSORS,
    "couteau-d-office": PARING_KNIFE,
  });
  if (tool) return <Working tool={tool} on={on} slant={-34} />;
  return (
    <Cut tool={uses(props, "couteau-scie") ? SERRATED_KNIFE : CHEF_KNIFE} on={on} reach={90} />
  );
}

function Stamping({ on }: { on: Point }): VNode {
  return (
    <g>
      <Hand pose="hold" at={add(on, [24, -54])} scale={0.95} />
      <Motion from={add(on, [-130, -210])} by={[0, 100]} />
    </g>
  );
}

function Hollowing({ on }: { on: Point }): VNode {
  return (
    <g>
      <At at={on}>
        <Cutter outline={circle(62)} height={56} />
      </At>
      <Stamping on={on} />
    </g>
  );
}

export default atTheBench((props) => {
  const cutter = cutterOf(props);
  const stock = cutter ? "sheet" : props.subject && STOCKS[props.subject.name];
  const { art, top, workPoint } = onBench(
    stock ? showing(props, cutFrom(stock, props, cutter)) : closeUp(props),
  );
  const edge = props.subject && TRIMMED_AT[props.subject.name];
  return (
    <>
      {art}
      {cutter ? (
        <Stamping on={workPoint} />
      ) : (
        <Blade props={props} on={edge ? pointOn(top, edge) : workPoint} />
      )}
    </>
  );
});
