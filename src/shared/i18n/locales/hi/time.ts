import type { Translation } from '../en'

export const time: Translation['time'] = {
  today: 'आज',
  tomorrow: 'कल',
  yesterday: 'बीता कल',
  hours_one: '{{count}} घंटा',
  hours_other: '{{count}} घंटे',
  clock: {
    earlyMorning: 'रात {{time}}',
    morning: 'सुबह {{time}}',
    afternoon: 'दोपहर {{time}}',
    evening: 'शाम {{time}}',
    night: 'रात {{time}}',
  },
  weekdays: ['सोम', 'मंगल', 'बुध', 'गुरु', 'शुक्र', 'शनि', 'रवि'],
  shortMonths: ['जन', 'फ़र', 'मार्च', 'अप्रैल', 'मई', 'जून', 'जुलाई', 'अग', 'सित', 'अक्टू', 'नव', 'दिस'],
  months: ['जनवरी', 'फ़रवरी', 'मार्च', 'अप्रैल', 'मई', 'जून', 'जुलाई', 'अगस्त', 'सितंबर', 'अक्टूबर', 'नवंबर', 'दिसंबर'],
}
