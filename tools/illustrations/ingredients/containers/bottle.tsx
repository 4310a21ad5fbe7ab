import type { VNode } from "preact";
import { At } from "../../kit/at";
import { profileOf } from "../../kit/profile";
import { type Ingredient, ingredient } from "../ingredient";
import { Glassware } from "./glassware";
import { Label } from "./label";
import { Cork, Lid } from "./lid";

/** Each with how high it is filled, and the heights between which its label lies. */
const BOTTLES = {
  phial: {
    profile: profileOf({ 0: 34, 4: 40, 16: 40, 76: 40, 92: 38, 102: 16, 126: 16 }),
    level: 86,
    from: 14,
    to: 72,
  },
  rum: {
    profile: profileOf({
      0: 44,
      5: 51,
      20: 51,
      112: 54,
      132: 52,
      146: 18,
      176: 22,
      190: 15,
      216: 15,
    }),
    level: 122,
    from: 28,
    to: 92,
  },
  flute: {
    profile: profileOf({ 0: 34, 5: 40, 20: 40, 96: 40, 130: 32, 176: 15, 216: 14 }),
    level: 136,
    from: 22,
    to: 88,
  },
  wine: {
    profile: profileOf({ 0: 35, 5: 41, 20: 41, 126: 41, 146: 40, 162: 15, 176: 15, 220: 14 }),
    level: 142,
    from: 30,
    to: 98,
  },
  flask: {
    profile: profileOf({ 0: 40, 6: 54, 50: 72, 98: 56, 116: 17, 134: 16, 178: 17 }),
    level: 96,
    from: 26,
    to: 78,
  },
  cruet: {
    profile: profileOf({ 0: 52, 6: 63, 24: 61, 110: 30, 146: 15, 168: 15, 180: 21 }),
    level: 112,
    from: 22,
    to: 74,
  },
};

type Bottle = {
  shape: keyof typeof BOTTLES;
  colour: string;
  /** For coloured glass. */
  tint?: string;
  /** Of its label's border and its cap. */
  ink: string;
  corked?: boolean;
  /** Centred on its origin, about 44 high. */
  emblem: VNode;
  /** What it is made from, standing on its origin. */
  beside?: VNode;
};

export function bottleOf({ shape, colour, tint, ink, corked, emblem, beside }: Bottle): Ingredient {
  const { profile, level, from, to } = BOTTLES[shape];
  return ingredient({
    colour,
    stature: shape === "phial" ? undefined : "tall",
    falls: "liquid",
    Portion: () => (
      <At at={[beside ? -16 : 0, 0]}>
        <Glassware profile={profile} tint={tint} contents={{ colour, level, clear: true }} />
        <Label profile={profile} from={from} to={to} ink={ink}>
          {emblem}
        </Label>
        {corked ? <Cork profile={profile} /> : <Lid profile={profile} colour={ink} height={22} />}
        {beside && <At at={[72, 28]}>{beside}</At>}
      </At>
    ),
  });
}

const SHOT = profileOf({ 0: 20, 4: 23, 56: 29 });

/** Tells a spirit from an oil or a flavouring. */
export function ShotGlass({ colour }: { colour: string }): VNode {
  return <Glassware profile={SHOT} contents={{ colour, level: 38, clear: true }} />;
}
