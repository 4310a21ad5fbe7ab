import { diced } from "../diced";

export default diced({ colour: "#efd6a2", skin: "#cf9a5a", scale: 0.46, spacing: 38, rough: true });
