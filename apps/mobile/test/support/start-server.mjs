import { tsImport } from 'tsx/esm/api';

export default async function setUp() {
  const { startServer } = await tsImport('./server.mts', import.meta.url);
  globalThis.stopServer = await startServer();
}
