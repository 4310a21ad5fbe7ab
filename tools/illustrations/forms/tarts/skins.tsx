import { stamp } from "../../kit/at";
import { browning, LIGHT } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { Mottle } from "../../kit/mottle";
import { radial } from "../../kit/paint";
import { pathOf, round } from "../../kit/surface";
import { Texture } from "../../kit/texture";

type Props = { radius: number };

/** A flan's glossy skin, scorched in patches, centred on the origin. */
export const BlisteredSkin = stamp(({ radius }: Props) => {
  const skin = pathOf(round(radius));
  return (
    <g>
      <path
        d={skin}
        fill={radial([
          [0.6, "#e9a93e"],
          [0.93, "#f5cc62"],
          [1, "#d08c34"],
        ])}
      />
      <Mottle
        d={skin}
        colour={radial([
          [0.75, "#b4581a"],
          [1, "#b4581a", 0.1],
        ])}
        size={95}
        cover={0.7}
        sharpness={5}
      />
      <Mottle
        d={skin}
        colour={radial([
          [0.7, "#4a1c0a"],
          [0.96, "#4a1c0a", 0],
        ])}
        size={95}
        cover={0.35}
        sharpness={8}
        opacity={0.9}
      />
      <Mottle d={skin} colour={browning(0.8)} size={24} cover={0.12} sharpness={7} opacity={0.6} />
      <Glow
        at={[-radius * 0.35, -radius * 0.16]}
        rx={radius * 0.5}
        ry={radius * 0.14}
        turn={-12}
        opacity={0.28}
      />
      <Mottle
        d={skin}
        colour={radial(
          [
            [0, LIGHT],
            [1, LIGHT, 0],
          ],
          [0.3, 0.36],
          0.3,
        )}
        size={26}
        cover={0.2}
        sharpness={10}
        opacity={0.75}
      />
    </g>
  );
});

/** The matt, even gold of a baked fromage blanc, with the pale shoulder left as it sinks. */
export const GoldenSkin = stamp(({ radius }: Props) => {
  const skin = pathOf(round(radius));
  return (
    <Texture of="dough">
      <path
        d={skin}
        fill={radial([
          [0, browning(0.3)],
          [0.68, browning(0.42)],
          [0.8, browning(0.56)],
          [0.88, browning(0.36)],
          [1, browning(0.1)],
        ])}
      />
      <Mottle d={skin} colour={browning(0.62)} size={110} cover={0.4} opacity={0.5} />
    </Texture>
  );
});
