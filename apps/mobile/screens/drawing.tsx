import { useState } from "react";

import { DrawingPage } from "@/components/drawing/drawingPage";
import type { Stroke } from "@/components/drawing/strokes";
import { useDiscardGuard } from "@/components/form/useDiscardGuard";
import { useFinishScreen } from "@/components/form/useFinishScreen";
import { useComposer } from "@/components/messages/useComposer";
import { usePartnerName } from "@/data/hooks/home";
import type { LocalImage } from "@/lib/localImage";

export const DrawingScreen = () => {
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const sendMessage = useComposer();
  const finishScreen = useFinishScreen();
  const partnerName = usePartnerName();
  useDiscardGuard(strokes.length > 0);

  const sendDrawing = async (image: LocalImage) => {
    await sendMessage({ kind: "drawing", image });
    finishScreen();
  };

  return (
    <DrawingPage
      title={`Draw for ${partnerName}`}
      strokes={strokes}
      setStrokes={setStrokes}
      submitLabel="Send drawing"
      onSubmit={sendDrawing}
    />
  );
};
