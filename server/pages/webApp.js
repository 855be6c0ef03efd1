import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';

const WEB_BUILD_DIR = path.join(import.meta.dirname, '../../web-build');
export const WEB_APP_PATH = '/app/';

/** A browser cannot block screenshots, so only the demo serves the app. */
export function servesWebApp(ctx) {
  return ctx.config.mode === 'demo' && existsSync(path.join(WEB_BUILD_DIR, 'index.html'));
}

export function attachWebApp(ctx, http) {
  if (!servesWebApp(ctx)) return;
  http.get('/', (_request, reply) => reply.redirect(WEB_APP_PATH));
  http.register(
    async (scope) => {
      // Assets keep the names of their packages' folders, some of which start with a dot.
      await scope.register(fastifyStatic, { root: WEB_BUILD_DIR, dotfiles: 'allow' });
      // The app's own router reads any other address.
      scope.setNotFoundHandler((_request, reply) => reply.code(200).sendFile('index.html'));
    },
    { prefix: WEB_APP_PATH.slice(0, -1) },
  );
}
