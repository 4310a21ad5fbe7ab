import type { VNode } from "preact";
import { Biscuit, type BiscuitProps, type BiscuitShape } from "../../forms/petits-fours/biscuit";
import { stamp } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Gloss, Glow, Shadow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { clip, radial } from "../../kit/paint";
import { Plate } from "../../kit/plate";
import { Shadowed } from "../../kit/shadowed";
import { leanOf } from "../../kit/variants";
import { Cherry } from "../../toppings/fruit/cherry";
import { Pistachio } from "../../toppings/nuts/pistachio";
import { COLOURS } from "../../vocabulary/colours";

const MOELLEUX: BiscuitShape = {
  halfWidth: 78,
  halfDepth: 78,
  reaches: [0.74, 0.85, 0.96, 1, 0.88, 0.62, 0.34, 0],
  heights: [0, 26, 50, 58, 67, 76, 77, 70],
  heats: [0.5, 0.24, 0.36, 0.52, 0.2, 0.05, 0.02, 0],
};
const CRUMB = "#b9ba6c";
const SUNK = "M-40-120H40V-78H24Q18-64 0-64T-24-78H-40Z";

const Moelleux = stamp((props: BiscuitProps) => (
  <g>
    {!props.cut && <Shadow rx={66} />}
    <Biscuit {...props} shape={MOELLEUX} colour={CRUMB} />
    {props.cut ? (
      <g>
        <Glow at={[0, -52]} rx={34} ry={28} colour={COLOURS.cerise} opacity={0.6} />
        <ellipse
          cy={-66}
          rx={23}
          ry={17}
          fill={radial([
            [0.45, COLOURS.framboise],
            [1, COLOURS.cerise],
          ])}
        />
        <Gloss
          along={[
            [-15, -62],
            [-12, -72],
            [-3, -76],
          ]}
          width={2}
        />
      </g>
    ) : (
      <g>
        <Glow at={[1, -75]} rx={38} colour={darken(COLOURS.cerise, 0.2)} opacity={0.75} />
        <g clip-path={clip(SUNK)}>
          <Cherry at={[0, -57]} scale={0.76} />
        </g>
      </g>
    )}
  </g>
));

const SPOTS: Point[] = [
  [420, 410],
  [690, 415],
  [270, 560],
  [810, 570],
];
const LOOSE: Point[] = [
  [130, 670],
  [200, 700],
  [125, 715],
];

export default function PetitsMoelleux(): VNode {
  return (
    <g>
      <Plate at={[540, 490]} radius={455} />
      {SPOTS.map((at, variant) => (
        <Moelleux at={at} variant={variant} scale={1.7} />
      ))}
      <Moelleux at={[535, 635]} facing={-12} scale={1.9} cut />
      {LOOSE.map((at, shape) => (
        <Shadowed>
          <Pistachio at={at} shape={shape} turn={leanOf(shape)} scale={1.3} />
        </Shadowed>
      ))}
    </g>
  );
}
