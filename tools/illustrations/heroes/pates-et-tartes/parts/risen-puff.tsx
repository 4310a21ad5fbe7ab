import { slivers } from "../../../forms/viennoiseries/lamination";
import { stamp } from "../../../kit/at";
import { browning } from "../../../kit/colour";
import { CastShadow, Volume } from "../../../kit/light";
import { type Point, sample, scaled, sin } from "../../../kit/maths";
import { Mottle } from "../../../kit/mottle";
import { wallFill } from "../../../kit/paint";
import { blob, wobble } from "../../../kit/paths";
import { project, projectAll } from "../../../kit/projection";
import { seeded } from "../../../kit/random";
import { Texture } from "../../../kit/texture";

type Props = {
  /** Seen from above. */
  outline: readonly Point[];
  height: number;
  /** How far each sheet has buckled. */
  ripple: number;
};

const SHEET_SPACING = 15;

/** Puff pastry baked on its own, with its shadow: brittle sheets that steam has pushed apart. */
export const RisenPuff = stamp(({ outline, height, ripple }: Props) => {
  const random = seeded(height);
  const sheets = sample(Math.round(height / SHEET_SPACING), (share) => {
    const [phase, swell] = [
      random.between(0, 360),
      1 + 0.04 * sin(share * 180) + random.around(ripple / 160),
    ];
    return wobble(outline, ripple * 0.7, share).map((point) =>
      project(scaled(point, swell), share * height + ripple * sin(point[0] * 2.2 + phase)),
    );
  });
  const lid = blob(sheets.at(-1) ?? outline);
  return (
    <g>
      <CastShadow d={blob(projectAll(outline))} height={16} opacity={0.55} />
      <Texture of="crust">
        {sheets.map((edge, index) => (
          <g>
            <path
              d={slivers(edge, 12, index)}
              transform="translate(0 10)scale(0.98)"
              fill={browning(0.85)}
            />
            {[8, 4, 0].map((drop) => (
              <path
                d={blob(wobble(edge, 1.3, drop))}
                transform={`translate(0 ${drop})`}
                fill={wallFill(browning(random.between(0.26, 0.54)))}
                stroke={browning(0.1)}
                stroke-opacity={0.8}
                stroke-width={1.4}
              />
            ))}
          </g>
        ))}
      </Texture>
      <Texture of="dough">
        <Volume depth={12} shadeOpacity={0.4} lightOpacity={0.3}>
          <path d={lid} fill={browning(0.46)} />
          <Mottle d={lid} colour={browning(0.68)} size={110} opacity={0.8} />
        </Volume>
      </Texture>
    </g>
  );
});
