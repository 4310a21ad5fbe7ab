import type { VNode } from "preact";
import { Glow } from "../../kit/light";
import type { Surface } from "../../kit/surface";
import { Texture, type TextureName } from "../../kit/texture";
import { isLoose, Level } from "./mixture";

type Props = { colour: string; surface: Surface; texture?: TextureName };

/** What lies under a dry mixture: more of the same in a vessel, a dusting on the table. */
export function Bed({ colour, surface, texture }: Props): VNode {
  if (isLoose(surface))
    return <Glow rx={surface.halfWidth * 1.25} colour={colour} opacity={0.45} />;
  return (
    <Texture of={texture}>
      <Level colour={colour} surface={surface} />
    </Texture>
  );
}
