import { Button, EmptyNotice } from "@mitron/ui";
import { TriangleAlertIcon } from "@mitron/ui/icons";
import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { useMessages } from "../../messages/bilingual";
import { commonMessages } from "../../messages/common";
import { goBack } from "../../navigation";

/** Built from as little as possible, since anything else may be what threw. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const messages = useMessages(commonMessages);
  return (
    <ScrollView className="bg-page" contentContainerClassName="grow justify-center p-6">
      <EmptyNotice
        icon={TriangleAlertIcon}
        {...messages.crash}
        action={messages.retry}
        onAction={retry}
      />
      <Button look="plain" label={messages.back} onPress={goBack} />
    </ScrollView>
  );
}
