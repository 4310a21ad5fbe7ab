import type { ComponentChildren, VNode } from "preact";
import { filter } from "../../kit/light";
import { SOURCE } from "../../kit/texture";

type Props = { softness: number; children: ComponentChildren };

/** Sifts sugar wherever the children are. The more opaque they are, the thicker it lies. */
export function IcingSugar({ softness, children }: Props): VNode {
  const steps = (
    <>
      <feTurbulence type="fractalNoise" baseFrequency={0.3} numOctaves={2} result="grains" />
      {SOURCE}
      <feGaussianBlur stdDeviation={softness} />
      <feComposite in2="grains" operator="arithmetic" k1={1.5} k2={0.42} />
      <feColorMatrix values="0 0 0 0 1 0 0 0 0 0.99 0 0 0 0 0.97 0 0 0 1.08 -0.06" />
    </>
  );
  return <g filter={filter(0.25, steps)}>{children}</g>;
}
