import { buildAccount, buildAddress, buildMember, buildParent } from '../builders/account'
import type { FixtureRoutes } from '../createFixtureApp'

export const accountRoutes: FixtureRoutes = {
  'POST /auth/code': ({ body }) => ({ phone: body.phone, resendDelaySeconds: 30 }),
  'POST /auth/verify': () => ({ token: 'fixture-token', userId: buildAccount().id }),
  'POST /auth/sign-out': () => null,
  'GET /me': () => buildAccount(),
  'GET /members': () => ({ items: [buildMember(), buildParent()] }),
  'GET /addresses': () => ({ items: [buildAddress()] }),
  'GET /coverage': ({ params }) => ({ pincode: params.pincode ?? '', isServed: true, city: 'Pune' }),
}
