import {useQuery} from '@tanstack/react-query';
import axios from 'axios';
import dayjs from 'dayjs';
import type {ReactElement} from 'react';

import {testLogins} from '../../server/seed.json';
import type {SignInCode} from '../../smtp-sink/signInCode';
import {SIGN_IN_CODES_PATH} from '../proxyRoutes';

const POLL_INTERVAL_MS = 1000;

export function SignInSection(): ReactElement {
  const {data: signInCodes = []} = useQuery({
    queryKey: [SIGN_IN_CODES_PATH],
    queryFn: async () =>
      (await axios.get<SignInCode[]>(SIGN_IN_CODES_PATH)).data,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <section>
      <h2>Sign-in codes</h2>
      <p>
        Test logins: {testLogins.join(', ')}. Any other email works too. No mail
        is delivered; the code appears here.
      </p>
      <ul aria-live="polite">
        {signInCodes.map(({email, code, receivedAt}) => (
          <li key={`${receivedAt} ${email}`}>
            <span>
              {email} · {dayjs(receivedAt).format('h:mm A')}
            </span>
            <span className="copyable sign-in-code">{code}</span>
          </li>
        ))}
      </ul>
    </section>
  );
}
