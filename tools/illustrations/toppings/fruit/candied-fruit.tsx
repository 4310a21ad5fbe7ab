import type { VNode } from "preact";
import type { Placement } from "../../kit/at";
import { Baton } from "../baton";
import { Chunk } from "../chunk";

const CANDIED = { cherry: "#d4222c", orange: "#ee8a1e", angelica: "#5f9c3c", melon: "#f2c23e" };

/** A sticky die standing on the origin, 40 wide. A whole cherry is `<Cherry candied>`. */
export function CandiedFruit({
  fruit,
  ...rest
}: Placement & { fruit: keyof typeof CANDIED; shape: number }): VNode {
  return <Chunk {...rest} colour={CANDIED[fruit]} wet />;
}

/** A strip of candied peel lying on the origin, 130 long. */
export function OrangePeel(props: Placement & { facing: number }): VNode {
  return (
    <Baton
      {...props}
      colour="#e8761a"
      flesh="#f7b648"
      length={130}
      width={17}
      height={10}
      bend={14}
    />
  );
}
