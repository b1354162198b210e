export default function tearDown() {
  return globalThis.stopServer();
}
