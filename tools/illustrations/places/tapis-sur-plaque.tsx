import { Tray } from "../kit/boards";
import { raised, rectangular } from "../kit/surface";
import { trayOf } from "./flat-support";
import { SiliconeMat } from "./silicone-mat";

export default trayOf((size) => (
  <g>
    <Tray {...size} lined={false} />
    <SiliconeMat over={raised(rectangular(size.halfWidth - 24, size.halfDepth - 34), 4)} />
  </g>
));
