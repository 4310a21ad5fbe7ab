import { oblongBatch } from "./oblong-batch";

export default oblongBatch(() => ({ shape: "pinked", thickness: 12 }));
