import { At, stamp } from "../../kit/at";
import { times } from "../../kit/maths";

const GRAIN = "M0 0C-7-5-6-15 0-21 6-15 7-5 0 0Z";

/** A printed ear of wheat, upright and centred on the origin, 90 high. */
export const WheatEar = stamp(({ colour }: { colour: string }) => (
  <g fill={colour}>
    <path d="M0 42V-20" stroke={colour} stroke-width={2.2} />
    <path d={GRAIN} transform="translate(0 -20)" />
    {times(4, (row) =>
      [-1, 1].map((side) => (
        <At at={[side, row * 12 - 12]} turn={side * 38}>
          <path d={GRAIN} />
          <path d={`M0-20l${-side * 5}-13`} stroke={colour} stroke-width={0.9} />
        </At>
      )),
    )}
  </g>
));
