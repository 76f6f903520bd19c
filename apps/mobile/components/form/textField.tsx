import { formatTextLimit, isWithinTextLimit } from "@bothways/core/contract/fields";
import { countGraphemes } from "@bothways/core/text/graphemes";
import { normalizeText } from "@bothways/core/text/normalize";
import { type ReactNode, useContext } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { mergeClassNames, useColor } from "@/lib/styles";

import { IsInSheetContext } from "../ui/sheet";
import { SheetTextInput } from "../ui/sheetPlatform";
import { Text } from "../ui/text";
import { ErrorMessage } from "./errorMessage";
import { Field } from "./field";

type TextFieldProps = TextInputProps & {
  label: string;
  value: string;
  error?: unknown;
  /** Shows a counter. Text past the limit is kept, and flagged as it is typed. */
  limit?: number;
  /** A control before the input, on the same line. */
  leading?: ReactNode;
};

export const TextField = ({
  label,
  error,
  limit,
  leading,
  className,
  ...inputProps
}: TextFieldProps) => {
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  const mutedColor = useColor("muted-foreground");
  const text = normalizeText(inputProps.value);
  const shownError =
    limit !== undefined && !isWithinTextLimit(text, limit) ? formatTextLimit(limit) : error;

  return (
    <Field label={label}>
      <View className="flex-row gap-2">
        {leading}
        <Input
          aria-label={label}
          placeholderTextColor={mutedColor}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          className={mergeClassNames(
            "min-h-11 min-w-0 flex-1 rounded-control border px-3 py-2.5 text-[1rem] text-foreground web:outline-none",
            inputProps.multiline && "max-h-60 min-h-20 web:field-sizing-content web:resize-none",
            shownError ? "border-destructive" : "border-border focus:border-primary",
            className,
          )}
          {...inputProps}
        />
      </View>
      {limit === undefined ? (
        <ErrorMessage error={shownError} />
      ) : (
        <View className="-mt-1 flex-row gap-2">
          <ErrorMessage error={shownError} />
          <Text variant="caption" className="ml-auto tabular-nums">
            {countGraphemes(text)}/{limit}
          </Text>
        </View>
      )}
    </Field>
  );
};
