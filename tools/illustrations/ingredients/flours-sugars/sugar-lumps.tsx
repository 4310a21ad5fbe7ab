import { stamp } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { Texture } from "../../kit/texture";
import { Chunk } from "../../toppings/chunk";

/** Two lumps on the table, which tell a bowl of sugar from any other powder. */
export const SugarLumps = stamp(({ colour }: { colour: string }) => (
  <g>
    <Shadow at={[16, -8]} rx={21} />
    <Shadow at={[-20, 6]} rx={21} />
    <Texture of="powder">
      <Chunk at={[16, -8]} colour={colour} shape={0} scale={1.1} />
      <Chunk at={[-20, 6]} colour={colour} shape={2} scale={1.1} />
    </Texture>
  </g>
));
