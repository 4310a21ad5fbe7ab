import type { VNode } from "preact";
import { Wrapper } from "../../ingredients/containers/wrapper";
import { CitrusHalf, WholeCitrus } from "../../ingredients/fruit/whole-citrus";
import { At, type Placement, stamp } from "../../kit/at";
import { darken, SHADOW } from "../../kit/colour";
import { Gloss, Soft } from "../../kit/light";
import { lerp, type Point, sample, sin } from "../../kit/maths";
import { shifted } from "../../kit/outlines";
import { linear, warmed } from "../../kit/paint";
import { curve, wobble } from "../../kit/paths";
import { evenly, specks } from "../../kit/shading";
import { COLOURS } from "../../vocabulary/colours";

const CHOCOLATE = COLOURS["chocolat noir"];
const PEEL = "#f0921e";
const SPINE = sample(11, (share): Point => [lerp(-170, 170, share), 12 - 24 * sin(share * 180)]);

const HEAP: (Placement & { bitten: boolean })[] = [
  { at: [470, 350], turn: -12, bitten: false },
  { at: [690, 375], turn: 20, bitten: false },
  { at: [360, 440], turn: -20, bitten: false },
  { at: [720, 470], turn: 8, bitten: false },
  { at: [540, 440], turn: -28, bitten: false },
  { at: [520, 385], turn: 24, bitten: false },
  { at: [750, 555], turn: -16, bitten: true },
  { at: [590, 470], turn: -38, bitten: true },
  { at: [450, 590], turn: 12, bitten: true },
];

/** A strip of candied peel in its chocolate. A bitten one shows the peel at its left end. */
const Orangette = stamp(({ bitten }: { bitten: boolean }) => {
  const coated = bitten ? SPINE.slice(3) : SPINE;
  const ridge = shifted(wobble(coated, 1.2), [0, -2]);
  return (
    <g fill="none">
      <Soft blur={7} margin={1.6}>
        <path
          d={curve(SPINE)}
          transform="translate(6 20)"
          stroke={SHADOW}
          stroke-opacity={0.45}
          stroke-width={44}
        />
      </Soft>
      {bitten && (
        <At at={[-130, 3]} turn={-10}>
          <rect
            x={-52}
            y={-20}
            width={110}
            height={40}
            rx={7}
            fill={linear(
              [
                [0, darken(PEEL, 0.1)],
                [0.42, PEEL],
                [0.5, "#fbc458"],
                [1, "#e8952a"],
              ],
              90,
            )}
          />
          <path d={specks({ at: [0, -10], rx: 50, ry: 8 }, 34, 1.1)} fill={darken(PEEL, 0.28)} />
          <Gloss
            along={[
              [-46, -3],
              [-14, -5],
              [24, -3],
            ]}
            width={2.6}
          />
        </At>
      )}
      <path d={curve(coated)} stroke={darken(CHOCOLATE, 0.16)} stroke-width={52} />
      <path d={curve(coated)} transform="translate(-1 -4)" stroke={CHOCOLATE} stroke-width={43} />
      <path
        d={curve(ridge)}
        transform="translate(-2 -10)"
        stroke={linear(evenly(warmed(CHOCOLATE, 0.26), warmed(CHOCOLATE, 0.1)))}
        stroke-width={23}
      />
      <Gloss along={ridge.slice(0, -3)} width={2.6} opacity={0.55} />
    </g>
  );
});

export default function Orangettes(): VNode {
  return (
    <g>
      <Wrapper
        at={[560, 465]}
        halfWidth={210}
        halfDepth={180}
        facing={12}
        colour="#ead6b4"
        scale={2}
      />
      <WholeCitrus at={[215, 370]} fruit="orange" scale={1.8} />
      {HEAP.map((orangette) => (
        <Orangette {...orangette} />
      ))}
      <CitrusHalf at={[150, 705]} fruit="orange" scale={1.9} />
    </g>
  );
}
