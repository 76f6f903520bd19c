import { type ComponentProps, Suspense } from "react";
import { ActivityIndicator } from "react-native";

import { useColor } from "@/lib/styles";

import { DrawingEditor } from "../skia/lazyViews";
import { FixedScreen } from "../ui/screen";

type DrawingPageProps = ComponentProps<typeof DrawingEditor> & {
  title: string;
  onBack?: () => void;
};

export const DrawingPage = ({ title, onBack, ...editorProps }: DrawingPageProps) => {
  const mutedColor = useColor("muted-foreground");
  return (
    <FixedScreen title={title} onBack={onBack}>
      <Suspense
        fallback={<ActivityIndicator aria-label="Loading" color={mutedColor} className="flex-1" />}
      >
        <DrawingEditor {...editorProps} />
      </Suspense>
    </FixedScreen>
  );
};
