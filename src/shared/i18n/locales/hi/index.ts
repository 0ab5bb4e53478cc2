import type { Translation } from '../en'
import { address } from './address'
import { booking } from './booking'
import { catalog } from './catalog'
import { common } from './common'
import { home } from './home'
import { member } from './member'
import { payment } from './payment'
import { privacy } from './privacy'
import { profile } from './profile'
import { settings } from './settings'
import { signIn } from './signIn'
import { time } from './time'

export const hi: Translation = {
  address,
  booking,
  catalog,
  common,
  home,
  member,
  payment,
  privacy,
  profile,
  settings,
  signIn,
  time,
}
