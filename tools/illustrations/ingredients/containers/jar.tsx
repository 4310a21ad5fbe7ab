import type { VNode } from "preact";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { profileOf } from "../../kit/profile";
import { COLOURS } from "../../vocabulary/colours";
import { type Ingredient, ingredient } from "../ingredient";
import { STONEWARE } from "./dishes";
import { Glassware } from "./glassware";
import { Label } from "./label";
import { ClothCover, Lid } from "./lid";
import { Pot } from "./pot";

export const JAR = profileOf({ 0: 52, 5: 61, 20: 61, 96: 61, 110: 61, 118: 51, 132: 52 });
export const FULL_JAR = 104;
export const BRASS = "#c9a456";

/** For a product that has no drawing of its own. */
export const PLAIN_JAR = ingredient({
  colour: COLOURS.ivoire,
  falls: "powder",
  Portion: ({ palette }) => (
    <g>
      <Pot profile={JAR} colour={STONEWARE} />
      <Label profile={JAR} from={30} to={84} ink={palette.enamel} />
      <Lid profile={JAR} colour={palette.enamel} />
    </g>
  ),
});

/** A labelled jar of jam or paste. The emblem is centred on its origin, about 44 high. */
export function jarOf(kind: "jam" | "paste", colour: string, emblem: VNode): Ingredient {
  const ink = darken(colour, 0.15);
  return ingredient({
    colour,
    stature: "tall",
    falls: "liquid",
    Portion: () => (
      <At scale={1.1}>
        <Glassware profile={JAR} contents={{ colour, level: FULL_JAR, clear: kind === "jam" }} />
        <Label profile={JAR} from={16} to={74} ink={ink}>
          {emblem}
        </Label>
        {kind === "jam" ? (
          <ClothCover profile={JAR} colour={ink} />
        ) : (
          <Lid profile={JAR} colour={BRASS} />
        )}
      </At>
    ),
  });
}
