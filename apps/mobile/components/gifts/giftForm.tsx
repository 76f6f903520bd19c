import type { ReadableGift } from "@bothways/core/contract/gifts";
import { TEXT_LIMITS } from "@bothways/core/limits";
import { useStore } from "@tanstack/react-form";
import { useState } from "react";
import { View } from "react-native";

import { useHome } from "@/data/contexts";
import { usePartnerName } from "@/data/hooks/home";

import { DrawingPage } from "../drawing/drawingPage";
import type { Stroke } from "../drawing/strokes";
import { ErrorMessage } from "../form/errorMessage";
import { LaterButton } from "../form/laterButton";
import { SubmitButton } from "../form/submitButton";
import { TextField } from "../form/textField";
import { useDiscardGuard } from "../form/useDiscardGuard";
import { getTextFieldProps } from "../form/useSchemaForm";
import { PhotoField, useIsPickingPhoto } from "../media/photoField";
import { Picture } from "../media/picture";
import { Button } from "../ui/button";
import { Screen } from "../ui/screen";
import { SegmentedControl } from "../ui/segmentedControl";
import { Suggestions } from "../ui/suggestions";
import { GiftContent } from "./giftContent";
import { getGiftImage, useGiftForm } from "./useGiftForm";

const TYPE_OPTIONS = [
  { value: "note", label: "Note" },
  { value: "photo", label: "Photo" },
  { value: "drawing", label: "Drawing" },
] as const;

const GIFT_IDEAS = [
  { label: "Breakfast in bed", text: "Breakfast in bed, on a morning you choose." },
  { label: "Dinner out", text: "Dinner is on me. You pick the place." },
  { label: "A day trip", text: "A day out together. I'll plan it, you just come along." },
  { label: "No chores", text: "A whole weekend with no chores. They're all mine." },
];

// The strokes of a drawing that was wrapped earlier are not kept, so it can only be replaced.
const getDrawingLabel = (strokes: Stroke[], hasImage: boolean) => {
  if (strokes.length > 0) return "Draw some more";
  return hasImage ? "Draw a new one" : "Start drawing";
};

type GiftFormProps = { gift?: ReadableGift; onSaved: () => void; onPostpone?: () => void };

export const GiftForm = ({ gift, onSaved, onPostpone }: GiftFormProps) => {
  const { me } = useHome();
  const partnerName = usePartnerName();
  const isPickingPhoto = useIsPickingPhoto();
  const [page, setPage] = useState<"form" | "drawing" | "preview">("form");
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const { form, submitForm, isEdited, isSubmitting, submitError, uploadProgress } = useGiftForm({
    gift,
    onSaved,
  });
  const values = useStore(form.store, (state) => state.values);
  const hasUnsavedInput = isEdited || strokes.length > 0;
  useDiscardGuard(hasUnsavedInput);

  const showForm = () => setPage("form");
  const image = getGiftImage(values);
  const isNote = values.type === "note";

  if (page === "drawing") {
    return (
      <DrawingPage
        title="Draw your gift"
        onBack={showForm}
        strokes={strokes}
        setStrokes={setStrokes}
        submitLabel="Use this drawing"
        onSubmit={(drawing) => {
          form.setFieldValue("drawing", drawing);
          showForm();
        }}
      />
    );
  }

  if (page === "preview") {
    return (
      <Screen title="Preview" description={`What ${partnerName} will unwrap.`} onBack={showForm}>
        <GiftContent giverId={me.id} image={image} text={values.text.trim()} />
      </Screen>
    );
  }

  return (
    <Screen
      title={gift ? "Change your gift" : `Wrap a gift for ${partnerName}`}
      description="It stays a surprise until their goal is complete."
      action={
        onPostpone && <LaterButton hasUnsavedInput={hasUnsavedInput} onPostpone={onPostpone} />
      }
      footer={
        <SubmitButton
          icon="gift"
          label={gift ? "Save" : "Wrap it"}
          disabled={isPickingPhoto}
          isLoading={isSubmitting}
          error={submitError}
          uploadProgress={uploadProgress}
          onPress={submitForm}
        />
      }
    >
      <SegmentedControl
        label="Kind of gift"
        options={TYPE_OPTIONS}
        value={values.type}
        onChange={(type) => form.setFieldValue("type", type)}
      />
      {values.type === "photo" && (
        <PhotoField photo={image} onChange={(photo) => form.setFieldValue("photo", photo)} />
      )}
      {values.type === "drawing" && (
        <View className="flex-row gap-2">
          {image && (
            <Picture source={image} label="Your drawing" className="size-24 border border-border" />
          )}
          <Button
            variant="outline"
            icon="edit-2"
            label={getDrawingLabel(strokes, image !== null)}
            onPress={() => setPage("drawing")}
            className="min-h-24 flex-1 flex-col"
          />
        </View>
      )}
      <form.Field name="type">
        {(field) => <ErrorMessage error={field.state.meta.errors[0]?.message} />}
      </form.Field>
      <form.Field name="text">
        {(field) => (
          <TextField
            multiline
            label={isNote ? "Your note" : "A few words (optional)"}
            placeholder={isNote ? "A promise, a plan, a few kind words" : undefined}
            limit={TEXT_LIMITS.giftNote}
            className={isNote ? "min-h-40" : undefined}
            {...getTextFieldProps(field)}
          />
        )}
      </form.Field>
      {isNote && values.text === "" ? (
        <Suggestions
          suggestions={GIFT_IDEAS}
          onSelect={({ text }) => form.setFieldValue("text", text)}
        />
      ) : (
        <Button
          variant="outline"
          icon="eye"
          label="Preview"
          disabled={!isNote && !image}
          onPress={() => setPage("preview")}
        />
      )}
      {!gift && (
        <form.Field name="hint">
          {(field) => (
            <TextField
              label="A first hint (optional)"
              placeholder="They'll see this right away"
              limit={TEXT_LIMITS.hint}
              {...getTextFieldProps(field)}
            />
          )}
        </form.Field>
      )}
    </Screen>
  );
};
