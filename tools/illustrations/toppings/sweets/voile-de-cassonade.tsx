import { dusted } from "../grains/dust";

export default dusted({ colour: "#cf964e", shade: "#8a5220", veil: 0.02, grain: 0.45 });
