import type { VNode } from "preact";
import { Pyramid } from "../../forms/macarons/pyramide";
import { Resting } from "../../forms/macarons/resting";
import { At } from "../../kit/at";
import { Plate } from "../../kit/plate";
import { FLAVOURS } from "./parts/flavours";

const { chocolate, raspberry } = FLAVOURS;

export default function PyramideDeMacarons(): VNode {
  return (
    <g>
      <At at={[550, 604]}>
        <Plate radius={330} />
        <At scale={0.97}>
          <Pyramid flavours={[chocolate, raspberry]} pearls={1} />
        </At>
      </At>
      <Resting at={[130, 636]} flavour={chocolate} scale={0.62} />
      <Resting at={[134, 580]} flavour={raspberry} scale={0.62} />
      <Resting at={[212, 700]} flavour={raspberry} scale={0.62} />
    </g>
  );
}
