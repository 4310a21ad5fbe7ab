import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { Soft } from "../../kit/light";
import { lerp, type Point, times } from "../../kit/maths";
import { shifted } from "../../kit/outlines";
import { clip } from "../../kit/paint";
import { polygon, taper } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { extruded } from "../../kit/silhouettes";
import { inset, raised } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import type { FormProps, SolidForm } from "../form";
import { type BakeProps, bakeOf, isRaw, shadeOf } from "./bake";
import { Crust, SHELTERED } from "./crust";
import { garnished } from "./garnished";
import { LoafShadow, LoafTin, loafOutline, onLoaf, TIN_FOOTPRINT, TIN_HEIGHT } from "./loaf-tin";

export const PAIRS = 4;
export const SPACING = 168;

/** The sides that the tin moulded, with a pale seam wherever two balls have joined. */
function Flanks({ bake }: BakeProps): VNode {
  const onSide = (ball: number, height: number): Point =>
    onLoaf([(ball - PAIRS / 2) * SPACING, TIN_FOOTPRINT.halfDepth], height);
  const foot = projectAll(loafOutline(60));
  const sides = extruded(foot, [0, -TIN_HEIGHT - 16], (share) => lerp(0.95, 1.01, share));
  const seams = times(PAIRS - 1, (ball) =>
    taper(
      [10, 110, 210].map((height) => onSide(ball + 1, height)),
      5,
    ),
  );
  const nearSide = polygon([
    onSide(0.1, -20),
    onSide(0.1, 200),
    onSide(PAIRS + 1, 200),
    onSide(PAIRS + 1, -20),
  ]);
  return (
    <Texture of="crust">
      <Crust
        d={sides}
        bake={{ ...bake, heat: bake.heat * 0.72, shine: 0 }}
        depth={14}
        paleFoot={-1}
      >
        <Soft blur={14}>
          <path
            d={seams.join("") + polygon(shifted(foot, [0, -TIN_HEIGHT]))}
            stroke={SHELTERED}
            stroke-width={30}
            stroke-opacity={0.7}
          />
        </Soft>
      </Crust>
      <g clip-path={clip(sides)} fill={shadeOf(bake)} fill-opacity={0.2}>
        <path d={seams.join("")} />
        <Soft blur={14}>
          <path d={nearSide} />
        </Soft>
      </g>
    </Texture>
  );
}

type Top = (props: BakeProps) => VNode;

/** Standing on the origin, 780 wide. While raw, it needs its tin. */
export function TinLoaf({ bake, Top }: BakeProps & { Top: Top }): VNode {
  return (
    <g>
      {!isRaw(bake) && <Flanks bake={bake} />}
      <Top bake={bake} />
    </g>
  );
}

export function tinLoafOf(Top: Top): SolidForm {
  function draw({ layers, place }: FormProps): Figure {
    const bake = bakeOf(layers);
    const loaf = <TinLoaf bake={bake} Top={Top} />;
    const art =
      place === "moule" ? (
        <LoafTin>{loaf}</LoafTin>
      ) : (
        <g>
          <LoafShadow />
          {loaf}
        </g>
      );
    const height = TIN_HEIGHT + (isRaw(bake) ? 30 : 100);
    return garnished(
      { art, footprint: TIN_FOOTPRINT, height, top: raised(inset(TIN_FOOTPRINT, 30), height) },
      layers,
    );
  }
  return { kind: "solid", usualPlace: "moule", tins: ["moule"], draw };
}
