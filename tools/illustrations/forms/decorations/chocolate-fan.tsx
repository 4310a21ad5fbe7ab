import { stamp } from "../../kit/at";
import { oriented } from "../../kit/attitude";
import { darken, mix } from "../../kit/colour";
import { clamp, polar, sin } from "../../kit/maths";
import { type CurvedSheet, CurvedSheets } from "./curved-sheets";

const PLEATS = 9;
const OPENING = 140;
const REACH = 135;
const SHEEN = "#c9946e";

type Props = { colour: string; lean: number; facing: number };

/** Pinched on the origin, 250 wide. It stands upright at a lean of 0, and lies on its back at -90. */
export const ChocolateFan = stamp(({ colour, lean, facing }: Props) => {
  const fan: CurvedSheet = {
    vertexAt: (across, up) => {
      const fold = across * PLEATS * 360 + 50 * sin(across * 700 + facing);
      const reach = (1 - (1 - up) ** 2) * (REACH + 6 * sin(across * 1000 + facing));
      const [x, height] = polar(reach, 90 + (across - 0.5) * OPENING - 0.8 * sin(2 * fold));
      return oriented([x, reach * 0.075 * sin(fold) + x ** 2 / 600, height], { tip: lean, facing });
    },
    colourAt: (light, _, up) => {
      const body = mix(
        darken(colour, 0.5),
        mix(colour, SHEEN, 0.16),
        clamp(light * 0.9 + up * 0.3, 0, 1),
      );
      return mix(body, SHEEN, Math.max(0, light) ** 5 * 0.55 + up ** 30 * 3.4);
    },
  };
  return <CurvedSheets sheets={[fan]} facets={[PLEATS * 14, 7]} />;
});
