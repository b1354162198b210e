import { newAuthenticator, newProofKey } from '../../../../bench/lib/authenticator';
import { PASSWORD } from '../support/travellers';

/** Opens a handoff as the app does, and fetches its options as the window does. */
export async function beginHandoff(client, route, redirectUri = 'luggageshipping://passkey') {
  const { codeVerifier, codeChallenge } = newProofKey();
  await client.call(route, { body: { codeChallenge, redirectUri, state: 'a&b=c', password: PASSWORD } });
  const { options } = await client.call('getPasskeyOptions', { body: { codeChallenge } });
  return { codeVerifier, codeChallenge, options };
}

/** Goes through the window, up to the point where the app would redeem its code. */
export async function earnCode(client, purpose: 'add' | 'sign_in', authenticator) {
  const adding = purpose === 'add';
  const { codeVerifier, codeChallenge, options } = await beginHandoff(
    client,
    adding ? 'beginAddingPasskey' : 'beginPasskeySignIn',
  );
  const credential = adding ? authenticator.make(options) : authenticator.use(options);
  const answer = { codeChallenge, credential };
  const { redirectTo } = await client.call(adding ? 'checkMadePasskey' : 'checkUsedPasskey', {
    body: answer,
  });
  return { redirectTo, answer, proof: { code: new URL(redirectTo).searchParams.get('code'), codeVerifier } };
}

export async function addPasskey(client) {
  const authenticator = newAuthenticator(client.url);
  const { proof } = await earnCode(client, 'add', authenticator);
  return { authenticator, passkey: await client.call('addPasskey', { body: proof }) };
}
