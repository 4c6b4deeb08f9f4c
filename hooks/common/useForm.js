import { useFormik } from 'formik';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { getFieldErrorMessages } from '../../utils/errorMessages';

/**
 * Formik with the app's error handling. When `onSubmit(values)` rejects, the server's field errors
 * appear beside their fields; any other failure becomes `submitError`. The values are kept.
 */
export default function useForm({ initialValues, validationSchema, onSubmit }) {
  const inputsByName = useRef({});

  const formik = useFormik({
    initialValues,
    validationSchema,
    async onSubmit(values, { setStatus }) {
      Keyboard.dismiss();
      setStatus(undefined);
      try {
        await onSubmit(values);
      } catch (error) {
        setStatus({ error, rejectedValues: values });
        inputsByName.current[Object.keys(getFieldErrorMessages(error))[0]]?.focus();
      }
    },
  });

  const { error, rejectedValues } = formik.status ?? {};
  const serverErrors = error ? getFieldErrorMessages(error) : {};
  const hasServerFieldError = Object.keys(serverErrors).some((name) => name in formik.values);

  function getFieldError(name) {
    if (formik.touched[name] && formik.errors[name]) return formik.errors[name];
    return rejectedValues?.[name] === formik.values[name] ? serverErrors[name] : undefined;
  }

  async function submitForm() {
    if (formik.isSubmitting) return;
    const errors = await formik.validateForm();
    // Focusing the first invalid input scrolls it into view.
    const invalidName = Object.keys(formik.values).find((name) => errors[name]);
    inputsByName.current[invalidName]?.focus();
    await formik.submitForm();
  }

  /** Returns the props of a SelectField, DateTimeField or SegmentedControl. */
  function getFieldProps(name) {
    return {
      value: formik.values[name],
      error: getFieldError(name),
      onChange: (value) => formik.setFieldValue(name, value),
    };
  }

  /** Returns the props of a TextField. Its return key focuses `nextName`, or submits if `isLast`. */
  function getTextFieldProps(name, { nextName, isLast = false } = {}) {
    const { onChange, ...fieldProps } = getFieldProps(name);
    return {
      ...fieldProps,
      ref: (input) => {
        inputsByName.current[name] = input;
      },
      onChangeText: onChange,
      ...(isLast && { returnKeyType: 'go', onSubmitEditing: submitForm }),
      ...(nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => inputsByName.current[nextName]?.focus(),
      }),
    };
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    submitError: hasServerFieldError ? undefined : error,
    hasFieldError: Object.keys(formik.values).some(getFieldError),
    setFieldValue: formik.setFieldValue,
    setValues: formik.setValues,
    resetForm: formik.resetForm,
    submitForm,
    getFieldProps,
    getTextFieldProps,
  };
}
