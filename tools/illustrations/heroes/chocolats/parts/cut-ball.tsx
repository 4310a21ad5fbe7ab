import type { ComponentChildren, VNode } from "preact";
import { At } from "../../../kit/at";
import { darken } from "../../../kit/colour";
import { Glow } from "../../../kit/light";
import { lerp, sample } from "../../../kit/maths";
import { ellipse } from "../../../kit/outlines";
import { clip, linear, warmed } from "../../../kit/paint";
import { blob, taper, wobble } from "../../../kit/paths";
import { evenly, specks } from "../../../kit/shading";

type Props = {
  shell: string;
  thickness: number;
  filling: string;
  /** The colour of the crunchy bits in the filling. */
  grains?: string;
  /** The whole sweet, whose back shows behind the cut. */
  children: ComponentChildren;
};

const FACE = { rx: 70, ry: 62 };

/** Half a round sweet, leaning back on the origin with its cut face to the viewer. */
export function CutBall({ shell, thickness, filling, grains, children }: Props): VNode {
  const face = (margin: number): string =>
    blob(wobble(ellipse(FACE.rx - margin, FACE.ry - margin, 15), 2.2, margin));
  const knifeMarks = sample(7, (share) =>
    taper(
      [
        [-50, lerp(-20, 62, share)],
        [0, lerp(-44, 42, share)],
        [50, lerp(-60, 26, share)],
      ],
      2,
    ),
  );
  return (
    <g>
      <At at={[10, -2]} scale={0.88}>
        {children}
      </At>
      <At at={[-6, -58]} turn={-14}>
        <path d={face(0)} fill={shell} />
        <path
          d={face(thickness)}
          fill={linear(evenly(warmed(filling, 0.14), filling, darken(filling, 0.18)), 55)}
        />
        <path
          d={knifeMarks.join("")}
          clip-path={clip(face(thickness))}
          fill={warmed(filling, 0.3)}
          fill-opacity={0.25}
        />
        <Glow at={[-16, -18]} rx={40} ry={22} turn={-25} opacity={0.16} />
        {grains && <path d={specks({ rx: 56, ry: 48 }, 90, 1, 1)} fill={darken(filling, 0.4)} />}
        {grains && <path d={specks({ rx: 54, ry: 46 }, 44, 1.8, 2)} fill={grains} />}
      </At>
    </g>
  );
}
