import { cutterBatch } from "./cutter-batch";

export default cutterBatch("heart", 22);
