import type { VNode } from "preact";
import { clip } from "../../../kit/paint";
import { pathOf, pointOn } from "../../../kit/surface";
import type { DrawnPlace } from "../../../places/place";
import plaque from "../../../places/plaque";
import plaqueNue from "../../../places/plaque-nue";
import { SILICONE } from "../../../places/silicone-mat";
import { LINING } from "../../../places/trough";
import type { TinShape } from "../../../utensils/tin-shapes";
import { RING_SHAPES, TIN_SHAPES } from "../../../utensils/tin-shapes";
import { TRAYS } from "../../../vocabulary/places";
import type { SceneProps } from "../../scene";
import { byUtensil, uses } from "../../step-facts";
import { atTheBench, onBench, showing, WORKTOP } from "../bench";
import { BothHands } from "../hands";
import { Acetate } from "./acetate";
import { drawEmptyTin, Greased } from "./empty-tin";
import { Greasing } from "./greasing";
import { LiftedSheet } from "./lifted-sheet";
import { WrappedCone } from "./wrapped-cone";

const PAPER = { colour: LINING, opacity: 1 };
const PLASTIC = { colour: "#eef4f6", opacity: 0.5 };
const SHEETS = {
  "feuille-guitare": PLASTIC,
  "film-alimentaire": PLASTIC,
  "tapis-de-cuisson": { colour: SILICONE, opacity: 1 },
};

function LiningTin({ props, shape }: { props: SceneProps; shape: TinShape }): VNode {
  const [fat, dust] = props.ingredients;
  const isRing = props.place.name !== "moule";
  const floor = isRing || uses(props, "papier-cuisson") ? LINING : undefined;
  const walls = isRing || fat ? undefined : floor;
  const place: DrawnPlace = isRing ? { name: "plaque", ...plaque } : WORKTOP;
  const { art, top, workPoint } = onBench(
    showing(
      { ...props, place },
      drawEmptyTin(shape, { fat: fat?.colour, dust: dust?.colour, floor, walls }),
    ),
  );
  if (uses(props, "ruban-d-acetate"))
    return (
      <g>
        {art}
        <Acetate rim={top} />
      </g>
    );
  return (
    <g>
      {art}
      {floor && !fat ? (
        <BothHands
          pose="pinch"
          left={pointOn(top, [-0.84, 0.1])}
          right={pointOn(top, [0.84, -0.1])}
        />
      ) : (
        <Greasing props={props} on={workPoint} />
      )}
    </g>
  );
}

function LiningFlat(props: SceneProps): VNode {
  const [fat, dust] = props.ingredients;
  const { art, top, rim, workPoint } = onBench(
    TRAYS.includes(props.place.name)
      ? { ...props, place: { name: "plaque nue", ...plaqueNue } }
      : props,
  );
  if (!fat)
    return (
      <g>
        {art}
        <LiftedSheet over={rim ?? top} laid={0.56} {...(byUtensil(props, SHEETS) ?? PAPER)} />
      </g>
    );
  return (
    <g>
      {art}
      <g clip-path={clip(pathOf(rim ?? top))}>
        <Greased surface={rim ?? top} fat={fat.colour} dust={dust?.colour} />
      </g>
      <Greasing props={props} on={workPoint} />
    </g>
  );
}

function Handwork(props: SceneProps): VNode {
  const { name } = props.place;
  if (uses(props, "cone-de-presentation")) return <WrappedCone />;
  if (name === "moule")
    return (
      <LiningTin
        props={props}
        shape={byUtensil<TinShape>(props, TIN_SHAPES) ?? TIN_SHAPES["moule-a-manque"]}
      />
    );
  if (name === "cercle" || name === "cadre")
    return (
      <LiningTin
        props={props}
        shape={
          byUtensil<TinShape>(props, RING_SHAPES) ??
          RING_SHAPES[name === "cadre" ? "cadre-a-patisserie" : "cercle-a-tarte"]
        }
      />
    );
  return <LiningFlat {...props} />;
}

export default atTheBench(Handwork, { none: "moule" });
