import { useController, type FieldPathByValue, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'error'> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** The field that Return moves to. */
  nextName?: FieldPathByValue<Values, string>;
}

/** A TextField that is bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const returnKeyProps: Partial<TextFieldProps> | undefined = nextName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...returnKeyProps}
      {...props}
    />
  );
}
