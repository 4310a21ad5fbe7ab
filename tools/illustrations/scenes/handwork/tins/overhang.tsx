import type { VNode } from "preact";
import { darken, SHADOW } from "../../../kit/colour";
import type { Point } from "../../../kit/maths";
import { add, lerp, sample, sin } from "../../../kit/maths";
import { lit } from "../../../kit/paint";
import { patch } from "../../../kit/paths";
import { onEllipse } from "../../../kit/projection";
import type { Surface } from "../../../kit/surface";

type Props = { rim: Surface; colour: string; from: number; to: number };

const WAVES = 11;

/** Dough that hangs in waves over part of a round rim, before it is trimmed. */
export function Overhang({ rim, colour, from, to }: Props): VNode {
  const edge = (reach: number): Point[] =>
    sample(Math.round((to - from) / 6), (share) => {
      const angle = lerp(from, to, share);
      const out = reach * Math.min(1, 10 * share, 10 * (1 - share));
      const sag = out * out * (20 + 9 * sin(angle * WAVES));
      return onEllipse(rim.halfWidth * (0.95 + 0.17 * out), angle, add(rim.at, [0, sag - 3]));
    });
  const band = (reach: number): string => patch(edge(0), edge(reach).toReversed());
  return (
    <g>
      <path d={band(1)} transform="translate(4 18)" fill={SHADOW} fill-opacity={0.16} />
      <path d={band(1)} transform="translate(0 8)" fill={darken(colour, 0.2)} />
      {sample(7, (share) => (
        <path
          d={band(lerp(1, 0.3, share))}
          fill={darken(lit(colour, share * 0.35), 0.08 * (1 - share))}
        />
      ))}
    </g>
  );
}
