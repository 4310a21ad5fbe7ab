import { EmptyNotice } from "@mitron/ui";
import { CompassIcon } from "@mitron/ui/icons";
import type { ReactElement } from "react";
import { useMessages } from "../messages/bilingual";
import { commonMessages } from "../messages/common";
import { goHome } from "../navigation";
import { BackHeader, Page, PageScroll } from "./page";

/** For a link to something that does not exist. */
export function DeadEnd(): ReactElement {
  const messages = useMessages(commonMessages);
  return (
    <Page>
      <BackHeader />
      <PageScroll>
        <EmptyNotice
          icon={CompassIcon}
          {...messages.notFound}
          action={messages.browseRecipes}
          onAction={goHome}
        />
      </PageScroll>
    </Page>
  );
}
