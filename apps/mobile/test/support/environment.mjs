import PhoneEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { createDecoder, createSigner } from 'fast-jwt';
import { tsImport } from 'tsx/esm/api';

const load = (name) => tsImport(`../../../server/test/support/${name}.ts`, import.meta.url);

/** Gives tests the server's controls as `globalThis.server`. They run outside, where `fetch` is still Node's. */
export default class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    const [{ controlsOf }, { PASSWORD }] = await Promise.all([load('controls'), load('travellers')]);
    const { url, dataDir, secret } = JSON.parse(process.env.TEST_SERVER);
    const sign = createSigner({ key: secret, expiresIn: 1000, clockTimestamp: Date.now() - 60_000 });
    this.global.server = {
      ...controlsOf(url, dataDir),
      password: PASSWORD,
      expiredCopyOf: (accessToken) => sign({ sid: createDecoder()(accessToken).sid }),
    };
  }
}
