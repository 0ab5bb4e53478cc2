import type { MedicineForm } from '@/entities/medicine'

import { listWords } from './listWords'

// Includes the ways in which OCR commonly misreads "Tab", "Syp" and "Inj".
const FORM_WORDS: [MedicineForm, string][] = [
  ['tablet', 'tab tabs tablet tablets tb tbl tah tob 1ab iab pill pills'],
  ['capsule', 'cap caps capsule capsules softgel softgels'],
  ['syrup', 'syp syr syrp syrup sy 5yp susp suspension liquid liq elixir linctus'],
  ['injection', 'inj injection lnj 1nj penfill vial'],
  ['drops', 'drop drops drp gtt e/d eyedrop eyedrops'],
  ['inhaler', 'inh inhaler mdi dpi rotacap rotacaps respule respules neb'],
  ['cream', 'cream crm oint ointment gel lotion e/o'],
  ['powder', 'powder pwd sachet sachets granules churna'],
  ['other', 'spray shampoo soap patch gargle mouthwash lozenge lozenges suppository solution soln'],
]

export const FORM_BY_WORD = new Map(FORM_WORDS.flatMap(([form, words]) => listWords(words).map(word => [word, form])))

/** These also abbreviate names and lab tests ("T. Bilirubin"), so they are weaker evidence. */
export const FORM_BY_INITIAL = new Map<string, MedicineForm>([
  ['t', 'tablet'],
  ['c', 'capsule'],
])

/** Words between a name and its form, as in "Refresh eye drops". */
export const FORM_QUALIFIERS = new Set(listWords('eye ear nasal oral topical chewable dispersible ophthalmic'))
