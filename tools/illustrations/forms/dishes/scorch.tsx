import type { ComponentChildren, VNode } from "preact";
import { filter } from "../../kit/light";
import { TILT } from "../../kit/projection";

type Props = {
  /** The width of a patch. */
  size: number;
  /** From a few freckles at 0.3 to nearly all over at 0.7. */
  cover: number;
  children: ComponentChildren;
};

const CONTRAST = 4.2;

/** Shows its children only in the uneven patches that a flame or a grill leaves on a level top. */
export function Scorch({ size, cover, children }: Props): VNode {
  const alpha = `${CONTRAST} 0 0 0 ${0.5 - CONTRAST * (1 - cover)}`;
  const steps = (
    <>
      <feTurbulence
        type="fractalNoise"
        baseFrequency={`${1 / size} ${1 / (size * TILT)}`}
        numOctaves={3}
      />
      <feColorMatrix values={`0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 ${alpha}`} result="patches" />
      <feComposite in="SourceGraphic" in2="patches" operator="in" />
    </>
  );
  return <g filter={filter(0, steps)}>{children}</g>;
}
