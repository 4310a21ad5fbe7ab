import type { ComponentChildren, VNode } from "preact";
import { channelsOf, LIGHT } from "../../kit/colour";
import { sample } from "../../kit/maths";
import { clip, url } from "../../kit/paint";
import { SOURCE } from "../../kit/texture";
import { type Bake, isRaw, shadeOf, toneOf } from "./bake";

/** Inside a `Crust`, white takes all the oven's heat and black takes none. */
const EXPOSED = "#ffffff";
export const SHELTERED = "#000000";

const GLINT_COLOUR = "#fff4d6";
const WARM_LIGHT = "#ffb648";
/** A faint sheen over the whole shoulder, and a sharp glint where it faces the light best. */
const GLINT = "0 0 0 0 0 0.05 0.13 0.27 0.62 1 1 1 1 1 1 1 1 1 1 1 1";
/** Exposure to the heat, from outside the silhouette to deep within it. */
const BROWN_ALL_OVER = "0.26 0.6 0.84 0.96 1";
const BROWN_ON_TOP = "0.2 0.3 0.55 0.86 1";
const ALPHA_AS_GREY = "0 0 0 1 0 0 0 0 1 0 0 0 0 1 0 0 0 0 0 1";

type TintProps = { colour: string; gain: number; offset: number; over: string; result?: string };

/** Lays a colour over an earlier result, as thickly as the last step's alpha says. */
function Tint({ colour, gain, offset, over, result }: TintProps): VNode {
  const rows = channelsOf(colour).map((channel) => `0 0 0 0 ${channel / 255}`);
  return (
    <>
      <feColorMatrix values={`${rows.join(" ")} 0 0 0 ${gain} ${offset}`} />
      <feComposite in2={over} operator="atop" result={result} />
    </>
  );
}

type Baking = {
  bake: Bake;
  /** How rounded it is: about a sixth of its smaller side. */
  depth: number;
  /** How far up its foot stays pale, in depths. */
  paleFoot?: number;
  /** A soft dough, briefly baked, browns on top alone. */
  paleFlanks?: boolean;
};

function browningSteps({ bake, depth, paleFoot = 1.2, paleFlanks = false }: Baking): VNode {
  const tones = sample(7, (exposure) => channelsOf(toneOf(bake, exposure)));
  const table = (channel: 0 | 1 | 2): string => tones.map((tone) => tone[channel] / 255).join(" ");
  return (
    <>
      <feTurbulence type="fractalNoise" baseFrequency={0.013} numOctaves={2} />
      <feComposite in2="blisters" operator="arithmetic" k2={0.8} k3={0.2} result="patches" />
      <feOffset in="soft" dy={-depth * paleFoot} />
      <feComponentTransfer>
        <feFuncA type="table" tableValues={paleFlanks ? BROWN_ON_TOP : BROWN_ALL_OVER} />
      </feComponentTransfer>
      <feComposite in2="patches" operator="arithmetic" k1={0.7} k2={0.52} />
      <feColorMatrix values={ALPHA_AS_GREY} />
      <feComposite in2="source" operator="arithmetic" k1={1} />
      <feComponentTransfer result="browned">
        <feFuncR type="table" tableValues={table(0)} />
        <feFuncG type="table" tableValues={table(1)} />
        <feFuncB type="table" tableValues={table(2)} />
      </feComponentTransfer>
    </>
  );
}

function lightingSteps({ bake, depth }: Baking): VNode {
  const glow = isRaw(bake) ? LIGHT : WARM_LIGHT;
  return (
    <>
      <feOffset in="soft" dx={-depth * 0.45} dy={-depth * 0.4} />
      <Tint colour={shadeOf(bake)} gain={-0.72} offset={0.62} over="browned" result="shaded" />
      <feOffset in="soft" dx={depth * 1.25} dy={depth * 1.75} result="far" />
      <feOffset in="soft" dx={depth * 0.5} dy={depth * 0.75} />
      <feComposite in2="far" operator="arithmetic" k2={1} k3={-1} result="shoulder" />
      <Tint colour={glow} gain={0.7} offset={-0.08} over="shaded" result="lit" />
      <feComposite in="shoulder" in2="blisters" operator="arithmetic" k1={0.34} k2={0.83} />
      <feComponentTransfer>
        <feFuncA type="table" tableValues={GLINT} />
      </feComponentTransfer>
      <Tint colour={GLINT_COLOUR} gain={bake.shine * 0.9} offset={0} over="lit" />
    </>
  );
}

type Props = Baking & {
  /** The silhouette, as path data. */
  d: string;
  /** Marks in `SHELTERED`, which stay pale: a cut, a tear, a belt. */
  children?: ComponentChildren;
};

/** Turns a silhouette into risen dough: browned unevenly on top, pale at the foot, and glossy. */
export function Crust({ d, children, ...baking }: Props): VNode {
  // Wide margins, or the shifted blurs would show their cut edges.
  const oven = url(
    <filter x={-0.18} y={-0.32} width={1.3} height={1.64}>
      {SOURCE}
      <feGaussianBlur stdDeviation={baking.depth} result="soft" />
      <feTurbulence type="fractalNoise" baseFrequency={0.1} numOctaves={2} result="blisters" />
      {browningSteps(baking)}
      {lightingSteps(baking)}
    </filter>,
  );
  return (
    <g filter={oven}>
      <path d={d} fill={EXPOSED} />
      {children && <g clip-path={clip(d)}>{children}</g>}
    </g>
  );
}
