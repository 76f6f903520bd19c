import { formatCount } from "@bothways/core/text/phrases";

import { QueryFallback } from "@/components/error/queryFallback";
import { SubmitButton } from "@/components/form/submitButton";
import { Banner } from "@/components/ui/banner";
import { FactList } from "@/components/ui/factList";
import { ProgressBar } from "@/components/ui/progressBar";
import { Screen } from "@/components/ui/screen";
import { useApiQuery } from "@/data/hooks/api";
import { useExportDownload } from "@/data/hooks/export";

const BYTES_PER_MEGABYTE = 1_000_000;
const HEADER = { title: "Export your story", description: "One zip file, yours to keep." };

export const ExportScreen = () => {
  const { data: summary, error, refetch } = useApiQuery("getExportSummary", {});
  const { download, receivedBytes } = useExportDownload();

  if (!summary) {
    return (
      <Screen {...HEADER}>
        <QueryFallback error={error} refetch={refetch} />
      </Screen>
    );
  }

  const { checkInCount, messageCount, imageCount, estimatedBytes } = summary;
  return (
    <Screen
      {...HEADER}
      footer={
        <>
          {download.isPending && (
            <ProgressBar label="Exporting" fraction={receivedBytes / Math.max(estimatedBytes, 1)} />
          )}
          {download.isSuccess && <Banner icon="check" message="Your export is ready." />}
          <SubmitButton
            icon="download"
            label={`Export, about ${Math.max(Math.round(estimatedBytes / BYTES_PER_MEGABYTE), 1)} MB`}
            isLoading={download.isPending}
            error={download.error}
            onPress={() => download.mutate()}
          />
        </>
      }
    >
      <FactList
        facts={[
          {
            icon: "check",
            text: `${formatCount(checkInCount, "check-in")}, also as a spreadsheet`,
          },
          { icon: "message-circle", text: formatCount(messageCount, "message") },
          { icon: "image", text: `${formatCount(imageCount, "picture")}, drawings included` },
          { icon: "book-open", text: "A page to browse it all offline" },
          { icon: "gift", text: "A gift still wrapped for you stays a surprise" },
        ]}
      />
    </Screen>
  );
};
