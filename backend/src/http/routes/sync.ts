import { z } from 'zod';
import type { Routes } from '../types';

export const syncRoutes: Routes = async (server, { data }) => {
  const querystring = z.object({ since: z.string().max(100).optional() });
  for (const table of ['hazards', 'docks'] as const) {
    server.get(`/${table}`, { schema: { querystring } }, async (request, reply) => {
      const { rows, cursor, reset } = data.catalogue.read(() =>
        data.catalogue[table].page(request.query.since),
      );
      // Rows are stored as the JSON that is sent, so a page is joined and never parsed.
      return reply
        .type('application/json')
        .send(`{"items":[${rows}],"cursor":"${cursor}"${reset ? ',"reset":true' : ''}}`);
    });
  }
};
