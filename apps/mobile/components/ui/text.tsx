import { cva, type VariantProps } from "class-variance-authority";
import { Text as NativeText, type TextProps } from "react-native";

import { mergeClassNames } from "@/lib/styles";

const textVariants = cva("text-foreground", {
  variants: {
    variant: {
      title: "text-2xl font-semibold tracking-tight",
      heading: "text-lg leading-tight font-semibold",
      body: "text-base",
      label: "text-sm font-medium",
      description: "text-sm text-muted-foreground",
      caption: "text-xs text-muted-foreground",
    },
  },
  defaultVariants: { variant: "body" },
});

export const Text = ({
  variant,
  className,
  ...props
}: TextProps & VariantProps<typeof textVariants>) => (
  <NativeText
    role={variant === "title" ? "heading" : undefined}
    className={mergeClassNames(textVariants({ variant }), className)}
    {...props}
  />
);
