import { type ComponentProps, lazy, Suspense } from "react";
import { ActivityIndicator } from "react-native";

import { loadSkia } from "@/lib/platform/skia";
import { useColor } from "@/lib/styles";

import { FixedScreen } from "../ui/screen";

const DrawingEditor = lazy(async () => {
  await loadSkia();
  return { default: (await import("./editor")).DrawingEditor };
});

type DrawingPageProps = ComponentProps<typeof DrawingEditor> & {
  title: string;
  onBack?: () => void;
};

export const DrawingPage = ({ title, onBack, ...editorProps }: DrawingPageProps) => (
  <FixedScreen title={title} onBack={onBack}>
    <Suspense
      fallback={
        <ActivityIndicator
          aria-label="Loading"
          color={useColor("muted-foreground")}
          className="flex-1"
        />
      }
    >
      <DrawingEditor {...editorProps} />
    </Suspense>
  </FixedScreen>
);
