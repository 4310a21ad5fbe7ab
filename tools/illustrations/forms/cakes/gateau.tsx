import type { Figure } from "../../figure";
import { Shadow } from "../../kit/light";
import { circle } from "../../kit/outlines";
import { arc } from "../../kit/projection";
import { pointOn, round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { wallsOf } from "../../kit/walls";
import type { ColourName } from "../../vocabulary/colours";
import type { SolidForm } from "../form";
import {
  type ColourLayer,
  coloursOf,
  type DrawnLayer,
  splitBody,
  toppingHeight,
  toppingsOf,
} from "../layers";
import { LayersOn, Spread } from "../spread";
import { isBatter } from "./baked";
import { isCoating, PressedOn } from "./pressed-on";
import { type CakeSize, cakeTop, RoundCake, SHOULDER } from "./round-cake";
import { RoundTin } from "./round-tin";
import { Runs } from "./runs";

const BAKED: CakeSize = { radius: 290, topRadius: 302, height: 135, dome: 22 };
const MASKED: CakeSize = { radius: 300, topRadius: 300, height: 165, dome: 0 };
const TIN = { radius: 296, topRadius: 318, height: 122 };
const BATTER_LEVEL = 88;
const CRUMB_BORDER = 40;
const CREAMS: readonly ColourName[] = [
  "blanc",
  "lait",
  "vanille",
  "caramel",
  "café",
  "chocolat noir",
];

/** Cocoa names both a batter and its sponge, which is in its tin only in the oven. */
function isCrust(body: ColourLayer): boolean {
  return body.name !== "cacao" && !isBatter(body);
}

function inTin(layers: readonly DrawnLayer[], isInOven = false): Figure {
  const [body, ...above] = splitBody(layers, "doré");
  const isRisen = (isInOven || isCrust(body)) && !CREAMS.includes(body.name);
  const size = { ...BAKED, topRadius: 310, height: 146 };
  const top = isRisen ? cakeTop(size) : round(311, { at: [0, -BATTER_LEVEL] });
  const art = (
    <g>
      <Shadow rx={TIN.radius} />
      <RoundTin size={TIN}>
        {isRisen ? (
          <RoundCake size={size} colour={body.colour} texture="crust" />
        ) : (
          <Texture of={body.name === "pâte crue" ? "dough" : undefined}>
            <LayersOn layers={[body]} surface={top} />
          </Texture>
        )}
        <LayersOn layers={above} surface={top} />
      </RoundTin>
    </g>
  );
  return {
    art,
    footprint: round(TIN.topRadius),
    height: size.height,
    top,
    workPoint: pointOn(top, [0.1, 0]),
  };
}

function turnedOut(layers: readonly DrawnLayer[]): Figure {
  const [body, ...above] = splitBody(layers, "doré");
  const isCream = CREAMS.includes(body.name);
  const size = isCream ? MASKED : BAKED;
  const top = cakeTop(size);
  // Once the top is decorated, what is sprinkled next goes on the side.
  const onSide = toppingsOf(above)
    .slice(1)
    .find(({ name }) => isCoating(name));
  // White icing is spread to the edge and no farther; the other glazes are poured.
  const glaze = coloursOf(above).find(({ name }) => name !== "blanc");
  const onTop = above
    .filter((layer) => layer !== onSide)
    .map((layer) => (layer === glaze ? { ...layer, progress: 1 } : layer));
  const art = (
    <g>
      <Shadow rx={size.radius * 0.97} opacity={0.5} />
      {glaze?.name === "caramel" && (
        <Spread colour={glaze.colour} surface={round(size.radius + 44)} progress={0.99} />
      )}
      <RoundCake size={size} colour={body.colour} texture={isCream ? undefined : "crust"} />
      {glaze && (
        <Runs
          edge={arc(size.topRadius, 180, 0, top.at)}
          colour={glaze.colour}
          reach={size.height * 0.85 * glaze.progress}
        />
      )}
      {wallsOf(circle(size.radius)).map(
        (wall) =>
          onSide &&
          isCoating(onSide.name) && (
            <PressedOn
              coating={onSide.name}
              wall={wall}
              height={onSide.name === "miettes" ? CRUMB_BORDER : size.height - SHOULDER}
              progress={onSide.progress}
            />
          ),
      )}
      <LayersOn layers={onTop} surface={top} />
    </g>
  );
  const height = size.height + toppingHeight(above) / 2;
  return {
    art,
    footprint: round(size.topRadius + 10),
    height,
    top,
    workPoint: pointOn(top, [0.1, 0]),
  };
}

const cake: SolidForm = {
  kind: "solid",
  usualPlace: "assiette",
  tins: ["moule"],
  draw: ({ layers, place }) => (place === "moule" ? inTin : turnedOut)(layers),
};

export default {
  ...cake,
  inOven: { ...cake, draw: ({ layers }) => inTin(layers, true) },
} satisfies SolidForm;
