import { shellsOf, UpturnedShell } from "./coques";
import { SHELL_HEIGHT, shellTop } from "./shell";

export default shellsOf(UpturnedShell, shellTop(SHELL_HEIGHT + 24));
