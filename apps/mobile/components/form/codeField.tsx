import { useEffect, useRef } from "react";
import { OtpInput, type OtpInputRef } from "react-native-otp-entry";

import { extractCode } from "@/lib/extractCode";
import { useColor } from "@/lib/styles";

import { ErrorMessage } from "./errorMessage";
import { Field } from "./field";

type CodeFieldProps = {
  label: string;
  type: "numeric" | "alphanumeric";
  length: number;
  value: string;
  onChangeText: (code: string) => void;
  onFilled: () => void;
  error: string | undefined;
  /** The server's refusal of the code. */
  submitError: unknown;
};

export const CodeField = ({
  label,
  type,
  length,
  value,
  onChangeText,
  onFilled,
  ...errors
}: CodeFieldProps) => {
  const error = errors.error ?? errors.submitError;
  const textColor = useColor("foreground");
  const borderColor = useColor("border");
  const focusColor = useColor(error ? "destructive" : "primary");

  const inputRef = useRef<OtpInputRef>(null);
  // OtpInput keeps its own text and drops any paste that has a space or a dash, so it is given clean text.
  useEffect(() => inputRef.current?.setValue(value), [value]);

  const handleChangeText = (text: string) => {
    // A whole code pasted after existing characters replaces them.
    const addedCode = extractCode(text.startsWith(value) ? text.slice(value.length) : text, {
      type,
      length,
    });
    const code = addedCode.length === length ? addedCode : extractCode(text, { type, length });
    onChangeText(code);
    if (code.length === length && code !== value) onFilled();
  };

  return (
    <Field label={label}>
      <OtpInput
        ref={inputRef}
        type={type}
        numberOfDigits={length}
        hideStick
        focusColor={focusColor}
        textInputProps={{
          "aria-label": label,
          autoCapitalize: "characters",
          autoComplete: "one-time-code",
          autoCorrect: false,
          maxLength: undefined,
          onChangeText: handleChangeText,
          value,
        }}
        textProps={{ maxFontSizeMultiplier: 1.4 }}
        theme={{
          containerStyle: { gap: 8 },
          pinCodeContainerStyle: {
            flex: 1,
            height: 56,
            borderRadius: 8,
            borderColor,
          },
          pinCodeTextStyle: { fontSize: 24, fontWeight: "600", color: textColor },
        }}
      />
      <ErrorMessage error={error} />
    </Field>
  );
};
