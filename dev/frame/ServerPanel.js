import {useMutation, useQuery} from '@tanstack/react-query';
import {requestSignInCode, signIn} from '../../js/api/account';
import {createApiClient} from '../../js/api/client';
import {keychain} from '../standIns/keychain';
import {TEST_LOGINS} from '../testLogins';

const POLL_INTERVAL_MS = 1000;
const SHOWN_MESSAGE_COUNT = 3;

const fetchMailbox = async () => (await fetch('/mailbox')).json();

/** Signs in through the API with a mailed code, and relaunches the app with that session. */
async function signInAs(email) {
  const api = createApiClient({baseUrl: '/api'});
  await requestSignInCode(api, email);
  const {code} = (await fetchMailbox()).messages.findLast(({to}) => to === email);
  await keychain.writeSecret(JSON.stringify(await signIn(api, {email, code})));
  window.location.assign('/me');
}

function Mailbox({messages}) {
  return (
    <section aria-live="polite">
      <h2>Mailbox</h2>
      {messages.length === 0 && <p>Sign-in codes for any address appear here.</p>}
      {messages
        .slice(-SHOWN_MESSAGE_COUNT)
        .reverse()
        .map(({to, code, receivedAt}) => (
          <div key={`${to}:${receivedAt}`} className="row">
            <span>{to}</span>
            <code>{code}</code>
          </div>
        ))}
    </section>
  );
}

function TestLogins() {
  const login = useMutation({mutationFn: signInAs});
  return (
    <section>
      <h2>Test logins</h2>
      {Object.entries(TEST_LOGINS).map(([role, {email}]) => (
        <div key={role} className="row">
          <span>{email}</span>
          <button aria-label={`Sign in as the ${role}`} disabled={login.isPending} onClick={() => login.mutate(email)}>
            Sign in
          </button>
        </div>
      ))}
      {login.error && <p role="alert">{login.error.userMessage ?? login.error.message}</p>}
    </section>
  );
}

export function ServerPanel() {
  const {data} = useQuery({queryKey: ['mailbox'], queryFn: fetchMailbox, refetchInterval: POLL_INTERVAL_MS});
  if (!data) {
    return null;
  }
  return data.serverNotice ? (
    <section>
      <h2>Server</h2>
      <p>{data.serverNotice}</p>
    </section>
  ) : (
    <>
      <Mailbox messages={data.messages} />
      <TestLogins />
    </>
  );
}
