import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const PRESENT = 0x01;
const VERIFIED = 0x04;
const WITH_KEY = 0x40;

const encoded = (bytes) => Buffer.from(bytes).toString('base64url');
const sha256 = (data) => hash('sha256', data, 'buffer');

/** A software authenticator with one P-256 passkey, for answers that a browser would not give. */
export function newAuthenticator(ownOrigin: string) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);
  const identity = { id: encoded(rawId), rawId: encoded(rawId), type: 'public-key' };
  let userHandle;
  const header = (rpId, flags) => Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
  const clientData = (type, challenge, origin) => Buffer.from(JSON.stringify({ type, challenge, origin }));

  return {
    make(options, { origin = ownOrigin } = {}) {
      userHandle = options.user.id;
      const { x, y } = publicKey.export({ format: 'jwk' });
      const coordinate = (text) => new Uint8Array(Buffer.from(text, 'base64url'));
      const key = isoCBOR.encode(
        new Map([
          [1, 2],
          [3, -7],
          [-1, 1],
          [-2, coordinate(x)],
          [-3, coordinate(y)],
        ]),
      );
      const authData = Buffer.concat([
        header(options.rp.id, PRESENT | VERIFIED | WITH_KEY),
        Buffer.alloc(16),
        Buffer.from([0, rawId.length]),
        rawId,
        key,
      ]);
      const attestation = new Map([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', new Uint8Array(authData)],
      ]);
      return {
        ...identity,
        response: {
          clientDataJSON: encoded(clientData('webauthn.create', options.challenge, origin)),
          attestationObject: encoded(isoCBOR.encode(attestation)),
        },
      };
    },

    use(options, { origin = ownOrigin, verified = true } = {}) {
      const data = clientData('webauthn.get', options.challenge, origin);
      const authData = header(options.rpId, PRESENT | (verified ? VERIFIED : 0));
      return {
        ...identity,
        response: {
          clientDataJSON: encoded(data),
          authenticatorData: encoded(authData),
          signature: encoded(sign('sha256', Buffer.concat([authData, sha256(data)]), privateKey)),
          userHandle,
        },
      };
    },
  };
}

/** Opens a handoff as the app does, and fetches its options as the window does. */
export async function beginHandoff(client, route, redirectUri = 'luggageshipping://passkey') {
  const codeVerifier = encoded(randomBytes(48));
  const codeChallenge = encoded(sha256(codeVerifier));
  await client.call(route, { body: { codeChallenge, redirectUri, state: 'a&b=c' } });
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
