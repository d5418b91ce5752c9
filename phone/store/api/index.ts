import type { Page } from '@carwash/core/api/fields';
import type { Answer, Route, Sent } from '@carwash/core/api/route';
import { createApi, type EndpointBuilder } from '@reduxjs/toolkit/query/react';
import { callServer, type Call, type CallOptions } from './base-query';

const tagTypes = [
  'Activity',
  'Analytics',
  'Broadcast',
  'Customer',
  'Expense',
  'Group',
  'Home',
  'Inbox',
  'Invite',
  'Me',
  'Messaging',
  'OfficialAccount',
  'Order',
  'Printer',
  'Product',
  'Service',
  'Staff',
  'Transaction',
] as const;
export type Tag = (typeof tagTypes)[number];

/** Other phones change the same shop, so whatever comes into view is asked for again. */
export const api = createApi({
  baseQuery: callServer,
  tagTypes,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

type Build = EndpointBuilder<typeof callServer, Tag, 'api'>;

type Parts<R extends Route> = Sent<R> &
  (R extends { keyed: true } ? { key: string } : unknown) &
  (R extends { consumes: string } ? { body: FormData } : unknown);

// eslint-disable-next-line @typescript-eslint/no-invalid-void-type -- how RTK Query says "no argument"
type Nothing = void;

/** What a hook takes: the route's `params`, `query` and `body`, or nothing if it has none. */
type Args<R extends Route> = keyof Parts<R> extends never ? Nothing : Parts<R> & CallOptions;

const callOf = (route: Route, args: unknown): Call => ({ ...(args as Partial<Call>), route });

const pageCall = (route: Route, args: unknown, paging: object): Call => {
  const call = callOf(route, args);
  return { ...call, query: { ...call.query, ...paging } };
};

export const read = <R extends Route>(build: Build, route: R, tags: Tag[]) =>
  build.query<Answer<R>, Args<R>>({ query: (args) => callOf(route, args), providesTags: tags });

/** `tags` are refreshed after a refusal too, which often means that the phone's copy is old. */
export const write = <R extends Route>(
  build: Build,
  route: R,
  tags: Tag[],
  ifRefused: Tag[] = [],
) =>
  build.mutation<Answer<R>, Args<R>>({
    query: (args) => callOf(route, args),
    invalidatesTags: (_, error) => (error ? [...tags, ...ifRefused] : tags),
  });

type ItemOf<R extends Route> = Answer<R> extends Page<infer Item> ? Item : never;

/** A list read a page at a time, for `PagedList`. */
export const readPages = <R extends Route>(build: Build, route: R, tags: Tag[]) =>
  build.infiniteQuery<Page<ItemOf<R>>, Args<R>, string | null>({
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
    query: ({ queryArg, pageParam }) => pageCall(route, queryArg, { cursor: pageParam }),
    providesTags: tags,
  });

/** A whole list as one array, following its cursors. */
export const readAll = <R extends Route>(build: Build, route: R, tags: Tag[]) =>
  build.query<ItemOf<R>[], Partial<Sent<R>> | Nothing>({
    async queryFn(args, _store, _options, send) {
      const items: ItemOf<R>[] = [];
      let cursor: string | null = null;
      do {
        const { data, error } = await send(pageCall(route, args, { cursor, limit: 500 }));
        if (error) return { error };
        const page = data as Page<ItemOf<R>>;
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return { data: items };
    },
    providesTags: tags,
  });
