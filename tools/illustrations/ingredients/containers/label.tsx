import type { ComponentChildren, VNode } from "preact";
import { At, stamp } from "../../kit/at";
import { type Profile, radiusAt } from "../../kit/profile";
import { onEllipse } from "../../kit/projection";
import { Stripe } from "./pot";

export const LABEL_PAPER = "#f8f0dc";

type Props = {
  profile: Profile;
  from: number;
  to: number;
  ink: string;
  paper?: string;
  /** Its emblem, centred on the origin. */
  children?: ComponentChildren;
};

/** A paper band with a ruled border, around a jar, a tin or a bottle. */
export function Label({ profile, from, to, ink, paper = LABEL_PAPER, children }: Props): VNode {
  const middle = (from + to) / 2;
  return (
    <g>
      <Stripe profile={profile} from={from} to={to} colour={paper} />
      <Stripe profile={profile} from={from + 3} to={from + 6} colour={ink} />
      <Stripe profile={profile} from={to - 6} to={to - 3} colour={ink} />
      <At at={onEllipse(radiusAt(profile, middle) - 2, 90, [0, -middle])}>{children}</At>
    </g>
  );
}

/** An emblem for a liquid that has no fruit to show. */
export const Drop = stamp(({ colour }: { colour: string }) => (
  <path d="M0-17C5-8 12-2 12 5A12 11 0 0 1-12 5C-12-2-5-8 0-17Z" fill={colour} />
));
