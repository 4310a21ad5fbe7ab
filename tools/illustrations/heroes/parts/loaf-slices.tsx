import type { ComponentChildren, VNode } from "preact";
import { CrumbHoles } from "../../forms/cakes/baked";
import { alongCake, type CakeLie, OnEnd } from "../../forms/cakes/lengthwise";
import { LOAF, Loaf, loafSection, riseAt } from "../../forms/cakes/loaf";
import { Flat } from "../../kit/at";
import { mix } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { along, type Point } from "../../kit/maths";
import { turned } from "../../kit/outlines";
import { clip } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { Prism } from "../../kit/prism";
import { projectAll } from "../../kit/projection";
import { pathOf, rectangular } from "../../kit/surface";
import { Texture } from "../../kit/texture";

type SliceProps = { colour: string; crumb: string; children?: ComponentChildren };

const SECTION = loafSection(1);
const THICKNESS = 34;

/** A cut face, upright on the origin. Its children are caught in the crumb. */
function LoafFace({ colour, crumb, children }: SliceProps): VNode {
  const shape = polygon(SECTION);
  return (
    <g clip-path={clip(shape)}>
      <path d={shape} fill={crumb} />
      <CrumbHoles
        at={[-LOAF.halfWidth, 0]}
        scale={0.8}
        width={LOAF.halfWidth * 2.5}
        height={(LOAF.height + LOAF.hump) * 1.25}
        colour={crumb}
      />
      {children}
      <path d={shape} fill="none" stroke={colour} stroke-width={28} stroke-opacity={0.25} />
      <path d={shape} fill="none" stroke={colour} stroke-width={12} />
    </g>
  );
}

/** A loaf, or an upright slice of one, with its near end cut and its shadow. */
export function CutLoaf({ lie, ...face }: SliceProps & { lie: CakeLie }): VNode {
  return (
    <g>
      <CastShadow
        d={pathOf(rectangular(lie.halfLength, LOAF.footHalfWidth + 6, { turn: lie.turn }))}
        height={14}
        opacity={0.5}
      />
      <Loaf lie={lie} colour={face.colour} isCut />
      <Texture of="crust">
        <OnEnd lie={lie}>
          <LoafFace {...face} />
        </OnEnd>
      </Texture>
    </g>
  );
}

/** The section of a `CutLoaf`, at a station from -1 to 1. */
export function sectionAt(station: number): Point[] {
  return loafSection(riseAt(station, true));
}

/** On the crust of a `CutLoaf`, a share of the way around its section. */
export function onCrust(lie: CakeLie, station: number, share: number): Point {
  return alongCake(lie, station, along(sectionAt(station), share));
}

/** A slice lying flat, with the middle of its base on the origin. */
export function LoafSlice({ turn, ...face }: SliceProps & { turn: number }): VNode {
  const outline = turned(SECTION, turn);
  return (
    <g>
      <CastShadow d={polygon(projectAll(outline))} height={8} opacity={0.5} />
      <Prism
        outline={outline}
        bands={[{ colour: mix(face.colour, face.crumb, 0.2), height: THICKNESS, texture: "crust" }]}
      />
      <Texture of="crust">
        <Flat at={[0, -THICKNESS]} turn={turn}>
          <LoafFace {...face} />
        </Flat>
      </Texture>
    </g>
  );
}
