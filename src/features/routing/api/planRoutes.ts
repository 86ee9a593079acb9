import { routeSchema, type Route, type RouteRequest } from '@truck-nav/core';
import { callApi } from '../../../shared/api/client';

/** The routes on offer, best first. */
export async function planRoutes(request: RouteRequest, signal?: AbortSignal): Promise<Route[]> {
  const { alternatives = [], ...best } = await callApi(routeSchema, {
    method: 'POST',
    url: '/route',
    data: request,
    signal,
  });
  return [best, ...alternatives];
}
