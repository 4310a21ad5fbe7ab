import type { VNode } from "preact";
import { FLAKE } from "../../forms/petits-fours/baked-flake";
import type { BiscuitProps } from "../../forms/petits-fours/biscuit";
import { At, type Placement, stamp } from "../../kit/at";
import { OnTop } from "../../kit/attitude";
import { browning } from "../../kit/colour";
import { lerp, type Point, sample, times } from "../../kit/maths";
import { clip, radial, wallFill } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { Shadowed } from "../../kit/shadowed";
import { Texture } from "../../kit/texture";
import { LooseCrumbs } from "../parts/loose-crumbs";
import { LooseAlmonds } from "../parts/loose-nuts";
import { Platter, SLATE } from "../parts/platter";

/** A slice of the flat loaf, with its domed crust at the back. */
const SLICE: Point[] = [
  [-122, 16],
  [-106, -10],
  [-62, -30],
  [0, -37],
  [62, -30],
  [106, -10],
  [122, 16],
  [104, 28],
  [50, 29],
  [0, 29],
  [-50, 29],
  [-104, 28],
];
const THICKNESS = 28;
const ALMOND_SKIN = "#96521f";

function CutAlmonds({ variant }: { variant: number }): VNode {
  const random = seeded(variant);
  return (
    <g fill="#fdf3d8" stroke={ALMOND_SKIN} stroke-width={2.6}>
      {times(6, (index) => (
        <At
          at={[index * 36 - 90 + random.around(6), (index % 2 === 0 ? 10 : -8) + random.around(6)]}
          turn={random.around(60)}
          scale={random.between(0.7, 0.92)}
        >
          {(index + variant) % 3 === 0 ? <ellipse rx={13} ry={9} /> : <path d={FLAKE} />}
        </At>
      ))}
    </g>
  );
}

const Croquant = stamp(({ variant = 0, ...attitude }: BiscuitProps) => {
  const face = blob(wobble(SLICE, 2, variant));
  return (
    <Shadowed>
      <Texture of="crust">
        {sample(14, (share) => (
          <OnTop attitude={attitude} height={share * THICKNESS}>
            <path d={face} fill={wallFill(browning(lerp(0.62, 0.48, share)))} />
          </OnTop>
        ))}
      </Texture>
      <OnTop attitude={attitude} height={THICKNESS}>
        <g clip-path={clip(face)}>
          <Texture of="sponge">
            <path
              d={face}
              fill={radial([
                [0.4, browning(0.17)],
                [1, browning(0.32)],
              ])}
            />
          </Texture>
          <CutAlmonds variant={variant} />
          {[5, 10].map((width) => (
            <path
              d={face}
              fill="none"
              stroke={browning(0.6)}
              stroke-opacity={0.5}
              stroke-width={width}
            />
          ))}
        </g>
      </OnTop>
    </Shadowed>
  );
});

const PILE: (BiscuitProps & Placement)[] = [
  { at: [420, 360], facing: -14, tip: 26 },
  { at: [730, 420], facing: 26, tip: 22 },
  { at: [350, 470], facing: -18, tip: 24 },
  { at: [700, 560], facing: 10, tip: 18 },
  { at: [550, 460], facing: -16, tip: 30, rise: 8 },
  { at: [450, 610], facing: 8, tip: 26 },
];

export default function CroquantsAuxAmandes(): VNode {
  return (
    <g>
      <Platter at={[545, 465]} halfWidth={440} halfDepth={400} facing={5} colour={SLATE} />
      <LooseCrumbs at={[790, 640]} colour={browning(0.3)} />
      {PILE.map((lying, variant) => (
        <Croquant {...lying} variant={variant} scale={1.8} />
      ))}
      <LooseAlmonds at={[140, 680]} scale={1.15} />
    </g>
  );
}
