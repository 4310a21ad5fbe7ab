import { At, stamp } from "../../kit/at";
import { Glow, Shadow } from "../../kit/light";
import { ORIGIN } from "../../kit/maths";
import { dot } from "../../kit/paths";
import { profileOf } from "../../kit/profile";
import { plump, specks, type Tones } from "../../kit/shading";
import { CITRUS, type CitrusName, CitrusSlice } from "../../toppings/fruit/citrus";
import { Zest } from "../../toppings/fruit/zest";
import { Glassware } from "../containers/glassware";
import { type Ingredient, ingredient } from "../ingredient";
import { FruitLeaf } from "./leaf";

const LEMON =
  "M-74-2C-72-10-64-12-60-20-48-42-24-50 0-50 28-50 50-38 60-18 64-11 76-9 77 0 76 8 66 10 61 17 50 38 26 48 0 48-26 48-50 38-60 16-64 9-74 7-74-2Z";

const SHAPES = {
  lemon: { outline: LEMON, rx: 56, ry: 48, tones: ["#fff3a0", "#f6d63a", "#d9a81c", "#d0a428"] },
  orange: {
    outline: dot(ORIGIN, 64, 61),
    rx: 62,
    ry: 60,
    tones: ["#ffc46a", "#f39222", "#d2640f", "#cc6618"],
  },
  lime: {
    outline: dot(ORIGIN, 54, 46),
    rx: 52,
    ry: 45,
    tones: ["#bcd96a", "#74aa36", "#437a26", "#487a2c"],
  },
} satisfies Record<CitrusName, { outline: string; rx: number; ry: number; tones: Tones }>;

type Props = { fruit: CitrusName };

/** Lying on the origin with its shadow, 110 to 150 wide. */
export const WholeCitrus = stamp(({ fruit }: Props) => {
  const { outline, rx, ry, tones } = SHAPES[fruit];
  const pores = specks({ rx: rx * 0.95, ry: ry * 0.92 }, 170, 0.9);
  return (
    <g>
      <Shadow at={[4, -6]} rx={rx} ry={22} />
      <At at={[0, -ry]} turn={-10}>
        <path d={outline} fill={plump(tones)} />
        <path d={pores} fill={tones[2]} fill-opacity={0.45} />
        <path d={pores} transform="translate(1 1)" fill={tones[0]} fill-opacity={0.4} />
        <Glow at={[-rx * 0.3, -ry * 0.5]} rx={26} ry={13} turn={-18} opacity={0.7} />
      </At>
    </g>
  );
});

/** Leaning back on the origin with its shadow, its cut face to the viewer: 100 wide. */
export const CitrusHalf = stamp(({ fruit }: Props) => (
  <g>
    <Shadow at={[6, -4]} rx={44} ry={17} />
    <At at={[0, -46]} turn={-16}>
      <path d="M-49 0C-50 62 50 62 49 0Z" fill={plump(SHAPES[fruit].tones)} />
      <g transform="scale(0.71 0.5)">
        <CitrusSlice fruit={fruit} />
      </g>
    </At>
  </g>
));

/** A whole fruit and a half. What goes into the bowl is its zest. */
export function citrusOf(fruit: CitrusName): Ingredient {
  return ingredient({
    colour: CITRUS[fruit].peel,
    stature: "low",
    falls: "pieces",
    Piece: ({ variant }) => <Zest at={[0, -8]} fruit={fruit} shape={variant} />,
    Portion: () => (
      <g>
        <FruitLeaf at={[6, -76]} turn={-24} />
        <WholeCitrus at={[-34, 2]} fruit={fruit} />
        <CitrusHalf at={[54, 38]} fruit={fruit} />
      </g>
    ),
  });
}

const TUMBLER = profileOf({ 0: 38, 6: 44, 50: 49, 112: 54 });

/** A glass of juice beside the fruit that gave it. */
export function juiceOf(fruit: CitrusName, colour: string): Ingredient {
  return ingredient({
    colour,
    falls: "liquid",
    Portion: () => (
      <g>
        <At at={[-30, -6]}>
          <Glassware profile={TUMBLER} contents={{ colour, level: 76, clear: true }} />
        </At>
        <CitrusHalf at={[50, 36]} fruit={fruit} scale={0.92} />
      </g>
    ),
  });
}
