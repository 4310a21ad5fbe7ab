import { openCone } from "./rising-cone";

export default openCone(1);
