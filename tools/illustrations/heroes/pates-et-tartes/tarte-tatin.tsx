import type { VNode } from "preact";
import { DoughSlab } from "../../forms/doughs/dough-slab";
import { UpturnedApples } from "../../forms/tarts/upturned-apples";
import cremeFraicheEpaisse from "../../ingredients/dairy/creme-fraiche-epaisse";
import { At } from "../../kit/at";
import { browning, darken } from "../../kit/colour";
import { Gloss } from "../../kit/light";
import { circle } from "../../kit/outlines";
import { radial } from "../../kit/paint";
import { blob, wobble } from "../../kit/paths";
import { Plate } from "../../kit/plate";
import { arc, projectAll } from "../../kit/projection";
import { Texture } from "../../kit/texture";
import type { HeroProps } from "../hero";

const RUNNY_CARAMEL = "#b35c16";
const BASE_HEIGHT = 24;

export default function TarteTatin({ palette }: HeroProps): VNode {
  const pool = blob(projectAll(wobble(circle(348, 22), 13, "caramel"), -6));
  return (
    <g>
      <cremeFraicheEpaisse.Portion at={[170, 270]} palette={palette} scale={1.1} />
      <At at={[555, 490]} scale={1.1}>
        <Plate radius={425} />
        <path
          d={pool}
          fill={radial([
            [0.85, darken(RUNNY_CARAMEL, 0.3)],
            [1, "#d98c2c"],
          ])}
          stroke={RUNNY_CARAMEL}
          stroke-width={2}
        />
        <Gloss along={arc(342, 100, 135, [0, 6])} width={3} />
        <Gloss along={arc(340, 48, 70, [0, 6])} width={2.5} />
        <Texture of="crust">
          <DoughSlab
            outline={wobble(circle(322, 30), 5)}
            thickness={BASE_HEIGHT}
            colour={browning(0.34)}
          />
        </Texture>
        <UpturnedApples at={[0, -BASE_HEIGHT]} radius={306} />
      </At>
    </g>
  );
}
