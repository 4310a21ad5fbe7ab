import { Button, Card, FieldError, ProgressBar, Text, TitledSection } from "@mitron/ui";
import { DownloadIcon } from "@mitron/ui/icons";
import { useFocusEffect } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, useCallback } from "react";
import { overviewAtom } from "../../../atoms/catalogue";
import {
  cancelDownloadAtom,
  downloadMediaAtom,
  lastDownloadOutcomeAtom,
  mediaStockAtom,
  removeDownloadsAtom,
  takeStockAtom,
} from "../../../atoms/downloads";
import { settingsAtom } from "../../../atoms/settings";
import type { MediaStock } from "../../../catalogue/download-media";
import { useMessages } from "../../../messages/bilingual";
import { commonMessages } from "../../../messages/common";
import { settingsMessages } from "../../../messages/settings";
import { useServices } from "../../../provider/services";

export function OfflineMedia(): ReactElement {
  const messages = useMessages(settingsMessages);
  const common = useMessages(commonMessages);
  const { catalogueApi } = useServices();
  const { version, recipes } = useAtomValue(overviewAtom);
  const stock = useAtomValue(mediaStockAtom);
  const takeStock = useSetAtom(takeStockAtom);

  useFocusEffect(
    useCallback(() => {
      takeStock();
    }, [takeStock]),
  );

  return (
    <TitledSection
      title={messages.offline}
      caption={messages.catalogue(version, common.recipeCount(recipes.length))}
    >
      <Card className="gap-3 p-4">
        {catalogueApi ? stock && <DownloadControls {...stock} /> : <Text>{messages.noServer}</Text>}
      </Card>
    </TitledSection>
  );
}

function DownloadControls({ missingBytes, totalBytes }: MediaStock): ReactElement {
  const messages = useMessages(settingsMessages);
  const common = useMessages(commonMessages);
  const { mediaOfflineState } = useAtomValue(settingsAtom);
  const lastOutcome = useAtomValue(lastDownloadOutcomeAtom);
  const download = useSetAtom(downloadMediaAtom);
  const cancel = useSetAtom(cancelDownloadAtom);
  const removeDownloads = useSetAtom(removeDownloadsAtom);
  const presentBytes = totalBytes - missingBytes;
  const hasFailed = mediaOfflineState === "failed";

  if (mediaOfflineState === "downloading") {
    const progress = messages.downloading(presentBytes, totalBytes);
    return (
      <>
        <Text>{progress}</Text>
        <ProgressBar label={progress} done={presentBytes} total={totalBytes} />
        <Button look="outline" label={messages.cancel} onPress={cancel} />
      </>
    );
  }

  return (
    <>
      <Text>
        {missingBytes > 0 ? messages.toDownload(missingBytes) : messages.downloaded(totalBytes)}
      </Text>
      {hasFailed && (
        <FieldError message={lastOutcome === "no-space" ? messages.noSpace : messages.failed} />
      )}
      {missingBytes > 0 && (
        <Button
          icon={DownloadIcon}
          label={hasFailed ? common.retry : messages.download}
          onPress={() => void download()}
        />
      )}
      {presentBytes > 0 && (
        <Button look="outline" label={messages.removeDownloads} onPress={removeDownloads} />
      )}
    </>
  );
}
