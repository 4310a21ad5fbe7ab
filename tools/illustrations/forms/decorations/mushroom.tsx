import { At, stamp } from "../../kit/at";
import { darken, SHADOW } from "../../kit/colour";
import { Glow, Shadow } from "../../kit/light";
import { add, type Point, polar, times } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { ballFill, clip, linear, radial, type Stop, wallFill } from "../../kit/paint";
import { blob, dot, wobble } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { seeded } from "../../kit/random";
import { leanOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";

const MERINGUE = "#fbf3e2";
const STEM = "M-17-104C-18-70-42-44-42-12-42 16 42 16 42-12 42-44 18-70 17-104Q0-114-17-104Z";
const CAP = "M-80-4C-82-44-44-72 0-72S82-44 80-4C78 18 40 26 0 26S-78 18-80-4Z";
const SHADED: Stop[] = [
  [0, "#fffefa"],
  [0.5, MERINGUE],
  [0.88, "#dcc5a2"],
  [1, "#e2ceb0"],
];

const Cap = stamp(({ shape }: { shape: number }) => {
  const random = seeded(shape);
  const crown: Point = [random.around(14), -46];
  const cocoa = times(260, () => {
    const [x, y] = polar(random.between(0, 1) ** 0.7, random.between(0, 360));
    return dot(add(crown, [x * 74, y * 50]), 0.4 + random.between(0, 1.15) ** 4);
  });
  return (
    <g clip-path={clip(CAP)}>
      <path d={CAP} fill={radial(SHADED, [0.36, 0.3], 0.76)} />
      <Glow at={crown} rx={78} ry={48} colour="#96603c" opacity={0.78} />
      <path d={cocoa.join("")} fill={COLOURS.cacao} fill-opacity={0.8} />
    </g>
  );
});

/** A meringue mushroom standing on the origin with its shadow, 160 wide and 185 high. */
export const Mushroom = stamp(({ shape }: { shape: number }) => (
  <g>
    <Glow at={[26, 6]} rx={92} ry={36} colour={SHADOW} opacity={0.34} />
    <Shadow rx={38} ry={14} />
    <path d={STEM} fill={linear(SHADED)} />
    <path
      d="M-36-30Q0-10 36-30M-27-54Q0-40 27-54"
      fill="none"
      stroke="#d6bd98"
      stroke-opacity={0.35}
      stroke-width={2}
    />
    <g clip-path={clip(STEM)}>
      <Glow at={[6, -84]} rx={54} ry={34} colour={SHADOW} />
    </g>
    <At at={[0, -114]} turn={leanOf(shape) / 3}>
      <ellipse cy={21} rx={31} ry={12} fill={COLOURS["chocolat noir"]} />
      <Cap shape={shape} />
    </At>
  </g>
));

/** A cap seen from below, around the origin, with its dome towards the top of the picture. */
export const Underside = stamp(({ hasStem }: { hasStem: boolean }) => (
  <g>
    <Cap shape={1} />
    <ellipse cy={2} rx={79} ry={36} fill={radial(SHADED)} />
    <ellipse cy={2} rx={19} ry={10} fill={wallFill(darken(MERINGUE, 0.4))} />
    {hasStem && (
      <g>
        <path
          d={blob(wobble(projectAll(circle(38, 9)), 2.5))}
          transform="translate(0 3)"
          fill={ballFill(COLOURS["chocolat noir"])}
        />
        <path d={STEM} transform="translate(0 108)" fill={linear(SHADED, 180)} />
      </g>
    )}
  </g>
));

/** One on its side, which shows the chocolate that holds its stem. */
export const FallenMushroom = stamp(() => (
  <g>
    <Shadow at={[24, 0]} rx={92} ry={26} />
    <Underside at={[0, -70]} turn={-66} hasStem />
  </g>
));
