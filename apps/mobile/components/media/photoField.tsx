import { useIsMutating, useMutation } from "@tanstack/react-query";
import { Pressable, View } from "react-native";

import type { ImageSource } from "@/data/hooks/media";
import type { LocalImage } from "@/lib/localImage";
import { PermissionDeniedError, type PhotoSource, pickPhoto } from "@/lib/photos";

import { ErrorMessage } from "../form/errorMessage";
import { PermissionBanner } from "../settings/permissionBanner";
import { Button } from "../ui/button";
import { Icon } from "../ui/icon";
import { Picture } from "./picture";

const PHOTO_MUTATION_KEY = ["pickPhoto"];

const SOURCES = [
  { source: "camera", label: "Camera", icon: "camera" },
  { source: "library", label: "Library", icon: "image" },
] as const;

/** True while a photo is being picked or compressed. A form waits, or it would be saved without it. */
export const useIsPickingPhoto = () => useIsMutating({ mutationKey: PHOTO_MUTATION_KEY }) > 0;

type PhotoFieldProps = {
  photo: ImageSource | null;
  onChange: (photo: LocalImage | null) => unknown;
};

export const PhotoField = ({ photo, onChange }: PhotoFieldProps) => {
  const { mutate, isPending, variables, error } = useMutation({
    mutationKey: PHOTO_MUTATION_KEY,
    mutationFn: async (source: PhotoSource) => {
      const pickedPhoto = await pickPhoto(source);
      if (pickedPhoto) await onChange(pickedPhoto);
    },
  });

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {photo && (
          <View>
            <Picture source={photo} label="Your photo" className="size-24" />
            <Pressable
              role="button"
              aria-label="Remove photo"
              onPress={() => onChange(null)}
              className="absolute right-0 size-11 items-end p-1 active:opacity-60"
            >
              <View className="rounded-full bg-background p-1">
                <Icon name="x" size={14} />
              </View>
            </Pressable>
          </View>
        )}
        {SOURCES.map(({ source, label, icon }) => (
          <Button
            key={source}
            variant="outline"
            icon={icon}
            label={label}
            isLoading={isPending && variables === source}
            onPress={() => mutate(source)}
            className="min-h-24 grow flex-col"
          />
        ))}
      </View>
      {error instanceof PermissionDeniedError ? (
        <PermissionBanner icon="camera-off" message={error.message} />
      ) : (
        <ErrorMessage error={error} />
      )}
    </View>
  );
};
