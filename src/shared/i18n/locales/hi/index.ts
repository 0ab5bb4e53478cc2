import type { Translation } from '../en'
import { address } from './address'
import { appointment } from './appointment'
import { booking } from './booking'
import { catalog } from './catalog'
import { common } from './common'
import { community } from './community'
import { dose } from './dose'
import { health } from './health'
import { healthExport } from './healthExport'
import { home } from './home'
import { medicine } from './medicine'
import { member } from './member'
import { nearby } from './nearby'
import { payment } from './payment'
import { prescription } from './prescription'
import { privacy } from './privacy'
import { profile } from './profile'
import { refill } from './refill'
import { reminder } from './reminder'
import { report } from './report'
import { scan } from './scan'
import { schedule } from './schedule'
import { settings } from './settings'
import { signIn } from './signIn'
import { time } from './time'

export const hi: Translation = {
  address,
  appointment,
  booking,
  catalog,
  common,
  community,
  dose,
  health,
  healthExport,
  home,
  medicine,
  member,
  nearby,
  payment,
  prescription,
  privacy,
  profile,
  refill,
  reminder,
  report,
  scan,
  schedule,
  settings,
  signIn,
  time,
}
