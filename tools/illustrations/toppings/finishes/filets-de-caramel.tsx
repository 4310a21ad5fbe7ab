import { drizzled } from "./drizzle";

export default drizzled("#c8741e");
