import compress from '@fastify/compress';
import staticFiles from '@fastify/static';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { join } from 'node:path';
import type { LiveData } from '../data/LiveData';
import { ApiError } from '../errors';
import { healthRoutes } from './routes/health';
import { syncRoutes } from './routes/sync';

export async function buildServer(data: LiveData): Promise<FastifyInstance> {
  const server = Fastify();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler((error: FastifyError, _request, reply) => {
    const status = error instanceof ApiError ? error.status : (error.statusCode ?? 500);
    return reply.status(status).send({ error: { code: error.code, message: error.message } });
  });
  await server.register(compress);
  await server.register(staticFiles, { root: join(__dirname, 'web') });
  await server.register(healthRoutes, { data });
  await server.register(syncRoutes, { data });
  return server;
}
