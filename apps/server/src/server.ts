import type { AddressInfo } from 'node:net';
import { SetupProblem } from './errors';
import { features } from './features';
import { createApp } from './http/app';
import { startWork } from './start-work';
import { openServices } from './open-services';
import type { Services } from './services';
import type { Settings } from './settings';

export interface RunningServer {
  url: string;
  services: Services;
  /** Finishes the requests and jobs in hand. What is left unfinished, any process can take up. */
  stop(): Promise<void>;
}

function explainListenError(error: NodeJS.ErrnoException, { host, port }: Settings): never {
  if (error.code === 'EADDRINUSE')
    throw new SetupProblem(`Port ${port} is already in use. Free it, or set PORT.`);
  throw new SetupProblem(`Could not listen on HOST ${host}, PORT ${port}: ${error.message}`);
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  const opened = await openServices(settings);
  const { services, sandbox } = opened;
  try {
    await sandbox?.state.follow();
    const endpoints = [
      ...features.flatMap((feature) => feature.endpoints ?? []),
      ...(sandbox?.endpoints ?? []),
    ];
    const pages = features.flatMap((feature) => feature.pages ?? []);
    const app = await createApp(services, endpoints, pages);
    await app
      .listen({ port: settings.port, host: settings.host })
      .catch((error: NodeJS.ErrnoException) => explainListenError(error, settings));
    // PORT=0 leaves the choice to the system.
    settings.port = (app.server.address() as AddressInfo).port;
    startWork(services);

    // Passkeys work at `localhost`, but not at a bare address.
    const host = ['127.0.0.1', '0.0.0.0', '::'].includes(settings.host) ? 'localhost' : settings.host;
    return {
      url: `http://${host.includes(':') ? `[${host}]` : host}:${settings.port}`,
      services,
      async stop() {
        await app.close();
        await opened.close();
      },
    };
  } catch (error) {
    await opened.close();
    throw error;
  }
}
