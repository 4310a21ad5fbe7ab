import { bowlOf } from "./bowl";

// Steel inside, so that egg whites and cream stand out against it.
export default bowlOf({ radius: 320, height: 225, inside: "#c6ccd1" });
