import { oblongBatch } from "./oblong-batch";

export default oblongBatch(() => ({ shape: "oblong", thickness: 34, finish: "frost" }));
