import type { VNode } from "preact";
import { type CakeLie, Flank } from "../../forms/cakes/lengthwise";
import { At, stamp } from "../../kit/at";
import { darken, LIGHT, mix } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { lerp, sample } from "../../kit/maths";
import { circle } from "../../kit/outlines";
import { ballFill } from "../../kit/paint";
import { blob, dot, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { seeded } from "../../kit/random";
import { rectangular, scatterOn } from "../../kit/surface";
import { shapeOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import { CutLoaf, LoafSlice, onCrust, sectionAt } from "../parts/loaf-slices";
import { LooseAlmonds } from "../parts/loose-nuts";

const LIE: CakeLie = { halfLength: 225, turn: -42 };
const SHELL = "#85502e";
/** The first point of the section that the hump does not hide. */
const SEEN_FROM = 14;
const CAKE = { colour: SHELL, crumb: "#f6d78c" };

/** A chopped almond under the chocolate. On a few, the coat is thin enough to show it. */
const Bump = stamp(({ shape }: { shape: number }) => {
  const outline = blob(wobble(circle(9, 5), 3, shape));
  return (
    <g>
      <Glow at={[4, 6]} rx={16} ry={13} colour={darken(SHELL, 0.55)} opacity={0.85} />
      <path
        d={outline}
        fill={ballFill(mix(SHELL, COLOURS.blond, shape === 0 ? 0.55 : shape * 0.03))}
      />
      <path d={dot([-3, -4], 2.6, 1.5)} fill={LIGHT} fill-opacity={0.6} />
    </g>
  );
});

function Coat(): VNode {
  const random = seeded("almonds");
  return (
    <g>
      <Flank
        lie={LIE}
        sectionAt={(station) => sectionAt(station).slice(SEEN_FROM)}
        colourAt={() => SHELL}
      />
      <Gloss
        along={sample(7, (share) => onCrust(LIE, lerp(-0.95, 0.9, share), 0.58))}
        width={16}
        opacity={0.22}
      />
      {scatterOn(rectangular(1, 1), 250).map(({ local: [u, v] }, index) => (
        <Bump
          at={onCrust(LIE, u, v < 0.1 ? 0.68 + v * 0.27 : lerp(0.77, 1, v))}
          shape={shapeOf(index)}
          scale={random.between(0.55, 1.15)}
        />
      ))}
    </g>
  );
}

export default function GlacageRocher(): VNode {
  return (
    <g>
      <Plate at={[535, 510]} radius={470} />
      <At at={[625, 470]} scale={1.12}>
        <CutLoaf lie={LIE} {...CAKE} />
        <Coat />
      </At>
      <At at={[300, 640]} scale={1.08}>
        <LoafSlice turn={-8} {...CAKE} />
      </At>
      <LooseAlmonds at={[715, 630]} />
    </g>
  );
}
