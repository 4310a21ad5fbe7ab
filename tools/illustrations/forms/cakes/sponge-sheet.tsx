import type { VNode } from "preact";
import { darken } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { lit, radial } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { Prism } from "../../kit/prism";
import { projectAll } from "../../kit/projection";
import { planOf, raised, type Surface } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { crumbOf, OvenPatches } from "./baked";

export const SHEET_HEIGHT = 22;

type SpongeSheetProps = { footprint: Surface; colour: string };

/** A baked sheet lying on the origin with its shadow: a browned skin on a pale crumb. */
export function SpongeSheet({ footprint, colour }: SpongeSheetProps): VNode {
  const outline = planOf(footprint, 16);
  const skin = polygon(projectAll(outline, SHEET_HEIGHT));
  return (
    <g>
      <CastShadow d={polygon(projectAll(outline))} height={7} opacity={0.5} />
      <Prism
        outline={outline}
        bands={[
          { colour: crumbOf(colour), height: SHEET_HEIGHT - 3, texture: "sponge" },
          { colour: darken(colour, 0.15), height: 3 },
        ]}
      />
      <Texture of="crust">
        <path
          d={skin}
          fill={radial(
            [
              [0, lit(colour, 0.2)],
              [0.65, colour],
              [1, darken(colour, 0.16)],
            ],
            [0.47, 0.47],
            0.68,
          )}
        />
        <OvenPatches surface={raised(footprint, SHEET_HEIGHT)} colour={colour} opacity={0.4} />
      </Texture>
    </g>
  );
}
