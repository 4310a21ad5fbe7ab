import type { ComponentChildren, VNode } from "preact";
import { Glassware } from "../../ingredients/containers/glassware";
import { curve } from "../../kit/paths";
import { mouthOf, type Profile } from "../../kit/profile";
import { arc } from "../../kit/projection";
import { GlassRod } from "../../places/glassware";

type Props = {
  profile: Profile;
  /** What is seen through its wall. */
  children: ComponentChildren;
  /** What lies on top, and may rise in front of the far rim. */
  heaped?: ComponentChildren;
};

/** `Glassware` that can be filled above its rim. */
export function Glass({ profile, children, heaped }: Props): VNode {
  const { radius, height } = mouthOf(profile);
  return (
    <g>
      <Glassware profile={profile}>{children}</Glassware>
      {heaped}
      <GlassRod d={curve(arc(radius, 0, 180, [0, -height]))} width={3.4} />
    </g>
  );
}
