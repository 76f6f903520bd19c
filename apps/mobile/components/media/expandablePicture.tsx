import { useState } from "react";
import { Modal, Pressable, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { mergeClassNames } from "@/lib/styles";

import { IconButton } from "../ui/button";
import { Picture, type PictureProps } from "./picture";

const MAX_ZOOM = 5;

const ZoomablePicture = ({ source, label }: PictureProps) => {
  const { width, height } = useSafeAreaFrame();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const moveBy = (changeX: number, changeY: number) => {
    "worklet";
    const overflow = (scale.get() - 1) / 2;
    const { x, y } = offset.get();
    offset.set({
      x: clamp(x + changeX, -width * overflow, width * overflow),
      y: clamp(y + changeY, -height * overflow, height * overflow),
    });
  };
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_ZOOM));
    moveBy(0, 0);
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => moveBy(changeX, changeY));
  const style = useAnimatedStyle(() => ({
    flex: 1,
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <Animated.View style={style}>
        <Picture
          source={source}
          label={label}
          size="full"
          className="flex-1 rounded-none bg-background"
        />
      </Animated.View>
    </GestureDetector>
  );
};

const PictureViewer = ({ onClose, ...picture }: PictureProps & { onClose: () => void }) => {
  const topInset = useSafeAreaInsets().top;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={picture.label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <View className="flex-1 overflow-hidden bg-background">
          <ZoomablePicture {...picture} />
          <View className="absolute right-0 p-2" style={{ top: topInset }}>
            <IconButton icon="x" label="Close" onPress={onClose} className="bg-background" />
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
};

/** A picture that opens full screen when tapped. */
export const ExpandablePicture = ({ className, ...picture }: PictureProps) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${picture.label}, open full screen`}
        onPress={() => setIsOpen(true)}
        className={mergeClassNames("active:opacity-80", className)}
      >
        <Picture {...picture} className="grow" />
      </Pressable>
      {isOpen && <PictureViewer {...picture} onClose={() => setIsOpen(false)} />}
    </>
  );
};
