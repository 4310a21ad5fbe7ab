import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { stamp } from "../../kit/at";
import { browning } from "../../kit/colour";
import { lerp, sample } from "../../kit/maths";
import { rectangle } from "../../kit/outlines";
import { taper, wobble } from "../../kit/paths";
import { rectangular } from "../../kit/surface";
import { NON_STICK } from "../../kit/tin-colours";
import { batchOf } from "../batch";
import { toppedPiece } from "../figures";
import { type DrawnLayer, splitBody } from "../layers";
import { Spread } from "../spread";
import { Biscuit, type BiscuitProps, type BiscuitShape } from "./biscuit";
import { moulded, TinHollow } from "./moulded";

const INGOT: BiscuitShape = {
  halfWidth: 104,
  halfDepth: 54,
  squareness: 14,
  reaches: [0.84, 0.92, 1, 0.95, 0.78, 0.45, 0],
  heights: [0, 15, 30, 34, 36, 43, 47],
  heats: [0.6, 0.46, 0.68, 0.62, 0.38, 0.26, 0.22],
  lumps: 0.7,
};
/** What shows of it above its mould. */
const CROWN: BiscuitShape = {
  ...INGOT,
  reaches: [1, 0.95, 0.78, 0.45, 0],
  heights: [0, 4, 6, 13, 17],
  heats: INGOT.heats.slice(2),
};
const CROSSWISE = { ...INGOT, halfWidth: INGOT.halfDepth, halfDepth: INGOT.halfWidth };
const FOOTPRINT = rectangular(108, 62);

function Split({ variant = 0 }: BiscuitProps): VNode {
  const spine = wobble(
    sample(11, (share) => [lerp(-62, 62, share), 0]),
    3,
    variant,
  );
  return (
    <g>
      <path d={taper(spine, 13)} transform="translate(0 -2.5)" fill={browning(0.46)} />
      <path d={taper(spine, 11)} fill={browning(0.07)} />
    </g>
  );
}

export const Financier = stamp((props: BiscuitProps) => (
  <Biscuit {...props} shape={props.cut ? CROSSWISE : INGOT} shine={0.15}>
    {!props.cut && <Split variant={props.variant} />}
  </Biscuit>
));

const Risen = stamp(() => (
  <Biscuit shape={CROWN}>
    <Split />
  </Biscuit>
));

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const top = rectangular(84, 40, { at: [0, -40], turn: -14 });
  return toppedPiece(
    { body: <Financier facing={-14} />, footprint: rectangular(108, 76), height: 47, top },
    layers,
    variant,
  );
}

function drawInHollow(layers: readonly DrawnLayer[], variant: number): Figure {
  const [{ name, colour }, ...above] = splitBody(layers, "doré");
  const top = rectangular(100, 48, { at: [0, 1] });
  const body = name === "doré" ? <Risen /> : <Spread colour={colour} surface={top} />;
  return toppedPiece({ body, footprint: FOOTPRINT, height: 17, top }, above, variant);
}

export default moulded(batchOf({ drawPiece, columns: 3, rows: 3 }), {
  filled: { drawPiece: drawInHollow, columns: 3, rows: 4 },
  empty: <TinHollow outline={rectangle(108, 60, 8)} metal={NON_STICK} />,
  plate: NON_STICK,
});
