import { type ReactElement, useState } from "react";
import type { OpenRecipe } from "../../catalogue/scaled-lines";
import { Page, PageScroll } from "../../components/page";
import { Controls } from "./controls";
import { FinishedPanel } from "./finished-panel";
import { CookingHeader } from "./header";
import { StepView } from "./step-view";
import { SwipeArea } from "./swipe-area";
import { useSession } from "./use-session";
import {
  usePicturesAhead,
  useStayAwake,
  useStepAnnouncement,
  useTimerOrigin,
} from "./use-session-effects";
import { ReplyBubble } from "./voice/reply-bubble";
import { useVoiceControl } from "./voice/use-voice-control";
import { VoiceBanner } from "./voice/voice-banner";

export function CookingScreen(open: OpenRecipe): ReactElement {
  const session = useSession(open);
  const retryListening = useVoiceControl(session);
  const [visibleHeight, setVisibleHeight] = useState<number>();
  useStayAwake();
  useTimerOrigin(session);
  useStepAnnouncement(session);
  usePicturesAhead(session);

  const { recipe, step, position, goTo } = session;
  return (
    <Page footer={<Controls session={session} onRetryListening={retryListening} />}>
      <CookingHeader recipe={recipe} position={position} />
      <VoiceBanner onRetry={retryListening} />
      <SwipeArea onSwipe={(steps) => goTo(position + steps)} onResize={setVisibleHeight}>
        {/* A new key for each step scrolls back to the top and releases the last step's video. */}
        <PageScroll key={position} className="gap-4 pt-3">
          {step ? (
            <StepView session={session} step={step} visibleHeight={visibleHeight} />
          ) : (
            <FinishedPanel recipe={recipe} />
          )}
        </PageScroll>
      </SwipeArea>
      <ReplyBubble />
    </Page>
  );
}
