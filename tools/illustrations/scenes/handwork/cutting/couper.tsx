import type { VNode } from "preact";
import { At } from "../../../kit/at";
import { SHADOW } from "../../../kit/colour";
import { Gloss } from "../../../kit/light";
import type { Point } from "../../../kit/maths";
import { add, lerp, pointAt, sample, sin } from "../../../kit/maths";
import { circle } from "../../../kit/outlines";
import { blob, curve, dot, taper, wobble } from "../../../kit/paths";
import { pointOn, raised } from "../../../kit/surface";
import { CHEF_KNIFE, PARING_KNIFE } from "../../../utensils/knives";
import { Wielding } from "../../../utensils/tool";
import type { Scene, SceneProps } from "../../scene";
import type { Staged } from "../../stage";
import { bodyColour, isForm, uses } from "../../step-facts";
import { Bench, onBench } from "../bench";
import { closeUp } from "../close-up";
import { Motion, Touching, Working } from "../hands";
import { fallingSpots } from "../shower";
import { Overhang } from "../tins/overhang";
import { Cut, Dividing } from "./cut";

const POD = sample(
  11,
  (share): Point => [lerp(130, 800, share), lerp(540, 470, share) + 20 * sin(share * 190)],
);
const SEEDS = "#1d1008";

/** The pod is open as far as the blade has run, and its seeds gather on the point. */
function SplittingVanilla(): VNode {
  const opened = POD.slice(2, 10);
  const point = pointAt(POD, 6);
  const seeds = fallingSpots({
    from: point,
    to: add(point, [60, 60]),
    spread: 70,
    mouth: 30,
    count: 70,
  });
  return (
    <g>
      <path d={taper(POD, 52, 12)} transform="translate(5 10)" fill={SHADOW} fill-opacity={0.22} />
      <path d={taper(wobble(POD, 1.5), 50, 12)} fill="#3d2412" />
      <path d={taper(opened, 38)} fill="#8a5c34" />
      <path d={taper(wobble(POD.slice(5, 10), 2), 26)} fill={SEEDS} />
      <path d={curve(opened)} fill="none" stroke={SEEDS} stroke-width={3} />
      <Gloss along={POD.slice(1, 8).map((at) => add(at, [0, -19]))} width={2} opacity={0.3} />
      <Working tool={PARING_KNIFE} on={point} slant={-36} scale={1} />
      <path
        d={blob(wobble(circle(17, 9), 4).map((at) => add(at, add(point, [20, -6]))))}
        fill={SEEDS}
      />
      <path d={seeds.map((at) => dot(at, 1.5)).join("")} fill={SEEDS} />
      <Touching pose="point" at={pointAt(POD, 2)} turn={14} mirror />
      <Motion from={[470, 600]} by={[200, -34]} />
    </g>
  );
}

function Whole({ ingredients: [ingredient], palette }: SceneProps): VNode {
  return (
    <g>
      <At at={[430, 500]} scale={1.8}>
        {ingredient && <ingredient.Portion palette={palette} />}
      </At>
      <Cut tool={PARING_KNIFE} on={[470, 450]} slant={-22} reach={60} />
    </g>
  );
}

function Handwork({ props, staged }: { props: SceneProps; staged: Staged }): VNode {
  const { workPoint, footprint, height } = staged;
  if (props.ingredients[0]?.id === "gousse-de-vanille") return <SplittingVanilla />;
  if (!props.subject) return <Whole {...props} />;
  if (isForm(props, "tarte")) {
    const rim = raised(footprint, height);
    return (
      <g>
        <Overhang rim={rim} colour={bodyColour(props)} from={70} to={200} />
        <Wielding tool={PARING_KNIFE} on={pointOn(rim, [0.24, 0.94])} slant={-8} scale={1} />
      </g>
    );
  }
  if (uses(props, "corne")) return <Dividing on={workPoint} palette={props.palette} />;
  const isSmall = uses(props, "couteau-d-office") || isForm(props, "fruits", "panneaux");
  return (
    <g>
      <Touching
        pose="hold"
        at={add(workPoint, [isForm(props, "vrac") ? -240 : -120, 10])}
        turn={6}
        mirror
      />
      <Cut
        tool={isSmall ? { ...PARING_KNIFE, tip: [-280, 22] } : CHEF_KNIFE}
        on={add(workPoint, [10, 10])}
        reach={isSmall ? 60 : 110}
      />
    </g>
  );
}

export default {
  usualPlaces: { none: "planche" },
  draw: (props) => {
    const aside = { ...props, ingredients: props.subject ? props.ingredients : [] };
    const staged = onBench(closeUp(aside));
    return (
      <Bench {...aside}>
        {staged.art}
        <Handwork props={props} staged={staged} />
      </Bench>
    );
  },
} satisfies Scene;
