import type { VNode } from "preact";
import type { Box } from "../../../figure";
import { movedFigure } from "../../../figure";
import { At } from "../../../kit/at";
import { dim, lighten } from "../../../kit/colour";
import type { Point } from "../../../kit/maths";
import { add, clamp, lerp, ORIGIN, scaled } from "../../../kit/maths";
import { circle, rectangle, turned } from "../../../kit/outlines";
import { linear, STEEL } from "../../../kit/paint";
import { polygon } from "../../../kit/paths";
import { projectAll } from "../../../kit/projection";
import type { Surface } from "../../../kit/surface";
import { inset } from "../../../kit/surface";
import assiette from "../../../places/assiette";
import grille from "../../../places/grille";
import papier from "../../../places/papier";
import type { DrawnPlace } from "../../../places/place";
import { LINING } from "../../../places/trough";
import { MetalWall } from "../../../utensils/metal-wall";
import type { TinShape } from "../../../utensils/tin-shapes";
import { TIN_SHAPES } from "../../../utensils/tin-shapes";
import type { ColourName } from "../../../vocabulary/colours";
import type { FormName } from "../../../vocabulary/forms";
import { TRAYS } from "../../../vocabulary/places";
import type { SceneProps } from "../../scene";
import { stage } from "../../stage";
import { isForm, pieceOf, uses } from "../../step-facts";
import { aloneOf, atTheBench, onBench, partlyLaid, showing } from "../bench";
import { sizedAt } from "../close-up";
import { BothHands, Motion, Touching } from "../hands";
import { drawEmptyTin } from "./empty-tin";
import { LiftedMould } from "./lifted-mould";
import { LiftedSheet } from "./lifted-sheet";

const UNDER_THE_TIN: Box = { centre: [540, 560], width: 900, height: 440 };
const BEFORE_THE_TIN: Box = { centre: [560, 540], width: 780, height: 420 };
const ALL_BUT_DONE = 0.99;
const GAP = 76;
const CRUSTS: ColourName[] = ["blond", "doré", "brun doré", "caramel", "cacao"];
/** Their tops would be crushed if they were turned out upside down. */
const DOMED_LOAVES: FormName[] = ["nanterre", "brioche feuilletée"];

const TINS: Partial<Record<FormName, TinShape>> = {
  "brioche feuilletée": TIN_SHAPES["moule-a-cake"],
  "brioches à tête": TIN_SHAPES["moules-a-brioche"],
  cannelés: TIN_SHAPES["moules-a-canneles"],
  "demi-œufs": TIN_SHAPES["moule-a-oeufs"],
  lingots: TIN_SHAPES["moule-a-financiers"],
  madeleines: TIN_SHAPES["moule-a-madeleines"],
  nanterre: TIN_SHAPES["moule-a-cake"],
};

/** Where the pastry ends up, since a note may name the tin that it leaves. */
function landingOf(props: SceneProps): DrawnPlace {
  if (props.place.kind === "support") return props.place;
  if (props.place.name === "cadre") return { name: "papier", ...papier };
  return uses(props, "grille") || pieceOf(props)
    ? { name: "grille", ...grille }
    : { name: "assiette", ...assiette };
}

/** What has a crust leaves its tin hot. A set cream leaves it cold. */
function isHot({ subject }: SceneProps): boolean {
  return CRUSTS.some((name) => name === subject?.layers[0]?.name);
}

function liftedTin(props: SceneProps): TinShape {
  return TIN_SHAPES[isForm(props, "petits gâteaux") ? "ramequins" : "moule-a-manque"];
}

function openingOver({ shape, halfWidth, halfDepth, turn }: Surface): Point[] {
  return shape === "round"
    ? circle(halfWidth + 4)
    : turned(rectangle(halfWidth, halfDepth, 10), turn);
}

/** A ring, or a tin upside down, rising off what it has shaped. */
function Lifting({ props, isRing }: { props: SceneProps; isRing: boolean }): VNode {
  const food = pieceOf(props) ? sizedAt(aloneOf(props), ORIGIN, 190) : aloneOf(props);
  const { art, top } = stage(showing(props, { ...food, top: food.footprint }), UNDER_THE_TIN);
  const height = (food.height * top.halfWidth) / food.footprint.halfWidth;
  const depth = clamp(height * 0.8, 50, 130);
  const { colour, floor } = liftedTin(props);
  const outline = openingOver(top).map((point) => scaled(point, isRing ? 1 : floor));
  const mouth = add(top.at, [0, -Math.min(250, height + (isRing ? GAP : GAP * 1.6))]);
  const reach = Math.max(...outline.map(([x]) => x)) / (isRing ? 1 : lerp(1, floor, 0.4));
  return (
    <g>
      {art}
      <At at={mouth}>
        <MetalWall
          outline={outline}
          height={depth}
          foot={isRing ? 1 : 1 / floor}
          colour={isRing ? STEEL : colour}
        />
        {!isRing && (
          <path
            d={polygon(projectAll(outline, depth))}
            fill={linear(
              [
                [0, lighten(colour, 0.5)],
                [1, dim(colour, 0.1)],
              ],
              40,
            )}
          />
        )}
        <BothHands
          pose="hold"
          left={[-reach, -depth * 0.55]}
          right={[reach, -depth * 0.55]}
          turn={8}
          isGloved={uses(props, "gants-epais") || (!isRing && isHot(props))}
        />
      </At>
      <Motion from={[980, 600]} by={[0, -120]} />
    </g>
  );
}

function Emptying(props: SceneProps): VNode {
  const shape = (props.subject && TINS[props.subject.name]) ?? TIN_SHAPES["moule-a-muffins"];
  // Cannelés and brioches are turned out straight from the oven.
  const isGloved = isForm(props, "cannelés", ...DOMED_LOAVES) || uses(props, "gants-epais");
  const { art, workPoint } = stage(partlyLaid(props, ALL_BUT_DONE), BEFORE_THE_TIN);
  return (
    <g>
      {movedFigure(drawEmptyTin(shape, {}), [300, 220], 0.58).art}
      {art}
      <Touching
        isGloved={isGloved}
        pose="hold"
        at={add(workPoint, [30, 0])}
        turn={-10}
        scale={0.8}
      />
      <Motion from={[70, 370]} by={[90, 110]} bow={-26} />
    </g>
  );
}

function PeelingThePaper(props: SceneProps): VNode {
  const { art, top } = onBench(props);
  return (
    <g>
      {art}
      <LiftedSheet over={inset(top, -20)} colour={LINING} opacity={0.94} laid={0.45} />
      <Motion from={add(top.at, [130, -200])} by={[-200, 20]} bow={34} />
    </g>
  );
}

function Handwork(props: SceneProps): VNode {
  const landed = { ...props, place: landingOf(props) };
  const isRing = ["cercle", "cadre", ...TRAYS].includes(props.place.name);
  if (isForm(props, "feuille")) return <PeelingThePaper {...props} />;
  if (isForm(props, "kouglof")) return <LiftedMould {...landed} />;
  const staysUpright = pieceOf(props) !== undefined || isForm(props, ...DOMED_LOAVES);
  return staysUpright && props.place.name === "moule" ? (
    <Emptying {...landed} />
  ) : (
    <Lifting props={landed} isRing={isRing} />
  );
}

export default atTheBench(Handwork);
