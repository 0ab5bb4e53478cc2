import { Hono } from 'hono'
import { cors } from 'hono/cors'

import type { ApiPaths, ErrorCode, Page, Schemas } from '@/shared/api'

type Method = 'get' | 'post' | 'put' | 'delete'
type JsonContent<Body> = { content: { 'application/json': Body } }

/** Every route of the API, such as 'GET /bookings/{booking_id}'. */
type RouteKey = {
  [Path in keyof ApiPaths]: {
    [Verb in Method]: ApiPaths[Path][Verb] extends { responses: unknown } ? `${Uppercase<Verb>} ${Path}` : never
  }[Method]
}[keyof ApiPaths]

type OperationOf<Key> = Key extends `${infer Verb} ${infer Path extends keyof ApiPaths}`
  ? ApiPaths[Path][Lowercase<Verb> & Method]
  : never
type RequestBodyOf<Key> = OperationOf<Key> extends { requestBody: JsonContent<infer Body> } ? Body : undefined
type ResponseBodyOf<Key> =
  OperationOf<Key> extends { responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> } }
    ? Body
    : null

interface FixtureRequest<Body> {
  body: Body
  /** Path and query parameters. */
  params: Record<string, string>
}

/** Handlers typed by the OpenAPI document. A handler returns the route's body, null for 204, or a Response. */
export type FixtureRoutes = {
  [Key in RouteKey]?: (
    request: FixtureRequest<RequestBodyOf<Key>>,
  ) => ResponseBodyOf<Key> | Response | Promise<ResponseBodyOf<Key> | Response>
}

export function buildPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null }
}

export function buildRefusal(
  status: number,
  errorCode: ErrorCode,
  message: string,
  params: Schemas['ErrorResponse']['params'] = {},
): Response {
  return Response.json({ errorCode, message, params }, { status })
}

export function findById<Item extends { id: string }>(items: Item[], id: string | undefined): Item | Response {
  return items.find(item => item.id === id) ?? buildRefusal(404, 'not_found', `No fixture has id ${id}.`)
}

export function createFixtureApp(routes: FixtureRoutes): Hono {
  const app = new Hono().use(cors())
  for (const [routeKey, handleRequest] of Object.entries(routes)) {
    const [method = '', path = ''] = routeKey.split(' ')
    app.on(method, path.replace(/\{(\w+)\}/g, ':$1'), async ({ req }) => {
      const body = req.header('Content-Type') === 'application/json' ? await req.json() : undefined
      const result: unknown = await Reflect.apply(handleRequest, undefined, [
        { body, params: { ...req.param(), ...req.query() } },
      ])
      if (result instanceof Response) {
        return result
      }
      return result === null ? new Response(null, { status: 204 }) : Response.json(result)
    })
  }
  return app.notFound(({ req }) =>
    buildRefusal(404, 'not_found', `The fixture server has no ${req.method} ${req.path}.`),
  )
}
