import type { ComponentProps } from "react";

import { Button } from "../ui/button";
import { ProgressBar } from "../ui/progressBar";
import { ErrorMessage } from "./errorMessage";

type SubmitButtonProps = ComponentProps<typeof Button> & {
  error: unknown;
  uploadProgress?: number | null;
};

/** A form's main button, under the reason that its last attempt failed. */
export const SubmitButton = ({
  error,
  uploadProgress = null,
  ...buttonProps
}: SubmitButtonProps) => (
  <>
    <ErrorMessage error={error} />
    {uploadProgress !== null && <ProgressBar label="Uploading" fraction={uploadProgress} />}
    <Button {...buttonProps} />
  </>
);
