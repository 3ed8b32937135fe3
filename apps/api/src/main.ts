import { readConfig } from '@/config';
import { createLogger } from '@/logger';
import { createProductionServer } from '@/production';
import { exitWithError, shutDown } from '@/shutdown';

async function startServer(): Promise<void> {
    const config = readConfig(process.env);
    const logger = createLogger();
    const server = await createProductionServer(config, logger);
    const port = await server.listen(config.port);

    // A terminal's Ctrl-C arrives twice: directly, and forwarded by npm.
    const stopSignal = new Promise<NodeJS.Signals>((resolve) => {
        process.on('SIGINT', resolve).on('SIGTERM', resolve);
    });
    if (!config.pushRelayUrl) {
        logger.warn('Pushes are off because PUSH_RELAY_URL is not set');
    }
    logger.info({ port }, 'Listening');

    logger.info({ signal: await stopSignal }, 'Draining');
    await shutDown(server);
}

await startServer().catch(exitWithError);
