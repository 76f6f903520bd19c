import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import type { z } from "zod";

type SchemaFormOptions<Values, Output> = {
  schema: z.ZodType<Output>;
  defaultValues: Values;
  onSubmit: (values: Output) => Promise<unknown>;
  resetsOnSuccess?: boolean;
};

/** A form that validates with `schema` from the first submit on, and runs `onSubmit` as a mutation. */
export const useSchemaForm = <Values, Output>({
  schema,
  defaultValues,
  onSubmit,
  resetsOnSuccess = false,
}: SchemaFormOptions<Values, Output>) => {
  const { mutate, isPending, error } = useMutation({ mutationFn: onSubmit });
  const form = useForm({
    defaultValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    // A contract schema also accepts omitted fields, so its input type is wider than the form's values.
    validators: { onDynamic: schema as z.ZodType<Output, Values> },
    onSubmit: ({ value, formApi }) =>
      mutate(schema.parse(value), { onSuccess: () => resetsOnSuccess && formApi.reset() }),
  });

  const submitForm = () => {
    if (!isPending) void form.handleSubmit();
  };
  const isEdited = useStore(form.store, (state) => !state.isDefaultValue);
  return { form, submitForm, isEdited, isSubmitting: isPending, submitError: error };
};

type TextFieldApi = {
  state: { value: string; meta: { errors: ({ message: string } | undefined)[] } };
  handleChange: (value: string) => void;
};

export const getTextFieldProps = ({ state, handleChange }: TextFieldApi) => ({
  value: state.value,
  onChangeText: handleChange,
  error: state.meta.errors[0]?.message,
});
