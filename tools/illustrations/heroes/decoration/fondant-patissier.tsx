import type { VNode } from "preact";
import { Eclair } from "../../forms/choux/eclair";
import { Spread } from "../../forms/spread";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { ballFill, glazeFill, STEEL } from "../../kit/paint";
import { Plate } from "../../kit/plate";
import { bowlOf } from "../../places/bowl";
import { Filled } from "../../places/filled";
import { WOODEN_SPATULA } from "../../utensils/stirrers";
import { Wielding } from "../../utensils/tool";
import type { HeroProps } from "../hero";

const FONDANT = "#faf6ee";
const BOWL = bowlOf({ radius: 250, height: 150, inside: STEEL });
const LEVEL = BOWL.surfaceAt(0.84);
const RIBBON =
  "M-96-330C-104-372-84-380-50-382-10-386 34-378 52-364 66-340 44-300 40-260 36-220 38-184 50-152Q0-134-54-152C-42-190-46-240-62-270-72-292-92-300-96-330Z";
const ECLAIR = { colour: "#d99543", icing: FONDANT, facing: -24, scale: 1.12 };

/** It falls in a wide ribbon, which folds on itself before it sinks. */
function FallingFondant(): VNode {
  return (
    <g>
      {[112, 88, 64].map((reach, fold) => (
        <At at={[fold % 2 ? 10 : -4, -122 - fold * 14]}>
          <Glow at={[6, 14]} rx={reach * 1.3} ry={reach * 0.5} colour={darken(FONDANT, 0.3)} />
          <ellipse rx={reach} ry={reach * 0.33} fill={ballFill(FONDANT)} />
        </At>
      ))}
      <path d={RIBBON} fill={glazeFill(FONDANT)} />
      <Gloss
        along={[
          [-46, -320],
          [-28, -244],
          [-30, -160],
        ]}
        width={8}
      />
    </g>
  );
}

export default function FondantPatissier({ palette }: HeroProps): VNode {
  return (
    <g>
      <Plate at={[745, 590]} radius={310} />
      <At at={[310, 490]}>
        <Filled vessel={BOWL} palette={palette}>
          <Spread colour={FONDANT} surface={LEVEL} />
        </Filled>
        <Wielding tool={WOODEN_SPATULA} on={[-66, -338]} slant={-8} scale={1} />
        <FallingFondant />
      </At>

      <Eclair {...ECLAIR} at={[725, 525]} />
      <Eclair {...ECLAIR} at={[770, 625]} />
    </g>
  );
}
