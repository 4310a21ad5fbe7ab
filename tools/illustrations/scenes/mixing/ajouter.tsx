import type { VNode } from "preact";
import { Dust, fallOf, Stream } from "../../forms/mixtures/falling";
import { PowderHeap } from "../../forms/mixtures/powder-heap";
import { Aside } from "../../ingredients/aside";
import type { Ingredient } from "../../ingredients/ingredient";
import { At } from "../../kit/at";
import { Hand } from "../../kit/hand";
import { Shadow } from "../../kit/light";
import { add, along, ORIGIN, type Point } from "../../kit/maths";
import { pointOn } from "../../kit/surface";
import { Table } from "../../kit/table";
import type { PieceProps } from "../../toppings/topping";
import { levelSpoon } from "../../utensils/level-spoon";
import { Tipped } from "../../utensils/tipped";
import { Wielding } from "../../utensils/tool";
import type { Scene, SceneProps } from "../scene";
import { stage } from "../stage";
import { LOW_BOX } from "./stirring";

type Addition = { id?: string; colour: string } & (
  | { falls: "liquid" | "powder" }
  | Pick<Extract<Ingredient, { falls: "pieces" }>, "falls" | "Piece">
);

/** Salt, spices and raising agents go in by the pinch. */
const SEASONING = /^(fleur-de-)?sel$|moulue?$|muscade|epices|levure-chimique|bicarbonate/;
/** Extracts and spirits go in by the spoonful. */
const FLAVOURING = /^extrait|^eau-de-|rhum|kirsch|liqueur/;

/** From where the addition lands. */
const LIP: Point = [62, -185];
const IN_THE_BOWL: Point[] = [
  [20, 16],
  [-34, 20],
  [4, 48],
  [-78, 34],
];
const LANDED: Point[] = [
  [34, 6],
  [-36, 20],
];

function Tumbling({ Piece, enamel }: { Piece(props: PieceProps): VNode; enamel: string }): VNode {
  return (
    <g>
      <Tipped pourer="bowl" lip={LIP} enamel={enamel}>
        {IN_THE_BOWL.map((at, index) => (
          <At at={at}>
            <Piece variant={index} />
          </At>
        ))}
      </Tipped>
      {LANDED.map((at, index) => (
        <At at={at} scale={0.9}>
          <Shadow rx={30} ry={11} opacity={0.2} />
          <Piece variant={index} />
        </At>
      ))}
      {[0.36, 0.74].map((share, index) => (
        <At at={along(fallOf(LIP, ORIGIN), share)} turn={index * 50 - 30} scale={0.9}>
          <Piece variant={index + 2} />
        </At>
      ))}
    </g>
  );
}

function Pinch({ colour }: { colour: string }): VNode {
  const fingertips: Point = [8, -150];
  return (
    <g>
      <PowderHeap colour={colour} scale={0.18} />
      <Dust from={fingertips} to={[0, -12]} colour={colour} width={6} spread={34} />
      <Hand pose="pinch" at={fingertips} turn={14} scale={0.8} />
    </g>
  );
}

function Spoonful({ colour }: { colour: string }): VNode {
  const lip: Point = [24, -130];
  return (
    <g>
      <Wielding tool={levelSpoon(colour)} on={lip} slant={-20} scale={0.8} />
      <Stream from={lip} to={ORIGIN} colour={colour} width={11} />
    </g>
  );
}

/** It comes from a hand on the right, and lands on the origin. */
function GoingIn({ addition, enamel }: { addition: Addition; enamel: string }): VNode {
  if (addition.falls === "pieces") return <Tumbling Piece={addition.Piece} enamel={enamel} />;
  const { id = "", colour } = addition;
  if (SEASONING.test(id)) return <Pinch colour={colour} />;
  if (FLAVOURING.test(id)) return <Spoonful colour={colour} />;
  return (
    <g>
      <Tipped pourer="bowl" lip={LIP} enamel={enamel} colour={colour} />
      {addition.falls === "liquid" ? (
        <Stream from={LIP} to={ORIGIN} colour={colour} width={32} />
      ) : (
        <g>
          <PowderHeap colour={colour} scale={0.46} />
          <Dust from={LIP} to={[0, -40]} colour={colour} spread={64} />
        </g>
      )}
    </g>
  );
}

/** Eggs go in beaten, since a bowlful of yolks would belie a step that asks for one. */
function asPoured(addition: Addition): Addition {
  return addition.id === "oeuf" ? { colour: addition.colour, falls: "liquid" } : addition;
}

/** A step that marks no ingredient adds something made earlier: the subject's last layer. */
function additionsOf({ ingredients, subject }: SceneProps): Addition[] {
  const last = subject?.layers.at(-1);
  if (ingredients.length > 0 || !last) return ingredients.map(asPoured);
  const { colour } = last;
  if (last.kind === "topping")
    return [
      last.Piece ? { colour, falls: "pieces", Piece: last.Piece } : { colour, falls: "powder" },
    ];
  return [{ colour, falls: last.name === "farine" ? "powder" : "liquid" }];
}

function draw(props: SceneProps): VNode {
  const { palette, place, ingredients } = props;
  const { art, top, rim } = stage(props, LOW_BOX);
  // The stand mixer's column is where the left hand would be.
  const inHand = additionsOf(props).slice(0, place.name === "robot" ? 1 : 2);
  const landing = { ...(rim ?? top), at: add(top.at, [0, -6]) };
  return (
    <g>
      <Table palette={palette} />
      {art}
      {inHand.map((addition, index) => (
        <At at={pointOn(landing, [index === 0 ? 0.27 : -0.27, 0])} mirror={index > 0}>
          <GoingIn addition={addition} enamel={palette.enamel} />
        </At>
      ))}
      <Aside
        isLeftTaken={props.place.name === "robot"}
        ingredients={ingredients.length === 1 ? ingredients : ingredients.slice(inHand.length)}
        palette={palette}
      />
    </g>
  );
}

export default { usualPlaces: { none: "cul-de-poule" }, draw } satisfies Scene;
