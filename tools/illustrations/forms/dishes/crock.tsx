import type { ComponentProps, VNode } from "preact";
import { Pot } from "../../ingredients/containers/pot";
import { At } from "../../kit/at";
import { LIGHT, SHADOW } from "../../kit/colour";
import { lerp, sample } from "../../kit/maths";
import { clip } from "../../kit/paint";
import { taper } from "../../kit/paths";
import { meridianOf, mouthOf, type Profile, silhouetteOf } from "../../kit/profile";

type CrockProps = ComponentProps<typeof Pot> & { zoom: number };

/** A `Pot` enlarged to serve from. What it holds is drawn from its mouth, and is not enlarged. */
export function Crock({ zoom, children, ...pot }: CrockProps): VNode {
  return (
    <At scale={zoom}>
      <Pot {...pot}>
        <At scale={1 / zoom}>{children}</At>
      </Pot>
    </At>
  );
}

/** The pleats of a ramekin, under its plain collar. */
export function Pleats({ profile, count }: { profile: Profile; count: number }): VNode {
  const { radius, height } = mouthOf(profile);
  const width = (radius * 1.1) / count;
  const pleats = sample(count, (share) =>
    taper(meridianOf(profile, lerp(10, 170, share), 3, height - 10), width, width / 2),
  ).join("");
  return (
    <g clip-path={clip(silhouetteOf(profile))}>
      <path d={pleats} fill={SHADOW} fill-opacity={0.16} />
      <path d={pleats} transform={`translate(${width * 0.7} 0)`} fill={LIGHT} fill-opacity={0.22} />
    </g>
  );
}
