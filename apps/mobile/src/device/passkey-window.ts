import {
  type HandoffProof,
  type HandoffRequest,
  PASSKEY_APP_RETURN,
  PASSKEY_RETURN_PATH,
  routes,
} from '@luggage/core';
import { serverOrigin } from './api-address';

export type PasskeyPurpose = 'add' | 'sign_in';

/** One visit to our server's passkey page, in the system's sign-in browser or a popup. */
export interface PasskeyWindow {
  handoff: HandoffRequest;
  /** `closed` if the user left it, and `busy` while an earlier one is still open. */
  open: () => Promise<HandoffProof | 'closed' | 'busy'>;
}

/** Does all the waiting ahead of the tap, since a browser blocks a popup that opens any later. */
export async function preparePasskeyWindow(purpose: PasskeyPurpose): Promise<PasskeyWindow> {
  const { AuthRequest, makeRedirectUri } = await import('expo-auth-session');
  const redirectUri = makeRedirectUri({ native: PASSKEY_APP_RETURN, path: PASSKEY_RETURN_PATH });
  const request = new AuthRequest({ clientId: 'app', redirectUri, extraParams: { purpose } });
  const page = { authorizationEndpoint: `${serverOrigin()}/api${routes.getPasskeyPage.path}` };
  await request.makeAuthUrlAsync(page);
  const { state, codeChallenge = '', codeVerifier = '' } = request;
  return {
    handoff: { state, codeChallenge, redirectUri },
    async open() {
      // The page needs no cookies, and without them iOS skips its "wants to sign in" question.
      const result = await request.promptAsync(page, { preferEphemeralSession: true });
      if (result.type === 'locked') return 'busy';
      return result.type === 'success' && result.params.code
        ? { code: result.params.code, codeVerifier }
        : 'closed';
    },
  };
}
