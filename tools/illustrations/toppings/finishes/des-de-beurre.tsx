import { diced } from "../diced";

export default diced({ colour: "#fae58e", scale: 1.4, spacing: 120 });
