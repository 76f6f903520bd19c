import { cva } from "class-variance-authority";
import { ActivityIndicator, Pressable, type PressableProps } from "react-native";

import { type ColorToken, mergeClassNames, useColor } from "@/lib/styles";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const buttonVariants = cva(
  "min-h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-control",
  {
    variants: {
      variant: {
        filled: "bg-primary active:opacity-80",
        outline: "border border-border active:bg-muted",
        ghost: "active:bg-muted",
        destructive: "border border-destructive active:bg-muted",
      },
    },
  },
);

const CONTENT_COLORS = {
  filled: "primary-foreground",
  outline: "foreground",
  ghost: "foreground",
  destructive: "destructive",
} satisfies Record<string, ColorToken>;

type ButtonProps = PressableProps & {
  label: string;
  icon?: IconName;
  variant?: keyof typeof CONTENT_COLORS;
  isLoading?: boolean;
};

export const Button = ({
  label,
  icon,
  variant = "filled",
  isLoading = false,
  disabled,
  className,
  ...props
}: ButtonProps) => {
  const color = useColor(CONTENT_COLORS[variant]);
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={mergeClassNames(
        buttonVariants({ variant }),
        "max-w-full px-3 py-2",
        disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden size={16} color={color} />}
      {icon && !isLoading && <Icon name={icon} color={CONTENT_COLORS[variant]} />}
      <Text variant="label" className="shrink text-center" style={{ color }}>
        {label}
      </Text>
    </Pressable>
  );
};

type IconButtonProps = Omit<ButtonProps, "isLoading"> & { icon: IconName };

export const IconButton = ({
  label,
  icon,
  variant = "ghost",
  className,
  ...props
}: IconButtonProps) => (
  <Pressable
    role="button"
    aria-label={label}
    className={mergeClassNames(
      buttonVariants({ variant }),
      props.disabled && "opacity-40",
      className,
    )}
    {...props}
  >
    <Icon name={icon} size={variant === "ghost" ? 22 : 18} color={CONTENT_COLORS[variant]} />
  </Pressable>
);
