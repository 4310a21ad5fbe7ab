import { Button } from "@mitron/ui";
import type { ReactElement } from "react";
import { useMessages } from "../../messages/bilingual";
import { cookingMessages } from "../../messages/cooking";
import type { CookingSession } from "./use-session";
import { MicSwitch } from "./voice/mic-switch";

type Props = { session: CookingSession; onRetryListening: () => void };

export function Controls({
  session: { recipe, step, position, goTo },
  onRetryListening,
}: Props): ReactElement {
  const messages = useMessages(cookingMessages);
  const isAtEnd = position >= recipe.steps.length - 1;

  return (
    <>
      <Button
        size="large"
        look="outline"
        className="flex-1 px-0"
        label={messages.previous}
        disabled={position === 0}
        onPress={() => goTo(position - 1)}
      />
      <MicSwitch onRetry={onRetryListening} />
      <Button
        size="large"
        className="flex-1 px-0"
        label={isAtEnd ? messages.finish : messages.next}
        disabled={!step}
        onPress={() => goTo(position + 1)}
      />
    </>
  );
}
