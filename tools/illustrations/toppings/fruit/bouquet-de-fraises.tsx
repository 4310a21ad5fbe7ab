import type { VNode } from "preact";
import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { onEllipse } from "../../kit/projection";
import type { OverProps, Topping } from "../topping";
import fraises from "./fraises";
import { Strawberry, StrawberryHalf } from "./strawberry";

/** A few berries, whole and halved, just behind the middle of a cake. */
function Over({ surface, progress }: OverProps): VNode {
  const berries = [
    <Strawberry at={[-46, -18]} turn={-16} shape={3} />,
    <Strawberry at={[22, -22]} turn={6} shape={0} scale={1.08} />,
    <Strawberry at={[-84, 2]} turn={-52} shape={2} />,
    <StrawberryHalf at={[-30, 16]} turn={-18} shape={1} />,
    <StrawberryHalf at={[84, 0]} turn={48} shape={3} />,
    <Strawberry at={[42, 12]} turn={20} shape={2} />,
  ];
  return (
    <At at={onEllipse(84 * surface.scale, 262, surface.at)} scale={1.12 * surface.scale}>
      <Shadow rx={160} ry={32} />
      {berries.slice(0, Math.floor(berries.length * progress))}
    </At>
  );
}

export default { ...fraises, Over } satisfies Topping;
