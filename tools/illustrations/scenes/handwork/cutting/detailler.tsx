import type { VNode } from "preact";
import { Hand } from "../../../kit/hand";
import type { Point } from "../../../kit/maths";
import { add, cos, polar, sin, times } from "../../../kit/maths";
import { circle, fluted } from "../../../kit/outlines";
import { pointOn } from "../../../kit/surface";
import { CHEF_KNIFE, PARING_KNIFE, SERRATED_KNIFE } from "../../../utensils/knives";
import { PASTRY_WHEEL } from "../../../utensils/pastry-wheel";
import { SCISSORS } from "../../../utensils/scissors";
import { TRIANGLE } from "../../../utensils/scrapers";
import type { FormName } from "../../../vocabulary/forms";
import type { Scene, SceneProps } from "../../scene";
import { Bench, byUtensil, isForm, onBench, showing, uses } from "../bench";
import { closeUp } from "../close-up";
import { Motion, Working } from "../hands";
import { Cut, Dividing } from "./cut";
import type { Stock } from "./stock";
import { cutFrom } from "./stock";

const CUTTERS: Partial<Record<FormName, Point[]>> = {
  ronds: fluted(84, 16, 7),
  palets: circle(84),
  étoiles: times(10, (index) => polar(index % 2 === 0 ? 92 : 46, index * 36 - 90)),
  losanges: [
    [92, 0],
    [0, 72],
    [-92, 0],
    [0, -72],
  ],
  calissons: times(36, (index) => [
    90 * cos(index * 10),
    52 * sin(index * 10) * Math.abs(sin(index * 10)),
  ]),
  cœurs: times(48, (index) => {
    const angle = index * 7.5;
    return [
      86 * sin(angle) ** 3,
      -70 * cos(angle) + 27 * cos(2 * angle) + 11 * cos(3 * angle) + 5 * cos(4 * angle),
    ];
  }),
};

const STOCKS: Partial<Record<FormName, Stock>> = {
  billes: "ball",
  boules: "ball",
  bûchettes: "log",
  damiers: "log",
  palets: "log",
  palmiers: "log",
  cubes: "slab",
  carrés: "sheet",
  rectangles: "sheet",
  losanges: "sheet",
  langues: "sheet",
};

function cutterOf(props: SceneProps): Point[] | undefined {
  const isStamped = uses(props, "emporte-piece", "cercles-a-tartelettes");
  return props.subject && isStamped ? CUTTERS[props.subject.name] : undefined;
}

function Blade({ props, on }: { props: SceneProps; on: Point }): VNode {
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

export default {
  draw: (props) => {
    const cutter = cutterOf(props);
    const stock = cutter ? "sheet" : props.subject && STOCKS[props.subject.name];
    const { art, top, workPoint } = onBench(
      stock ? showing(props, cutFrom(stock, props, cutter)) : closeUp(props),
    );
    const isTrimmed = isForm(props, "tarte fine", "galette", "disques");
    return (
      <Bench {...props}>
        {art}
        {cutter ? (
          <Stamping on={workPoint} />
        ) : (
          <Blade
            props={props}
            on={
              isTrimmed ? pointOn(top, polar(1.06, isForm(props, "disques") ? 130 : 60)) : workPoint
            }
          />
        )}
      </Bench>
    );
  },
} satisfies Scene;
