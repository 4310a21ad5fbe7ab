import type { ComponentProps, VNode } from "preact";
import { At } from "../../kit/at";
import { ORIGIN, type Point, scaled } from "../../kit/maths";
import { Stream } from "../../scenes/mixing/falling";
import { Tipped } from "../../utensils/tipped";
import { phase } from "../gesture";

const OFF_STAGE: Point = [760, -160];
const UPRIGHT = 26;

type Props = Pick<ComponentProps<typeof Tipped>, "pourer" | "lip" | "enamel" | "isGloved"> & {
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

export function Pouring({ lip, to, width, flow, away = 0, isLeftHanded, ...vessel }: Props): VNode {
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
