import type { VNode } from "preact";
import { type Figure, movedFigure } from "../../figure";
import { APRICOT } from "../../ingredients/fruit/abricot";
import { Fig } from "../../ingredients/fruit/figue";
import { PLUM } from "../../ingredients/fruit/quetsche";
import { WholeStoneFruit } from "../../ingredients/fruit/whole-stone-fruit";
import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { ORIGIN } from "../../kit/maths";
import { round } from "../../kit/surface";
import { leanOf, nearestFacing, shapeOf } from "../../kit/variants";
import { Cherry } from "../../toppings/fruit/cherry";
import { DriedDate, Prune } from "../../toppings/fruit/dried-fruit";
import { FigQuarter } from "../../toppings/fruit/fig";
import { PearHalf } from "../../toppings/fruit/pear";
import { ApricotHalf, QuetscheHalf } from "../../toppings/fruit/stone-fruit";
import { LooseStrawberry, STRAWBERRY_SHAPES } from "../../toppings/fruit/strawberry";
import { COLOURS } from "../../vocabulary/colours";
import { batchOf } from "../batch";
import { levelFigure } from "../figures";
import type { SolidForm } from "../form";
import { type DrawnLayer, hasLayer } from "../layers";
import { DippedCherry, DippedStrawberry, FondantCherry } from "./dipped-fruit";
import { StuffedFruit } from "./stuffed-fruit";

type FruitProps = { variant: number; coat: string | undefined; layers: readonly DrawnLayer[] };

/** Drawn on the origin with its shadow. */
type Fruit = { radius: number; height: number; Art(props: FruitProps): VNode };

const PIECE_RADIUS = 100;

function dried(fruit: "date" | "prune", Plain: typeof Prune): Fruit {
  function Art({ variant, coat, layers }: FruitProps): VNode {
    const shape = shapeOf(variant);
    return (
      <At at={[0, -14]} turn={leanOf(variant) / 3}>
        <Shadow at={[0, 14]} rx={46} ry={16} />
        {coat ? (
          <StuffedFruit
            fruit={fruit}
            shape={shape}
            paste={coat}
            scored={hasLayer(layers, "rayures")}
            sugared={hasLayer(layers, "sucre")}
          />
        ) : (
          <Plain shape={shape} />
        )}
      </At>
    );
  }
  return { radius: 54, height: 30, Art };
}

/** Every other fruit is open, since recipes only show these to cut them. */
function wholeOrCut(whole: VNode, Cut: typeof FigQuarter): Fruit {
  function Art({ variant }: FruitProps): VNode {
    if (variant % 2 === 0) return whole;
    return (
      <g>
        <Shadow at={[0, -4]} rx={38} ry={15} />
        <Cut shape={shapeOf(variant)} turn={leanOf(variant) / 3} />
      </g>
    );
  }
  return { radius: 58, height: 64, Art };
}

function CherryArt({ variant, coat }: FruitProps): VNode {
  if (coat === COLOURS.blanc) return <FondantCherry />;
  if (coat) return <DippedCherry colour={coat} />;
  return (
    <g>
      <Shadow at={[0, -2]} rx={27} ry={11} />
      <Cherry stalk turn={leanOf(variant) / 3} />
    </g>
  );
}

const STRAWBERRY: Fruit = {
  radius: 60,
  height: 52,
  Art: ({ variant, coat }) => {
    const shape = variant % STRAWBERRY_SHAPES;
    return coat ? (
      <DippedStrawberry colour={coat} shape={shape} mirror />
    ) : (
      <LooseStrawberry shape={shape} />
    );
  },
};

const FRUITS: Partial<Record<DrawnLayer["name"], Fruit>> = {
  fraises: STRAWBERRY,
  cerises: { radius: 50, height: 90, Art: CherryArt },
  "demi-poires": {
    radius: 84,
    height: 30,
    Art: ({ variant }) => (
      <g>
        <Shadow rx={78} ry={30} />
        <PearHalf facing={nearestFacing(leanOf(variant))} />
      </g>
    ),
  },
  abricots: wholeOrCut(<WholeStoneFruit {...APRICOT} />, ApricotHalf),
  quetsches: wholeOrCut(<WholeStoneFruit {...PLUM} />, QuetscheHalf),
  figues: wholeOrCut(<Fig />, FigQuarter),
  dattes: dried("date", DriedDate),
  pruneaux: dried("prune", Prune),
};

/** The outermost of the first colours that follow a fruit. */
function coatAmong(following: readonly DrawnLayer[]): string | undefined {
  return following.find(
    ({ kind }, index) => kind === "colour" && following[index + 1]?.kind !== "colour",
  )?.colour;
}

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const named = layers.flatMap(({ name }, index) => {
    const fruit = FRUITS[name];
    return fruit ? [{ fruit, coat: coatAmong(layers.slice(index + 1)) }] : [];
  });
  const chosen = named[variant % named.length];
  if (!chosen) throw new Error(`"fruits" needs one of: ${Object.keys(FRUITS).join(", ")}`);
  const { fruit, coat } = chosen;
  const art = <fruit.Art variant={variant} coat={coat} layers={layers} />;
  return movedFigure(
    levelFigure(art, round(fruit.radius), fruit.height),
    ORIGIN,
    PIECE_RADIUS / fruit.radius,
  );
}

export default {
  ...batchOf({ drawPiece, columns: 3, rows: 3 }),
  usualPlace: "planche",
} satisfies SolidForm;
