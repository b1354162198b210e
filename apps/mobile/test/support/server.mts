import prepare from '../../../server/test/support/global-setup';
import { controlsOf, TEST_SETTINGS } from '../../../server/test/support/controls';
import { createStorage } from '../../../server/test/support/databases';
import { spawnServer } from '../../../server/test/support/process';
import { TODAY } from '../../../server/test/support/travellers';

/** One built server for both platforms. Tests share it, so none moves its clock or adds a fault. */
export async function startServer() {
  await prepare();
  const SECRET = 'a secret that only the phone tests use';
  const storage = await createStorage();
  const { url, stop } = await spawnServer({ ...TEST_SETTINGS, ...storage.env, SECRET });
  await controlsOf(url, storage.env.DATA_DIR).setClock(TODAY);
  process.env.TEST_SERVER = JSON.stringify({ url, dataDir: storage.env.DATA_DIR, secret: SECRET });
  return () => stop().then(storage.remove);
}
