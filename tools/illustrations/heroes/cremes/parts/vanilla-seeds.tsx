import { stamp } from "../../../kit/at";
import { specks } from "../../../kit/shading";
import { COLOURS } from "../../../vocabulary/colours";

/** Vanilla seeds over an oval centred on the origin. */
export const VanillaSeeds = stamp(({ rx, ry }: { rx: number; ry: number }) => (
  <path
    d={specks({ rx, ry }, (rx * ry) / 140, 1, "seeds")}
    fill={COLOURS["café noir"]}
    fill-opacity={0.6}
  />
));
