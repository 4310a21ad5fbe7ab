import type { Recipe } from "@mitron/domain/catalogue";
import type { ReactElement } from "react";
import { MediaFrame } from "./media-frame";
import { Picture } from "./picture";
import { Thumbnail } from "./thumbnail";

/** The thumbnail shows at once, and the full picture sharpens it. */
export function Hero({ recipe }: { recipe: Recipe }): ReactElement {
  return (
    <MediaFrame>
      <Thumbnail mediaKey={recipe.thumbnailKey} className="absolute inset-0" />
      <Picture
        mediaKey={recipe.heroImageKey}
        thumbnailKey={recipe.thumbnailKey}
        alt={recipe.title}
      />
    </MediaFrame>
  );
}
