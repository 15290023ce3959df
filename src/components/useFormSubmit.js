import { useEffect, useEffectEvent, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { getErrorMessage } from '../i18n/errorMessage';

/** Submits `form`, shows an API error beside its field or as `errorMessage`, and reports success. */
export function useFormSubmit({ form, errorFields = {}, onSubmit, onSuccess }) {
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const [submission, setSubmission] = useState(null);
  const reportSuccess = useEffectEvent((result) => onSuccess(result));

  // `onSuccess` usually navigates, so it waits for the render in which nothing is unsaved.
  useEffect(() => {
    if (submission) {
      reportSuccess(submission.result);
    }
  }, [submission]);

  const submitForm = form.handleSubmit(async (values) => {
    try {
      const result = await onSubmit(values);
      form.reset(form.getValues());
      setSubmission({ result });
    } catch (error) {
      const hasField = Boolean(error.field) && typeof form.getValues(error.field) === 'string';
      const fieldName = errorFields[error.code] ?? (hasField ? error.field : 'root.server');
      form.setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  });

  return {
    submitForm,
    isSubmitting,
    hasUnsavedChanges: isDirty,
    errorMessage: errors.root?.server?.message,
  };
}
