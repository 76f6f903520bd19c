import type { Hue } from "@bothways/core/contract/users";
import { type PropsWithChildren, Suspense, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { ActivityIndicator, type LayoutRectangle, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { useColor } from "@/lib/styles";

import { Unwrapping } from "../skia/lazyViews";

const CONFETTI_HEIGHT = 104;

/** The height of the area under the heading in which the box is drawn. */
export const GIFT_BOX_AREA_HEIGHT = 360;

type UnwrappingStageProps = PropsWithChildren<{ progress: SharedValue<number>; hue: Hue }>;

/** Draws confetti above the heading in `children` and the box below it. Without Skia, the gift still opens. */
export const UnwrappingStage = ({ children, ...unwrappingProps }: UnwrappingStageProps) => {
  const spinnerColor = useColor("muted-foreground");
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    <View className="gap-0.5" onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {layout && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute inset-x-0 top-0"
          style={{ height: layout.height + GIFT_BOX_AREA_HEIGHT }}
        >
          <ErrorBoundary fallback={null}>
            <Suspense
              fallback={
                <ActivityIndicator
                  color={spinnerColor}
                  className="mt-auto"
                  style={{ height: GIFT_BOX_AREA_HEIGHT }}
                />
              }
            >
              <Unwrapping
                {...unwrappingProps}
                confettiHeight={CONFETTI_HEIGHT}
                center={{ x: layout.width / 2, y: layout.height + GIFT_BOX_AREA_HEIGHT / 2 }}
              />
            </Suspense>
          </ErrorBoundary>
        </View>
      )}
      <View style={{ height: CONFETTI_HEIGHT }} />
      {children}
    </View>
  );
};
