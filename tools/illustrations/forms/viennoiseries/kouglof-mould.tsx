import type { ComponentChildren, VNode } from "preact";
import type { Figure } from "../../figure";
import { At } from "../../kit/at";
import { darken, lighten } from "../../kit/colour";
import { Cylinder, Disc, roundWall } from "../../kit/cylinder";
import { Gloss, Glow, Shadow, Volume } from "../../kit/light";
import { backToFront, lerp, polar, sample } from "../../kit/maths";
import { bezier, fluted } from "../../kit/outlines";
import { wallFill } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { arc, project, projectAll } from "../../kit/projection";
import { strand } from "../../kit/silhouettes";
import { clipAbove, round } from "../../kit/surface";
import type { DrawnLayer } from "../layers";
import { bakeOf, isRaw, shadeOf } from "./bake";
import { Bun } from "./bun";
import { garnished } from "./garnished";

export const EARTHENWARE = "#b4592e";
const RADIUS = 310;
const HEIGHT = 270;
const LIP = 34;
const OPENING = round(RADIUS - 24, { at: [0, -HEIGHT] });

export const MOULD = { footprint: round(RADIUS), height: HEIGHT + 20 };

function Ribs({ upturned = false }: { upturned?: boolean }): VNode {
  const level = (height: number): number => (upturned ? HEIGHT - height : height);
  const ribs = sample(9, (share) => {
    const angle = lerp(-8, 172, share);
    const controls = [
      project(polar(150, angle - 12), level(34)),
      project(polar(236, angle), level(80)),
      project(polar(246, angle + 10), level(226)),
    ];
    return { at: polar(RADIUS, angle), controls };
  });
  return (
    <g>
      {backToFront(ribs).map(({ controls }) => (
        <g>
          <Volume depth={14} shade="#4e1e0c" shadeOpacity={0.75} lightOpacity={0.2}>
            <path d={strand(controls, (share) => lerp(36, 52, share))} fill={EARTHENWARE} />
          </Volume>
          <Gloss
            along={sample(4, (share) => bezier(controls, lerp(0.2, 0.8, share)))}
            width={4}
            opacity={0.45}
          />
        </g>
      ))}
    </g>
  );
}

/** The glazed earthenware mould, standing on the origin around its children. */
export function KouglofMould({ children }: { children: ComponentChildren }): VNode {
  return (
    <g>
      <Shadow at={[20, 0]} rx={230} opacity={0.45} />
      <Ribs />
      <At at={[0, LIP - HEIGHT]}>
        <path d={roundWall(RADIUS - 4, LIP + 1, RADIUS)} fill={wallFill(EARTHENWARE)} />
      </At>
      <Disc at={OPENING.at} radius={RADIUS} fill={lighten(EARTHENWARE, 0.18)} />
      <path
        d={polygon(projectAll(fluted(RADIUS - 18, 16, 12), HEIGHT))}
        fill={wallFill(darken(EARTHENWARE, 0.25), 180)}
      />
      <Gloss along={arc(RADIUS - 6, 100, 170, OPENING.at)} width={4} opacity={0.7} />
      <g clip-path={clipAbove(OPENING)}>{children}</g>
    </g>
  );
}

/** What shows of the chimney above the height `foot`. */
export function Chimney({ foot, shade }: { foot: number; shade: string }): VNode {
  const height = HEIGHT + 62 - foot;
  return (
    <At at={[0, -foot]}>
      <Glow at={[6, 2]} rx={125} colour={shade} opacity={0.8} />
      <Cylinder radius={64} topRadius={64 - height * 0.16} height={height} colour={EARTHENWARE} />
      <Disc at={[0, -height]} radius={34} fill={darken(EARTHENWARE, 0.65)} />
    </At>
  );
}

/** Upside down, with its mouth on the origin. */
export function UpturnedKouglofMould(): VNode {
  return (
    <g>
      <Cylinder radius={RADIUS} topRadius={RADIUS - 4} height={LIP} colour={EARTHENWARE} />
      <Cylinder
        radius={250}
        topRadius={205}
        height={HEIGHT - 40}
        colour={darken(EARTHENWARE, 0.2)}
      />
      <Ribs upturned />
      <At at={[0, 8 - HEIGHT]}>
        <Cylinder radius={158} topRadius={150} height={20} colour={EARTHENWARE} />
        <Disc at={[0, -20]} radius={62} fill={wallFill(darken(EARTHENWARE, 0.55), 180)} />
      </At>
    </g>
  );
}

/** With the dough around its chimney. */
export function drawKouglofMould(layers: readonly DrawnLayer[]): Figure {
  const bake = bakeOf(layers);
  const level = isRaw(bake) ? HEIGHT - 50 : HEIGHT + 22;
  const chimneyFoot = level + 26;
  const art = (
    <KouglofMould>
      <Bun at={[0, -level]} radius={RADIUS - 32} height={158} bake={bake} />
      <Chimney foot={chimneyFoot} shade={shadeOf(bake)} />
    </KouglofMould>
  );
  const top = round(RADIUS - 70, { at: [0, -chimneyFoot], hole: 0.7 });
  return { ...garnished({ ...MOULD, art, top }, layers), workPoint: [150, -level] };
}
