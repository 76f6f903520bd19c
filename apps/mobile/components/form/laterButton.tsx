import { Button } from "../ui/button";
import { confirmDiscard } from "./useDiscardGuard";

type LaterButtonProps = { hasUnsavedInput: boolean; onPostpone: () => void };

/** Skips a step, beside the screen's title. */
export const LaterButton = ({ hasUnsavedInput, onPostpone }: LaterButtonProps) => (
  <Button
    variant="ghost"
    label="Later"
    onPress={() => (hasUnsavedInput ? confirmDiscard(onPostpone) : onPostpone())}
    className="-mt-1 -mr-2"
  />
);
