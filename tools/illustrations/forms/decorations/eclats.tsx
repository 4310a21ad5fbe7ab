import { round } from "../../kit/surface";
import { shapeOf } from "../../kit/variants";
import { batchOf } from "../batch";
import { roundPiece } from "../figures";
import { splitBody } from "../layers";
import { NougatineShard } from "./brittle";
import { FlakeCluster } from "./candied-flakes";

export default batchOf({
  columns: 3,
  rows: 3,
  drawPiece: (layers, variant) => {
    const [{ colour }, nuts] = splitBody(layers, "caramel clair");
    const shape = shapeOf(variant);
    const art =
      nuts?.name === "amandes effilées" ? (
        <FlakeCluster shape={shape} scale={1.15} />
      ) : (
        <NougatineShard colour={colour} shape={shape} />
      );
    return { ...roundPiece(art, 110, 12), footprint: round(115, { halfDepth: 80 }) };
  },
});
