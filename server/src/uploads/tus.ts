import { DISK_FULL } from '@fernhour/domain/ingest';
import { ERRORS, MemoryLocker, Server } from '@tus/server';
import { idParams, type Routes } from '../http/routes';
import { finishUpload, openStore } from './intake';

type TusError = Error | { status_code: number; body: string };

const answer = (status: number, code: string, message: string) => ({
  status_code: status,
  body: JSON.stringify({ code, message }),
});

/** The tus protocol's core: HEAD says how much of an asset's file is here, and PATCH adds to it. */
export const tusRoutes: Routes = async (api) => {
  const { db, settings, log } = api.context;
  const locker = new MemoryLocker();

  const explain = (error: TusError) => {
    if (error === ERRORS.FILE_WRITE_ERROR) return answer(507, 'disk_full', DISK_FULL);
    if ('status_code' in error) return answer(error.status_code, 'upload', error.body.trim());
    log.error({ err: error }, 'An upload failed');
    return answer(500, 'internal', 'The server could not take the file. Please try again.');
  };

  // The body is left unread here, for tus to stream to disk.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/offset+octet-stream', (_request, _body, done) =>
    done(null),
  );

  api.route({
    method: ['HEAD', 'PATCH'],
    url: '/editor/uploads/:id',
    schema: { summary: 'Send an offered file by the tus protocol', params: idParams },
    async handler(request, reply) {
      const tus = new Server({
        path: '/api/editor/uploads',
        datastore: await openStore(settings.MEDIA_DIR),
        locker,
        onUploadFinish: (_request, { id }) => finishUpload(db, id).then(() => ({})),
        onResponseError: (_request, error) => explain(error),
      });
      reply.hijack();
      await tus.handle(request.raw, reply.raw);
    },
  });
};
