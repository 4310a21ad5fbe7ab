import { At, stamp } from "../../kit/at";
import { dim, lighten } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { add, polar, times } from "../../kit/maths";
import { ballFill, radial } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { inTurn, leanOf } from "../../kit/variants";

const PANSIES = [
  { upper: "#4d2a8c", lower: "#7a52bc" },
  { upper: "#5d3399", lower: "#f3cf4c" },
  { upper: "#7b58bd", lower: "#b79be0" },
  { upper: "#8c2a66", lower: "#d873a4" },
] as const;

const PETAL =
  "M0 0C-20-14-54-36-50-66-47-88-24-96-8-94 0-92 4-97 14-95 36-92 52-80 51-60 48-34 20-14 0 0Z";
const WHISKERS = "M0-10V-46M-3-10-14-40M3-10 14-40M-5-9-22-29M5-9 22-29";
const HEART = "#2e1450";
const PETALS = [
  { turn: -28, scale: 1.05, tier: "upper" },
  { turn: 30, scale: 1.05, tier: "upper" },
  { turn: -88, scale: 0.94, tier: "lower" },
  { turn: 88, scale: 0.94, tier: "lower" },
  { turn: 180, scale: 1.04, tier: "lower" },
] as const;

const Frost = stamp(() => {
  const random = seeded("frost");
  const crystals = times(150, () => {
    const at = add([0, -58], polar(44 * random.between(0, 1) ** 0.4, random.between(0, 360)));
    return dot([at[0] * 1.1, at[1] * 0.93], random.between(0.45, 1.25));
  });
  return (
    <g>
      <path
        d={PETAL}
        fill="none"
        stroke="#ffffff"
        stroke-opacity={0.85}
        stroke-width={2.2}
        stroke-dasharray="0.1 3.4 0.6 5 0.1 2.6"
      />
      <path d={crystals.join("")} fill="#ffffff" fill-opacity={0.8} />
    </g>
  );
});

type Props = { upper: string; lower: string; isSugared: boolean };

/** A pansy that faces the viewer, 190 wide, centred on the origin. */
const Pansy = stamp((props: Props) => (
  <g>
    <Shadow at={[2, 14]} rx={84} ry={84} opacity={0.3} />
    {PETALS.map(({ tier, ...placement }) => (
      <At {...placement}>
        <path d={PETAL} transform="scale(1.09 1.01)" fill={HEART} fill-opacity={0.16} />
        <path
          d={PETAL}
          fill={radial(
            [
              [0.1, lighten(props[tier], 0.75)],
              [0.55, props[tier]],
              [0.8, dim(props[tier], 0.06)],
              [1, lighten(props[tier], 0.35)],
            ],
            [0.5, 1],
            1,
          )}
        />
        {tier === "lower" && (
          <path d={WHISKERS} fill="none" stroke={HEART} stroke-width={2} stroke-opacity={0.8} />
        )}
        {props.isSugared && <Frost />}
      </At>
    ))}
    <circle r={8} cy={2} fill={ballFill("#f2b42e")} />
  </g>
));

/** The same, lying on the origin with its petals a little raised. Each variant has its colours. */
export const LyingPansy = stamp(
  ({ variant, isSugared = true }: { variant: number; isSugared?: boolean }) => (
    <g transform="scale(1 0.76)">
      <Pansy
        {...inTurn<(typeof PANSIES)[number]>(PANSIES, variant)}
        isSugared={isSugared}
        turn={leanOf(variant)}
      />
    </g>
  ),
);
