// Serves fixed responses for work on screens without PostgreSQL. It has no business rules.
import { serve } from '@hono/node-server'

import { FIXTURE_NOW } from './builders/account'
import { createFixtureApp } from './createFixtureApp'
import { createDefaultRoutes } from './routes'

const hostname = '127.0.0.1'
const port = Number(process.env.PORT ?? 8000)
const baseUrl = `http://${hostname}:${port}`
const clockOffsetMs = Date.parse(FIXTURE_NOW) - Date.now()

const app = createFixtureApp(createDefaultRoutes(baseUrl))
  .get('/checkout', context => context.html('<form><button>Pay</button></form>'))
  .all('/dev/clock', context => context.json({ now: new Date(Date.now() + clockOffsetMs) }))
  .get('/dev/sms', context => context.json({ items: [] }))
  .get('/dev/sample-values', context =>
    context.json({
      items: [{ value: '9876543210', description: 'The fixture server accepts any number and any code.' }],
    }),
  )

serve({ fetch: app.fetch, hostname, port }, () => console.log(`Fixture server at ${baseUrl}`))
