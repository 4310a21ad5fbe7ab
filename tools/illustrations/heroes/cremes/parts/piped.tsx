import { stamp } from "../../../kit/at";
import { darken, SHADOW } from "../../../kit/colour";
import { Glow } from "../../../kit/light";
import { along, cos, lerp, polar, rotated, sin } from "../../../kit/maths";
import { profileOf } from "../../../kit/profile";
import type { Vertex } from "../../../kit/space";
import { type CreamSkin, SculptedCream, tubeAlong, underside } from "./sculpted-cream";
import { Billow } from "./spooned";

// What each nozzle leaves, standing on the origin.

type Props = { colour: string };

const TEETH = 9;

/** From 0 on a ridge left by the star nozzle to 1 in the groove beside it. */
function groove(angle: number): number {
  return Math.abs(sin((angle * TEETH) / 2)) ** 1.3;
}

function starHollowness(angle: number): number {
  return groove(angle) ** 2 * 0.24 + underside(angle) * 0.7;
}

/** A tall whirl from a star nozzle, 440 wide and 340 high. */
export const PipedWhirl = stamp(({ colour }: Props) => {
  const twist = (share: number): number => share * 420;
  const spine = (share: number): Vertex => [
    ...polar(lerp(165, 22, share), 250 + share * 1040),
    20 + share * 205,
  ];
  const skin = tubeAlong(
    spine,
    (angle, share) => lerp(68, 46, share) * (1 - 0.34 * groove(angle + twist(share))),
  );
  return (
    <g>
      <SculptedCream
        skin={(angle, share) => skin(angle - twist(share), share)}
        facets={[TEETH * 6, 170]}
        colour={colour}
        hollowness={(angle, share) => groove(angle) ** 2 * 0.3 + underside(angle - twist(share))}
        blur={1.2}
      />
      <Billow at={[0, -228]} colour={colour} radius={150} height={270} folds={TEETH} scale={0.45} />
    </g>
  );
});

/** A shell from a star nozzle, 190 long, with its tail towards `facing`. */
export const PipedShell = stamp(({ colour, facing }: Props & { facing: number }) => {
  const plumpness = (share: number): number =>
    56 * sin(180 * share ** 0.85) ** 0.9 * lerp(1.25, 0.5, share);
  const spine = (share: number): Vertex => [
    ...polar(lerp(-82, 115, share ** 1.35), facing),
    lerp(40, 10, share ** 2),
  ];
  const skin = tubeAlong(spine, (angle, share) => plumpness(share) * (1 - 0.28 * groove(angle)));
  return (
    <g>
      <Glow at={[2, 8]} rx={105} ry={44} colour={SHADOW} opacity={0.6} />
      <SculptedCream
        skin={skin}
        facets={[TEETH * 6, 26]}
        colour={colour}
        shine={0.5}
        hollowness={starHollowness}
        blur={1}
      />
    </g>
  );
});

/** A plump drop from a plain nozzle, 110 wide and 105 high. */
export const PipedDrop = stamp(({ colour }: Props) => {
  const side = profileOf({ 0: 40, 16: 59, 48: 54, 68: 22, 84: 8, 104: 1 });
  const skin: CreamSkin = (angle, share) => {
    const [radius, height] = along(side, share);
    return [radius * cos(angle) + 13 * (height / 104) ** 6, radius * sin(angle), height];
  };
  return (
    <g>
      <Glow at={[8, 2]} rx={80} ry={46} colour={darken(colour, 0.5)} opacity={0.7} />
      <SculptedCream skin={skin} facets={[40, 36]} colour={colour} shine={0.55} blur={1.8} />
    </g>
  );
});

type WaveProps = Props & { halfLength: number; halfWidth: number; swings: number; facing: number };

/** A crested ribbon from a saint-honoré nozzle, swung to and fro. */
export const PipedWave = stamp(({ colour, halfLength, halfWidth, swings, facing }: WaveProps) => {
  const spine = (share: number): Vertex => {
    const phase = share * swings * 360;
    return [
      ...rotated(
        [lerp(-halfLength, halfLength, share) - 25 * sin(phase * 2), halfWidth * sin(phase)],
        facing,
      ),
      22,
    ];
  };
  const crest = (angle: number): number => Math.max(0, 1 - Math.abs(angle - 90) / 70) ** 2.4;
  const skin = tubeAlong(
    spine,
    (angle, share) =>
      (27 + 32 * crest(angle)) * Math.sqrt(Math.min(1, share * 45, (1 - share) * 45)),
  );
  return (
    <SculptedCream
      skin={skin}
      facets={[32, swings * 56]}
      colour={colour}
      shine={0.5}
      hollowness={(angle) => (1 - sin(angle)) * 0.3}
      blur={1.4}
    />
  );
});

/** A flat spiral from a plain nozzle, which ends on the right, `radius` from its middle. */
export const PipedSpiral = stamp(
  ({ colour, radius, turns }: Props & { radius: number; turns: number }) => {
    const girth = (radius / turns) * 0.5;
    const spine = (share: number): Vertex => {
      const wound = lerp(0.03, 1, share ** 0.8);
      return [...polar(radius * wound, 360 * turns * wound), girth * 0.7];
    };
    const skin = tubeAlong(
      spine,
      (_, share) => girth * Math.sqrt(Math.min(1, share * 90, (1 - share) * 150)),
    );
    return (
      <SculptedCream
        skin={skin}
        facets={[22, turns * 60]}
        colour={colour}
        shine={0.5}
        hollowness={(angle) => (1 - sin(angle)) * 0.36}
        blur={1.8}
      />
    );
  },
);
