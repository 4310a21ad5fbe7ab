import { stamp } from "../../../kit/at";
import { browning } from "../../../kit/colour";
import { Cylinder } from "../../../kit/cylinder";
import { Texture } from "../../../kit/texture";

const CRUMB = "#f5dfa4";

type Props = { radius: number; height: number; top?: string };

/** Lying on the origin, cut side up unless `top` is the colour of its crust. */
export const SpongeDisc = stamp(({ radius, height, top = CRUMB }: Props) => (
  <Texture of={top === CRUMB ? "sponge" : "crust"}>
    <Cylinder radius={radius} height={height} colour={browning(0.36)} topColour={top} />
  </Texture>
));
