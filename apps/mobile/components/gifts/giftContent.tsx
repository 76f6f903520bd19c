import { usePerson } from "@/data/hooks/home";
import type { ImageSource } from "@/data/hooks/media";
import { HUE_BORDERS, mergeClassNames } from "@/lib/styles";

import { ExpandablePicture } from "../media/expandablePicture";
import { Card } from "../ui/card";
import { Text } from "../ui/text";

// A longer note reads better as a letter than as centred lines.
const MAX_CENTERED_TEXT_LENGTH = 160;

type GiftContentProps = {
  giverId: string;
  image: ImageSource | null;
  text: string | null;
  onImageLoad?: () => void;
};

/** An unwrapped gift, framed in its giver's hue. */
export const GiftContent = ({ giverId, image, text, onImageLoad }: GiftContentProps) => {
  const { hue } = usePerson(giverId);
  return (
    <Card className={`border-2 ${HUE_BORDERS[hue]}`}>
      {image && (
        <ExpandablePicture
          source={image}
          label="The gift"
          size="full"
          hasNaturalHeight
          onLoad={onImageLoad}
        />
      )}
      {text ? (
        <Text
          selectable
          className={mergeClassNames(
            "text-lg",
            !image && "px-2 py-8",
            text.length <= MAX_CENTERED_TEXT_LENGTH && "text-center",
          )}
        >
          {text}
        </Text>
      ) : null}
    </Card>
  );
};
