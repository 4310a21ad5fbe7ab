import { dusted } from "../grains/dust";

export default dusted({ colour: "#fdfaf3", shade: "#c9b799", veil: 0.3, grain: 1.3 });
