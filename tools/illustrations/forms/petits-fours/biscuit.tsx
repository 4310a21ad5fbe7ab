import type { ComponentChildren, VNode } from "preact";
import { type Attitude, OnTop } from "../../kit/attitude";
import { browning, lighten, mix } from "../../kit/colour";
import { clamp, type Point, polar, through } from "../../kit/maths";
import { clip, topFill } from "../../kit/paint";
import { polygon, wobble } from "../../kit/paths";
import { unevenness } from "../../kit/random";
import { cutFaceOf, farHalfOf, Sculpted, type Skin } from "../../kit/sculpted";
import { Shadowed } from "../../kit/shadowed";
import { Texture, type TextureName } from "../../kit/texture";

export type BiscuitShape = {
  halfWidth: number;
  halfDepth: number;
  /** Its ends are round at 2 and nearly square at 12. */
  squareness?: number;
  /** These three run together, from its foot to the middle of its top. `heats` are for `browning`. */
  reaches: number[];
  heights: number[];
  heats: number[];
  /** How far its edge and its top stray. */
  lumps?: number;
};

export type BiscuitProps = Attitude & { variant?: number; cut?: boolean };

type Props = BiscuitProps & {
  shape: BiscuitShape;
  /** Of a dough that is raw or coloured. It shows wherever the heat is low. */
  colour?: string;
  shine?: number;
  texture?: TextureName;
  /** Drawn from above, on its top. */
  children?: ComponentChildren;
};

const CRUMB = "#f8dc98";

export function skinOf(shape: BiscuitShape, variant = 0, colour?: string): Skin {
  const { halfWidth, halfDepth, squareness = 2, lumps = 1 } = shape;
  const radius = Math.min(halfWidth, halfDepth);
  return (u, v) => {
    const [across, deep] = polar(1, u * 360);
    const roundness =
      (Math.abs(across) ** squareness + Math.abs(deep) ** squareness) ** (1 / squareness);
    const edge = radius / roundness + lumps * 1.6 * unevenness(polar(70, u * 360), variant);
    const reach = edge * through(shape.reaches, v);
    const x = across * reach + (halfWidth - radius) * clamp(across * 2.4, -1, 1);
    const y = deep * reach + (halfDepth - radius) * clamp(deep * 2.4, -1, 1);
    const height = through(shape.heights, v) + lumps * v * unevenness([y, x], variant);
    const heat = through(shape.heats, v) + 0.06 * unevenness([x, y + height], variant + 1);
    return {
      at: [x, y, height],
      colour: colour ? mix(colour, browning(0.5), clamp(heat * 2 - 0.15, 0, 1)) : browning(heat),
    };
  };
}

function CutFace({ outline, colour }: { outline: Point[]; colour: string }): VNode {
  const face = polygon(wobble(outline, 0.8));
  return (
    <Texture of="sponge">
      <path d={face} fill={topFill(colour)} />
      <g clip-path={clip(face)} fill="none" stroke={browning(0.48)} stroke-opacity={0.36}>
        {[3, 6, 11].map((width) => (
          <path d={face} stroke-width={width} />
        ))}
      </g>
    </Texture>
  );
}

/** Any round or long biscuit, whole or cut, lying on the origin with its shadow. */
export function Biscuit({
  shape,
  variant,
  colour,
  cut,
  shine,
  texture = "crust",
  children,
  ...attitude
}: Props): VNode {
  const skin = skinOf(shape, variant, colour);
  return (
    <Shadowed>
      <Texture of={texture}>
        <Sculpted
          skin={cut ? farHalfOf(skin) : skin}
          facets={[56, (shape.reaches.length - 1) * 3]}
          attitude={attitude}
          shine={shine}
        />
      </Texture>
      <OnTop attitude={attitude} height={through(shape.heights, 0.9)}>
        {children}
      </OnTop>
      {cut && (
        <CutFace
          outline={cutFaceOf(skin, attitude)}
          colour={colour ? lighten(colour, 0.18) : CRUMB}
        />
      )}
    </Shadowed>
  );
}
