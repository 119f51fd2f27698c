import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useMutation} from '@tanstack/react-query';
import {showSnackbar} from '../../state/snackbarStore';

/** A mutation whose caller shows the error with RequestError. If the caller has unmounted, a snackbar shows it. */
export function useFormMutation(options) {
  const {t} = useTranslation();
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return useMutation({
    ...options,
    onError(error) {
      if (!isMounted.current) {
        showSnackbar(error.userMessage ?? t('common.saveFailed'));
      }
    },
  });
}
