import { extname } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { FastifyPluginAsync } from 'fastify';
import type { Settings } from '../settings';
import { notFound } from './errors';

// Expo and Vite put a hash of the content in the name of every file in these folders.
const HASHED = /^(\/console)?\/(_expo\/static|assets)\//;

function securityHeaders({ PUBLIC_URL, EXPO_PUBLIC_SENTRY_DSN }: Settings): FastifyHelmetOptions {
  const ours = ["'self'", PUBLIC_URL];
  const sentry = EXPO_PUBLIC_SENTRY_DSN ? [new URL(EXPO_PUBLIC_SENTRY_DSN).origin] : [];
  return {
    strictTransportSecurity: PUBLIC_URL.startsWith('https:') && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'"],
        // react-native-web writes its rules into style tags.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: [...ours, 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        // hls.js feeds the video element, and starts its worker, through blobs.
        mediaSrc: [...ours, 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        connectSrc: [...ours, ...sentry],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  };
}

/** A built single-page site. Any address that is not a file's gets the page, which routes it. */
export const site: FastifyPluginAsync<{ root: string }> = async (app, { root }) => {
  await app.register(helmet, securityHeaders(app.context.settings));
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    globIgnore: ['**/*.{br,gz,map}'],
    serveDotFiles: true,
    dotfiles: 'allow',
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const lasting = HASHED.test(reply.request.url) && !path.includes('index.html');
      reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isPage = ['GET', 'HEAD'].includes(request.method) && !extname(path);
    return isPage ? reply.sendFile('index.html') : reply.send(notFound());
  });
};
