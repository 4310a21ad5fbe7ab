import type { VNode } from "preact";
import { FlourDust } from "../../forms/doughs/flour-dust";
import type { Bake } from "../../forms/viennoiseries/bake";
import { shadeOf } from "../../forms/viennoiseries/bake";
import { Bun } from "../../forms/viennoiseries/bun";
import oeuf from "../../ingredients/dairy/oeuf";
import { At } from "../../kit/at";
import { LIGHT } from "../../kit/colour";
import { Soft, Volume } from "../../kit/light";
import { lerp, polar, sample } from "../../kit/maths";
import { taper } from "../../kit/paths";
import { PORCELAIN } from "../../kit/plate";
import { pointOn, round } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { bowlOf } from "../../places/bowl";
import { Filled } from "../../places/filled";
import type { HeroProps } from "../hero";

const BOWL = bowlOf({ radius: 340, height: 215, inside: PORCELAIN });
const RISEN: Bake = { dough: "#f7dc9c", heat: 0, shine: 0.5 };
const DOME = round(320, { at: [0, -200], dome: 190 });
const STRETCH_MARKS = [8, 30, 118, 136]
  .map((angle) =>
    taper(
      sample(6, (share) => pointOn(DOME, polar(lerp(0.66, 1.05, share), angle + share * 18))),
      12,
    ),
  )
  .join("");

export default function PateABrioche({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[570, 610]}>
        <Filled vessel={BOWL} palette={palette}>
          <Texture of="dough">
            <Volume depth={30} shade={shadeOf(RISEN)} shadeOpacity={0.6} lightOpacity={0.2}>
              <Bun at={[0, -222]} radius={328} height={250} bake={RISEN} />
            </Volume>
          </Texture>
          <Soft blur={5}>
            <path d={STRETCH_MARKS} fill={shadeOf(RISEN)} fill-opacity={0.2} />
            <path d={STRETCH_MARKS} transform="translate(10 4)" fill={LIGHT} fill-opacity={0.35} />
          </Soft>
          <FlourDust at={[-20, -370]} radius={160} opacity={0.55} />
        </Filled>
      </At>
      <oeuf.Portion at={[195, 660]} scale={1.15} palette={palette} />
    </g>
  );
}
