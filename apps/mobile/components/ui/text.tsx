import { cva, type VariantProps } from "class-variance-authority";
import { Text as NativeText, type TextProps } from "react-native";

import { mergeClassNames } from "@/lib/styles";

const textVariants = cva("min-w-0 text-foreground", {
  variants: {
    variant: {
      title: "text-2xl font-semibold tracking-tight web:text-[min(1.5rem,36px)]",
      heading: "text-lg leading-tight font-semibold",
      body: "text-base",
      label: "text-sm font-medium",
      description: "text-sm text-muted-foreground",
      caption: "text-xs text-muted-foreground",
    },
  },
  defaultVariants: { variant: "body" },
});

// A title is large already, so it grows less than body text and long words still fit a line.
const TITLE_PROPS = { role: "heading", maxFontSizeMultiplier: 1.5 } as const;

export const Text = ({
  variant,
  className,
  ...props
}: TextProps & VariantProps<typeof textVariants>) => (
  <NativeText
    {...(variant === "title" && TITLE_PROPS)}
    className={mergeClassNames(textVariants({ variant }), className)}
    {...props}
  />
);
