// npm run server
import { runCommand } from './command';
import { Database } from './db/database';
import { createApp } from './http/app';
import { stopGracefully } from './http/stop';
import { readSettings, serverSettings } from './settings';

void runCommand(async () => {
  const { DATABASE_URL, HOST, PORT, PUBLIC_URL } = readSettings(serverSettings);
  const stopSignal = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const database = new Database(DATABASE_URL);
  const app = createApp(database, PUBLIC_URL);

  await app.listen({ host: HOST, port: PORT });
  // Makes the tables now if it can; if not, each request tries again.
  database.check().catch(error => app.log.warn(error));

  app.log.info({ signal: await stopSignal }, 'Stopping');
  await stopGracefully(app);
  await database.close();
});
