import { clsx } from "clsx";
import type { ComponentProps } from "react";
import { type Icon, Loader } from "react-feather";

const VARIANT_CLASSES = {
  filled: "bg-primary text-primary-foreground hover:opacity-90",
  outline: "border border-border bg-card hover:bg-muted",
  ghost: "hover:bg-muted",
};

type ButtonProps = ComponentProps<"button"> & {
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: Icon;
  isPending?: boolean;
};

export const Button = ({
  variant = "outline",
  icon,
  isPending,
  children,
  ...props
}: ButtonProps) => {
  const LeadingIcon = isPending && icon ? Loader : icon;
  return (
    <button
      type="button"
      disabled={isPending}
      className={clsx(
        "flex h-9 cursor-pointer items-center gap-2 rounded-control px-3 font-medium whitespace-nowrap transition duration-100 active:opacity-70 disabled:cursor-wait disabled:opacity-60",
        VARIANT_CLASSES[variant],
      )}
      {...props}
    >
      {LeadingIcon && (
        <LeadingIcon
          size={15}
          aria-hidden
          className={clsx(isPending && "motion-safe:animate-spin")}
        />
      )}
      {children}
    </button>
  );
};
