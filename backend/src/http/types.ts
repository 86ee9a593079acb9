import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { LiveData } from '../data/LiveData';

export type Routes = FastifyPluginAsyncZod<{ data: LiveData }>;
