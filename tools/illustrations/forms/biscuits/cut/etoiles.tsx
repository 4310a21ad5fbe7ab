import { cutterBatch } from "./cutter-batch";

export default cutterBatch("star", 28);
