import { bowlOf } from "./bowl";

// Stoneware rather than porcelain, so that milk and sugar show against it.
export default bowlOf({ radius: 270, height: 215, inside: "#ddd3c3", scale: 1.2 });
