import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

/** The same for everyone: nothing from the request is written into it. */
export const WINDOW_PAGE = Buffer.from(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>Passkey · Luggage Shipping</title>
<style>
  body { margin: 0; color: #111; font: 1rem/1.45 system-ui, sans-serif; }
  main { max-width: 400px; margin: 0 auto; padding: 48px 24px; }
  header { color: #d62828; font-size: .8rem; font-weight: 700; letter-spacing: 1.6px; text-transform: uppercase; }
  h1 { margin: 12px 0 4px; font-size: 1.75rem; letter-spacing: -.4px; }
  p { margin: 0 0 24px; color: #5b6270; }
  #problem:not(:empty) { padding: 12px; border-radius: 12px; background: #fee2e2; color: #b91c1c; }
  button { width: 100%; min-height: 48px; border: 0; border-radius: 24px; background: #d62828; color: #fff; font: inherit; font-weight: 600; cursor: pointer; }
  button:active, button:disabled { background: #b01f1f; }
</style>
<script defer src="/api/passkey-window/script.js"></script>
</head>
<body>
<main>
  <header>Luggage Shipping</header>
  <h1>Sign in with a passkey</h1>
  <p>Your device will ask for your face, fingerprint or screen lock. They never leave it.</p>
  <p id="problem" role="alert"></p>
  <button type="button">Continue</button>
</main>
</body>
</html>
`);

// It waits for a tap, without which some browsers will not show a passkey prompt or open an app.
const PAGE_SCRIPT = `
const query = new URLSearchParams(location.search);
const button = document.querySelector('button');
const problem = document.querySelector('#problem');
if (query.get('purpose') === 'add') document.querySelector('h1').textContent = 'Add a passkey';

const EXPLANATIONS = {
  NotAllowedError: 'No passkey was used. Try again, or close this window.',
  InvalidStateError: 'This device already has a passkey for your account. You can close this window.',
  TypeError: 'We can’t reach the server. Check your connection and try again.',
};

async function post(step, body) {
  const response = await fetch('/api/passkey-window/' + step, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ codeChallenge: query.get('code_challenge'), ...body }),
  });
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.message);
  return answer;
}

async function earnCode() {
  const { browserSupportsWebAuthn, startRegistration, startAuthentication } = SimpleWebAuthnBrowser;
  if (!browserSupportsWebAuthn()) throw new Error('Passkeys don’t work in this browser. Use your password instead.');
  const { purpose, options: optionsJSON } = await post('options');
  return purpose === 'add'
    ? post('made', { credential: await startRegistration({ optionsJSON }) })
    : post('used', { credential: await startAuthentication({ optionsJSON }) });
}

function handBack(url) {
  if (new URL(url).origin !== location.origin) return location.assign(url);
  // The message that expo-web-browser waits for. Its own sender would start a second copy of the web app here.
  opener?.postMessage({ url, expoSender: query.get('state') }, location.origin);
}

button.onclick = async () => {
  button.disabled = true;
  problem.textContent = '';
  try {
    const { redirectTo } = await earnCode();
    button.textContent = 'Return to the app';
    button.onclick = () => handBack(redirectTo);
    handBack(redirectTo);
  } catch (error) {
    problem.textContent = EXPLANATIONS[error.name] ?? error.message;
  }
  button.disabled = false;
};
`;

export async function windowScript(): Promise<Uint8Array> {
  // The package ships a browser bundle, but leaves it out of its exports.
  const entry = createRequire(import.meta.url).resolve('@simplewebauthn/browser');
  const library = await readFile(join(entry, '../../dist/bundle/index.umd.min.js'));
  return Buffer.concat([library, Buffer.from(PAGE_SCRIPT)]);
}
