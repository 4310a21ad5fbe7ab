import type { ComponentChildren, VNode } from "preact";
import { At } from "../../kit/at";
import { SHADOW } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { rectangle } from "../../kit/outlines";
import { glazeFill } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { Spill } from "../powder-cone";
import { LABEL_PAPER } from "./label";

const HALF_WIDTH = 62;
const HALF_LENGTH = 84;
const SEAL = 11;
/** A plump sachet lies less flat than the table. */
const PROPPED = "scale(1 0.7)";

type Props = {
  paper: string;
  ink: string;
  powder: string;
  /** Its emblem, centred on the origin. */
  children: ComponentChildren;
};

function Envelope({ paper, ink, children }: Omit<Props, "powder">): VNode {
  const edge = polygon(rectangle(HALF_WIDTH, HALF_LENGTH, 3));
  return (
    <g>
      <CastShadow d={edge} height={6} />
      <path d={edge} fill={paper} />
      <path
        d={polygon(rectangle(HALF_WIDTH - SEAL / 2, HALF_LENGTH - SEAL / 2))}
        fill="none"
        stroke={SHADOW}
        stroke-opacity={0.16}
        stroke-width={SEAL - 3}
        stroke-dasharray="1.5 3"
        stroke-linecap="butt"
      />
      <path
        d={polygon(rectangle(HALF_WIDTH - SEAL, HALF_LENGTH - SEAL, 8))}
        fill={glazeFill(paper, 12)}
      />
      <circle cy={-18} r={38} fill={LABEL_PAPER} stroke={ink} stroke-width={3} />
      <At at={[0, -18]}>{children}</At>
      <path d="M-32 40h64" stroke={ink} stroke-width={9} />
      <path d="M-20 56h40" stroke={ink} stroke-width={3} />
    </g>
  );
}

/** Two paper sachets, one across the other, and a little of what they hold. */
export function Sachets({ powder, ...print }: Props): VNode {
  return (
    <g>
      <g transform={PROPPED}>
        <At at={[24, -56]} turn={24}>
          <Envelope {...print} />
        </At>
        <At at={[-32, -34]} turn={-14}>
          <Envelope {...print} />
        </At>
      </g>
      <Spill at={[72, 26]} colour={powder} radius={38} />
    </g>
  );
}
