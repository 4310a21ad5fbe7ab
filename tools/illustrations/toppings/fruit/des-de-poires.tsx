import { diced } from "../diced";

export default diced({ colour: "#f1e7b8", scale: 1.1, spacing: 66, wet: true });
