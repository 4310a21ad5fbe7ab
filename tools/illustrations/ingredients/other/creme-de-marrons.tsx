import { jarOf } from "../containers/jar";
import { Chestnut } from "./chestnut";

export default jarOf("paste", "#7c4e2c", <Chestnut at={[0, 19]} scale={0.68} />);
