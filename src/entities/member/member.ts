import type { Schemas } from '@/shared/api'
import { i18n } from '@/shared/i18n'
import { getIstDate, toIst } from '@/shared/lib'

type MemberResponse = Schemas['MemberResponse']

export interface Member extends MemberResponse {
  /** The first name, or the full name if another member has the same first name. */
  shortName: string
}

export const MAX_MEMBERS = 8

// "Dr. R. K. Sharma" and "K Lakshmi" start with words that do not identify the person.
const TITLE_OR_INITIALS_PATTERN = /^(dr|mr|mrs|ms|shri|smt|([a-z]\.)*[a-z])\.?$/i

export function getFirstName(fullName: string): string {
  return fullName.split(' ').find(word => !TITLE_OR_INITIALS_PATTERN.test(word)) ?? fullName
}

export function addShortNames(members: MemberResponse[]): Member[] {
  return members.map(member => {
    const firstName = getFirstName(member.name)
    const isAmbiguous = members.some(
      other => other !== member && getFirstName(other.name).toLowerCase() === firstName.toLowerCase(),
    )
    return { ...member, shortName: isAmbiguous ? member.name : firstName }
  })
}

/** "Self", or the member's short name. */
export function getMemberLabel(member: Member): string {
  return member.isSelf ? i18n.t('member.relations.self') : member.shortName
}

/** "Self · 42 · Female" */
export function describeMember(member: Member, now: Date): string {
  const ageYears = toIst(getIstDate(now)).diff(toIst(member.dob), 'years')
  const age = ageYears === 0 ? i18n.t('member.underOneYear') : ageYears
  return [i18n.t(`member.relations.${member.relation}`), age, i18n.t(`member.sexes.${member.sex}`)].join(' · ')
}
