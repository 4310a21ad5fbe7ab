import type { VNode } from "preact";
import { Flat } from "../../kit/at";
import type { OverProps, Topping } from "../topping";

const GLAZE = "#96603c";
/** The half width of a cake that takes the word at scale 1. */
const ROOM = 250;
/** The word Opéra, as a paper cone writes it. */
const SIGNATURE = [
  "M-128-78C-176-92-212-20-196 22-180 60-122 36-110-24-102-70-130-92-148-62-158-40-132-24-98-36",
  "M-78-26L-104 96M-82-6C-62-38-30-30-38 4-44 30-70 36-86 24",
  "M-60 30C-20 30 24 2 20-18 14-38-14-22-14 8-14 40 24 36 42 6L58-30C60-16 76-18 88-22 76 0 68 36 100 26",
  "M166-18C136-42 104 0 116 24 128 44 154 16 168-24 158 6 152 44 184 28 200 20 212 6 222-8",
  "M14-52L38-76",
];

function Over({ surface, progress }: OverProps): VNode {
  const written = SIGNATURE.slice(0, Math.ceil(SIGNATURE.length * progress)).join("");
  return (
    <Flat at={surface.at} turn={surface.turn} scale={surface.halfWidth / ROOM}>
      <g fill="none">
        <path d={written} transform="translate(0 7)" stroke="#140804" stroke-width={11} />
        <path d={written} stroke={GLAZE} stroke-width={9} />
        <path d={written} transform="translate(-1 -3)" stroke="#e8c39c" stroke-width={3} />
      </g>
    </Flat>
  );
}

export default { colour: GLAZE, height: 0, Over } satisfies Topping;
