import type { VNode } from "preact";
import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { PORCELAIN } from "../../kit/plate";
import { pointOn } from "../../kit/surface";
import { PorcelainKing } from "../porcelain-king";
import type { OverProps, Topping } from "../topping";

/** Flat and near the edge, where a knife is least likely to meet it. */
function Over({ surface }: OverProps): VNode {
  return (
    <At at={pointOn(surface, [0.55, 0.4])} scale={surface.scale}>
      <Shadow at={[0, 10]} rx={62} ry={24} />
      <PorcelainKing at={[-50, 16]} turn={70} scale={0.9} />
    </At>
  );
}

export default { colour: PORCELAIN, height: 0, Over } satisfies Topping;
