import { dusted } from "../grains/dust";

export default dusted({ colour: "#fdfaf3", shade: "#c9b799", veil: 0.36, grain: 1.3 });
