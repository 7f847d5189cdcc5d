import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { findFieldError, type FieldError } from '../../features/firmCheck/forms';
import { useSubmitCheck } from '../../features/firmCheck/queries';
import type { CheckRequest } from '../../features/firmCheck/types';
import { useRequireSignIn } from '../../features/session/useRequireSignIn';

/** Runs a form's check and opens its result. `error` is any failure that belongs to no field. */
export function useCheckSubmission(showFieldError: (error: FieldError) => void) {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const check = useSubmitCheck();

  async function submitCheck(request: CheckRequest): Promise<void> {
    Keyboard.dismiss();
    if (!(await requireSignIn())) {
      return;
    }
    check.mutate(request, {
      onSuccess: (result) => navigation.navigate('FirmResult', { request, result }),
      onError(error) {
        const fieldError = findFieldError(error);
        if (fieldError) {
          showFieldError(fieldError);
        }
      },
    });
  }

  return {
    submitCheck,
    isPending: check.isPending,
    error: findFieldError(check.error) ? null : check.error,
  };
}
