import { giftTextSchema, type GiftType, type ReadableGift } from "@bothways/core/contract/gifts";
import { hintTextSchema } from "@bothways/core/contract/messages";
import { useState } from "react";
import { z } from "zod";

import { useApiWrite } from "@/data/hooks/api";
import { getRemoteImage, type RemoteImage, useImageUpload } from "@/data/hooks/media";
import { createId } from "@/lib/ids";
import type { LocalImage } from "@/lib/localImage";

import { useSchemaForm } from "../form/useSchemaForm";

type GiftImage = RemoteImage | LocalImage | null;

/** The photo and the drawing are both kept, so switching the type loses neither. */
type GiftImages = { type: GiftType; photo: GiftImage; drawing: GiftImage };

export const getGiftImage = (values: GiftImages) =>
  values.type === "note" ? null : values[values.type];

const giftFormSchema = z
  .object({
    type: z.custom<GiftType>(),
    photo: z.custom<GiftImage>(),
    drawing: z.custom<GiftImage>(),
    text: giftTextSchema,
    hint: hintTextSchema,
  })
  .refine((values) => values.type !== "note" || values.text, {
    path: ["text"],
    error: "Write your note first.",
  })
  .refine((values) => values.type === "note" || getGiftImage(values), {
    path: ["type"],
    error: "Add the picture first.",
  });

/** The form that wraps a new gift, or changes `gift`. */
export const useGiftForm = ({ gift, onSaved }: { gift?: ReadableGift; onSaved: () => void }) => {
  const [newGiftId] = useState(createId);
  const wrapGift = useApiWrite("wrapGift", ["gifts", "goals", "messages"]);
  const updateGift = useApiWrite("updateGift", ["gifts"]);
  const { progress: uploadProgress, uploadImage } = useImageUpload();

  const images: GiftImages = {
    type: gift?.type ?? "note",
    photo: gift?.type === "photo" ? getRemoteImage(gift) : null,
    drawing: gift?.type === "drawing" ? getRemoteImage(gift) : null,
  };

  const schemaForm = useSchemaForm({
    schema: giftFormSchema,
    defaultValues: { ...images, text: gift?.text ?? "", hint: "" },
    onSubmit: async (values) => {
      const content = {
        type: values.type,
        text: values.text,
        mediaKey: await uploadImage(getGiftImage(values)),
      };
      if (gift) await updateGift({ params: { id: gift.id }, body: content });
      else await wrapGift({ body: { ...content, id: newGiftId, hint: values.hint } });
      onSaved();
    },
  });
  return { ...schemaForm, uploadProgress };
};
