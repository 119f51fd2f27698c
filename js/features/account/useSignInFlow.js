import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {requestSignInCode, signIn, signUp} from '../../api/account';
import {createApiClient} from '../../api/client';
import {setFieldErrors} from '../../api/validation';
import {useServices} from '../../services/ServicesContext';
import {listDrafts} from '../../state/useDraftForm';
import {emailSchema, newAccountSchema} from './accountSchemas';
import {useAccount} from './accountStore';
import {startSession} from './session';

/** The state of signing in or creating an account: the details form, then the mailed code. */
export function useSignInFlow({startsAsNewAccount, onSignedIn}) {
  const services = useServices();
  const api = createApiClient({baseUrl: services.apiBaseUrl});
  const {user} = useAccount();
  const [isNewAccount, setIsNewAccount] = useState(startsAsNewAccount);
  // The parsed form values, while the code step is shown.
  const [details, setDetails] = useState(null);
  // The {email, code} of a correct code whose email has no account. The code is still valid for creating one.
  const [verified, setVerified] = useState(null);
  const form = useForm({
    resolver: zodResolver(isNewAccount ? newAccountSchema : emailSchema),
    defaultValues: {email: user?.email ?? '', displayName: '', profession: '', country: ''},
  });
  const typedEmail = useWatch({control: form.control, name: 'email'});
  const validEmail = emailSchema.safeParse({email: typedEmail}).data?.email;
  const isEmailVerified = verified !== null && validEmail === verified.email;
  const isOtherAccount = user !== null && validEmail !== undefined && validEmail !== user.email;

  const codeRequest = useMutation({
    mutationFn: ({email}) => requestSignInCode(api, email),
    onSuccess: (_, values) => setDetails(values),
    onError: (error) => setFieldErrors(form, error),
  });

  const verification = useMutation({
    async mutationFn(request) {
      const session = await (isNewAccount ? signUp : signIn)(api, request);
      await startSession(services, session);
      return session.user;
    },
    onError(error, {code, ...values}) {
      if (error.code === 'account_not_found') {
        setVerified({email: values.email, code});
        setIsNewAccount(true);
        setDetails(null);
      } else if (error.code === 'expired_code' || error.code === 'wrong_code') {
        setVerified(null);
        setDetails(values);
      } else if (setFieldErrors(form, error)) {
        setDetails(null);
      }
    },
  });

  function requestCode(values, options) {
    verification.reset();
    codeRequest.mutate(values, options);
  }

  function verifyCode(code, values = details) {
    codeRequest.reset();
    verification.mutate({...values, code}, {onSuccess: onSignedIn});
  }

  function returnToForm() {
    codeRequest.reset();
    verification.reset();
    setDetails(null);
  }

  function toggleMode() {
    returnToForm();
    form.reset(form.getValues());
    setVerified(null);
    setIsNewAccount(!isNewAccount);
  }

  return {
    form,
    isNewAccount,
    isEmailVerified,
    erasesDrafts: isOtherAccount && listDrafts().length > 0,
    mailedAddress: details?.email,
    isPending: codeRequest.isPending || verification.isPending,
    error: codeRequest.error ?? verification.error,
    submitDetails: (values) => (isEmailVerified ? verifyCode(verified.code, values) : requestCode(values)),
    resendCode: (onSuccess) => requestCode(details, {onSuccess}),
    verifyCode,
    returnToForm,
    toggleMode,
  };
}
