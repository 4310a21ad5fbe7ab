import { Tray } from "../kit/boards";
import { trayOf } from "./flat-support";

export default trayOf((size) => <Tray {...size} lined={false} />);
