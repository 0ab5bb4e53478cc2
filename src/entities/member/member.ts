import type { Schemas } from '@/shared/api'
import { i18n } from '@/shared/i18n'
import { getIstDate, toIst } from '@/shared/lib'

export type Member = Schemas['MemberResponse']

export const MAX_MEMBERS = 8

// "Dr. R. K. Sharma" and "K Lakshmi" start with words that do not identify the person.
const TITLE_OR_INITIALS_PATTERN = /^(dr|mr|mrs|ms|shri|smt|([a-z]\.)*[a-z])\.?$/i

export function getFirstName(fullName: string): string {
  return fullName.split(' ').find(word => !TITLE_OR_INITIALS_PATTERN.test(word)) ?? fullName
}

/** "Self", or the member's first name. */
export function getMemberLabel(member: Member): string {
  return member.isSelf ? i18n.t('member.relations.self') : getFirstName(member.name)
}

/** "Self · 42 · Female" */
export function describeMember(member: Member, now: Date): string {
  const ageYears = toIst(getIstDate(now)).diff(toIst(member.dob), 'years')
  const age = ageYears === 0 ? i18n.t('member.underOneYear') : ageYears
  return [i18n.t(`member.relations.${member.relation}`), age, i18n.t(`member.sexes.${member.sex}`)].join(' · ')
}
