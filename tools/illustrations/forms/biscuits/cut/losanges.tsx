import { cutterBatch } from "./cutter-batch";

export default cutterBatch("diamond", 15);
