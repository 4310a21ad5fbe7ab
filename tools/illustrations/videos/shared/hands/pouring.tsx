import type { ComponentProps, VNode } from "preact";
import { Dust, Stream } from "../../../forms/mixtures/falling";
import { At } from "../../../kit/at";
import { add, lerp, ORIGIN, type Point, scaled } from "../../../kit/maths";
import { Tipped } from "../../../utensils/tipped";
import { phase } from "../motion/timing";

const OFF_STAGE: Point = [760, -160];
const UPRIGHT = 26;

type PouringProps = Pick<
  ComponentProps<typeof Tipped>,
  "pourer" | "lip" | "enamel" | "isGloved"
> & {
  colour: string;
  /** Where the stream lands, and how wide it is at full flow. */
  to: Point;
  width: number;
  /** From upright at 0 to running freely at 1. */
  flow: number;
  /** From in place at 0 to out of the picture at 1. */
  away?: number;
  isLeftHanded?: boolean;
};

export function Pouring({
  lip,
  to,
  width,
  flow,
  away = 0,
  isLeftHanded,
  ...vessel
}: PouringProps): VNode {
  const stream = width * phase(flow, 0.3, 1);
  return (
    <g>
      <At at={lip} mirror={isLeftHanded}>
        <At
          at={scaled(OFF_STAGE, away)}
          turn={UPRIGHT * (1 - flow)}
          scale={vessel.pourer === "saucepan" ? 0.78 : 1}
        >
          {away < 1 && <Tipped {...vessel} lip={ORIGIN} />}
        </At>
      </At>
      {stream > 2 && <Stream from={lip} to={to} colour={vessel.colour} width={stream} />}
    </g>
  );
}

type AddingProps = {
  to: Point;
  colour: string;
  enamel: string;
  /** The hand is out of the picture at 0, and over the vessel at 1. */
  presence: number;
  /** From nothing at 0 to a full stream at 1. */
  flow: number;
  isPowder?: boolean;
};

/** The left hand tips a bowl in, which leaves the right one to stir. */
export function Adding({
  to,
  colour,
  enamel,
  presence,
  flow,
  isPowder,
}: AddingProps): VNode | null {
  if (presence <= 0) return null;
  const lip = add(to, [lerp(-520, -46, presence), -215]);
  const fall = { from: lip, to, colour, width: 36 * flow };
  return (
    <g>
      <At at={lip} turn={lerp(-20, 0, flow)} scale={0.9} mirror>
        <Tipped pourer="bowl" lip={ORIGIN} enamel={enamel} colour={colour} />
      </At>
      {flow > 0.2 && (isPowder ? <Dust {...fall} spread={110 * flow} /> : <Stream {...fall} />)}
    </g>
  );
}
