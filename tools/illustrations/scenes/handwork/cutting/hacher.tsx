import type { VNode } from "preact";
import { Hand } from "../../../kit/hand";
import type { Point } from "../../../kit/maths";
import { add } from "../../../kit/maths";
import { CHEF_KNIFE, SERRATED_KNIFE } from "../../../utensils/knives";
import type { Tool } from "../../../utensils/tool";
import type { SceneProps } from "../../scene";
import { uses } from "../../step-facts";
import { atTheBench, onBench } from "../bench";
import { RollingOut } from "../dough/rolling-out";
import { Motion, Working } from "../hands";

function Chopping({ on, tool }: { on: Point; tool: Tool }): VNode {
  return (
    <g>
      <Working tool={tool} on={add(on, [-70, 10])} slant={-15} scale={1} />
      <Hand pose="flat" at={add(on, [-230, -128])} turn={24} scale={0.85} mirror />
      <Motion from={add(on, [130, -270])} by={[14, 100]} bothWays />
    </g>
  );
}

function Handwork(props: SceneProps): VNode {
  const { art, top } = onBench(props);
  const isCrushed = uses(props, "rouleau-a-patisserie", "casserole");
  const knife = uses(props, "couteau-scie") ? SERRATED_KNIFE : CHEF_KNIFE;
  return (
    <>
      {art}
      {isCrushed ? <RollingOut on={top.at} /> : <Chopping on={top.at} tool={knife} />}
    </>
  );
}

export default atTheBench(Handwork, { none: "planche", mixture: "planche", solid: "planche" });
