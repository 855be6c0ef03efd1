import { board } from './board/feature.js';
import { chat } from './chat/feature.js';
import { deletion } from './deletion/feature.js';
import { demo } from './demo/seed.js';
import { journal } from './journal/feature.js';
import { mail } from './mail/feature.js';
import { members } from './members/feature.js';
import { authenticate } from './members/sessions.js';
import { operator } from './operator/feature.js';
import { pages } from './pages/feature.js';
import { photos } from './photos/feature.js';
import { refuseNewDatabaseBesidePhotos } from './photos/mark.js';
import { systemClock } from './platform/clock.js';
import { createContext } from './platform/context.js';
import { createHttpServer, startHttpServer, stopHttpServer } from './platform/http.js';
import { createLog } from './platform/log.js';
import { mountRoute } from './platform/routes.js';
import { points } from './points/feature.js';
import { shop } from './points/shop.js';
import { profiles } from './profiles/feature.js';
import { push } from './push/feature.js';
import { reports } from './reports/feature.js';

/** A feature imports only from those before it. platform/features.js lists what one declares. */
const FEATURES = [
  members,
  mail,
  photos,
  points,
  shop,
  profiles,
  board,
  chat,
  reports,
  deletion,
  push,
  pages,
  journal,
  operator,
  demo,
];

/** Opens the database and wires the features together, without serving anything. */
export async function openApp(config, options = {}) {
  const { clock = systemClock } = options;
  const log = createLog(config, options.logDestination);
  if (config.mode) await refuseNewDatabaseBesidePhotos(config, log);
  const ctx = await createContext({ config, clock, log, features: FEATURES });
  try {
    if (config.mode) await ctx.runHook('onOpen');
    return ctx;
  } catch (error) {
    await closeApp(ctx);
    throw error;
  }
}

export async function closeApp(ctx) {
  await ctx.jobs.stop();
  await ctx.events.close();
  await ctx.db.destroy();
}

/** Serves an opened app. `stop` finishes the running requests and closes it. */
export async function listen(ctx) {
  const http = createHttpServer(ctx);
  async function stop() {
    await stopHttpServer(http);
    await closeApp(ctx);
  }

  try {
    await ctx.events.join();
    for (const feature of ctx.features) {
      await feature.attach?.(ctx, http);
      feature.routes?.forEach((route) => mountRoute(ctx, http, route, authenticate));
    }
    const url = await startHttpServer(http, ctx.config);
    ctx.jobs.start();
    return { url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
