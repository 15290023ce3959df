import { useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Returns `confirmedForm`, which is `form` with a confirmation between validation and submission,
 * and the `sheetProps` of the ConfirmSheet that asks for it.
 */
export function useSubmitConfirmation(form) {
  const [pendingSubmission, setPendingSubmission] = useState(null);
  const closeSheet = () => setPendingSubmission(null);

  const handleSubmit = (onValid) =>
    form.handleSubmit(() => {
      Keyboard.dismiss();
      setPendingSubmission({ submitForm: form.handleSubmit(onValid) });
    });

  function confirmSubmission() {
    closeSheet();
    pendingSubmission.submitForm();
  }

  return {
    confirmedForm: { ...form, handleSubmit },
    sheetProps: {
      visible: pendingSubmission !== null,
      onConfirm: confirmSubmission,
      onClose: closeSheet,
    },
  };
}
