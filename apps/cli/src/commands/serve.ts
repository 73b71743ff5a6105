import { createServer as createHttpServer } from 'node:http';
import { createServer, openBackend, openPostgres, SWEEP_EVERY_MS, systemClock } from '@sft/server';
import { Command } from 'commander';
import { builtPages } from '../built-pages';
import { readConfiguration } from '../configuration';
import { createServerLog } from '../log';
import { stopOnSignal } from '../stop-on-signal';

export const serveCommand = new Command('serve')
  .description('run a production node on PostgreSQL; settings come from the environment')
  .option('--web-app', "also serve the investor's app to browsers, which have no secure store")
  .action(async ({ webApp }: { webApp?: boolean }) => {
    const configuration = readConfiguration(process.env, 'serve');
    const { databaseUrl, poolSize, settings, host, port, metricsHost, metricsPort } = configuration;
    const log = createServerLog(configuration.logLevel);

    const database = await openPostgres(databaseUrl, { poolSize });
    const backend = await openBackend({ database, clock: systemClock, log, settings });
    const { app, metrics } = await createServer(backend, {
      pages: { console: builtPages.console, app: webApp ? builtPages.app : undefined },
      metrics: metricsPort !== undefined,
    });
    await backend.start(SWEEP_EVERY_MS);

    if (metrics) {
      createHttpServer(async (_request, reply) => {
        reply.setHeader('content-type', metrics.contentType).end(await metrics.metrics());
      }).listen(metricsPort, metricsHost);
    }
    log.info({ address: await app.listen({ host, port, backlog: 4096 }) }, 'ready');

    stopOnSignal(async () => {
      log.info('stopping');
      // Requests under way finish first, then what they queued for the venues.
      await app.close();
      await backend.stop();
      await database.close();
      log.info('stopped');
    });
  });
