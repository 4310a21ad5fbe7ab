import { Flat, stamp } from "../../kit/at";
import { Cylinder } from "../../kit/cylinder";
import { Shadow } from "../../kit/light";
import { CITRUS, type CitrusName, CitrusSlice } from "../../toppings/fruit/citrus";
import { Raspberry } from "../../toppings/fruit/raspberry";

// Each lies on the origin with its shadow, on the table or on a plate.

type RaspberryProps = { shape: number; open?: boolean; lean?: number };

export const LooseRaspberry = stamp(({ shape, open, lean }: RaspberryProps) => (
  <g>
    <Shadow at={[0, -3]} rx={27} ry={12} />
    <Raspberry shape={shape} open={open} turn={lean} />
  </g>
));

type SliceProps = { fruit: CitrusName; candied?: boolean };

const SLICE = { radius: 70, height: 8 };

export const LooseCitrusSlice = stamp(({ fruit, candied }: SliceProps) => (
  <g>
    <Shadow rx={SLICE.radius - 4} />
    <Cylinder {...SLICE} colour={CITRUS[fruit].peel} />
    <Flat at={[0, -SLICE.height]}>
      <CitrusSlice fruit={fruit} candied={candied} />
    </Flat>
  </g>
));
