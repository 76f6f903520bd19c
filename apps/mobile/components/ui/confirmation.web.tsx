import { Modal, View } from "react-native";

import { createStore } from "@/lib/stores/store";
import { useStore } from "@/lib/stores/useStore";

import { Button } from "./button";
import { Card } from "./card";
import type { Confirmation } from "./confirmation";
import { Text } from "./text";

const openConfirmation = createStore<Confirmation | null>(null);

const closeConfirmation = () => openConfirmation.setState(null);

export const askConfirmation = (confirmation: Confirmation) =>
  openConfirmation.setState(confirmation);

/** react-native-web's Alert does nothing, so the app draws the dialog. */
export const ConfirmationHost = () => {
  const confirmation = useStore(openConfirmation);
  if (!confirmation) return null;

  const handleConfirm = () => {
    closeConfirmation();
    confirmation.onConfirm();
  };

  return (
    <Modal transparent aria-label={confirmation.title} onRequestClose={closeConfirmation}>
      <View className="flex-1 items-center justify-center bg-black/50 p-6">
        <Card className="w-full max-w-88 gap-2">
          <Text variant="heading" role="heading">
            {confirmation.title}
          </Text>
          <Text variant="description" className="pb-2">
            {confirmation.message}
          </Text>
          <Button variant="outline" label={confirmation.cancelLabel} onPress={closeConfirmation} />
          <Button variant="destructive" label={confirmation.confirmLabel} onPress={handleConfirm} />
        </Card>
      </View>
    </Modal>
  );
};
