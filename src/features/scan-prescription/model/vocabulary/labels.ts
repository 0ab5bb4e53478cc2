import { listWords } from './listWords'

export type Section = 'medicines' | 'stoppedMedicines' | 'notes'

/** Labels at the start of a line. The first that matches wins. */
export const SECTION_LABELS: [Section, RegExp][] = [
  ['stoppedMedicines', /^(stop(ped)?|discontinued?|omit|withhold|hold)( medic\w+| drugs)?\b/i],
  ['stoppedMedicines', /^(medic\w+|drugs) (to (stop|avoid)|stopped|discontinued)\b/i],
  ['notes', /^(drug allerg\w+|treatment given|medicine opd)\b/i],
  ['medicines', /^(r\/?x\b|℞|r(?= \d[.)]|$))/i],
  [
    'medicines',
    /^((prescribed|current|discharge) )?(medicines?|medications?|meds|drugs?|treatment|prescription)\b( (names?|prescribed|advised|details|(on|at) discharge))?/i,
  ],
  [
    'notes',
    /^((chief|presenting|provisional|final|clinical|past|known|general|special|lab) )?(complaints?|diagnos[ie]s|history|findings|advice|investigations?|tests?|allerg\w+)\b/i,
  ],
  [
    'notes',
    /^(adv|advised?|diag|dx|c\/o|k\/c\/o|h\/o|o\/e|vitals?|symptoms?|examination|impression|diet|follow[ -]?up|review|next (visit|review|appointment))\b/i,
  ],
  ['notes', /^(dr|doctor|patient|pt|name|age|date|address|reg|phone|signature|total amount|consultation)\b/i],
]

/** Starts a line that lists the ingredients of the medicine above it. */
export const COMPOSITION_PATTERN = /^(\(|\[|(contains?|composition|comp|generic|salt|each)\b)/i

/** Opening hours and contact details, which also name days and times. */
export const LETTERHEAD_PATTERN = /\d ?[ap]m ?(to|-) ?\d|\b(closed|road|appointments?)\b|@\w+\.|www\.|\d{10}/i

/** Advice inside directions, whose times and days are not doses: "avoid milk at night". */
export const ADVICE_CLAUSE_PATTERN = /\b(avoid|do not|don't|come back|review|check|monitor|stop if)\b[^;,(]*/g

/** Words that begin the directions, and so end a name. */
export const DIRECTION_WORDS = new Set(
  listWords(`
    od bd bid tds tid qid qds hs qhs sos prn stat ac bbf po iv im sc s/c x × once twice thrice daily weekly monthly
    nightly every alternate one two three four half morning noon afternoon evening night bedtime breakfast lunch dinner
    before after with without empty for at in on as if when to and or the of by per till until take apply use give
    orally locally subcutaneous puff puffs tsp teaspoon unit units ml mg mcg day days week weeks month months times
    sig dose dosage frequency freq duration timing timings route qty quantity tot total strength instr instruction
    instructions direction directions note notes remarks continue food meals`),
)

/** Words of lab tests, vitals, advice and letterheads. No medicine's name contains one. */
export const NON_MEDICINE_WORDS = new Set(
  listWords(`
    test tests profile panel count culture level levels serum blood urine stool sugar fasting cbc esr crp lft kft rft
    tsh hba1c fbs ppbs rbs ecg echo usg mri x-ray xray scan creatinine bilirubin cholesterol haemoglobin hemoglobin
    bp pulse temp temperature spo2 weight wt height ht bmi
    avoid drink eat walk walking exercise exercises yoga rest sleep steam warm hot ice water fluids gargles monitor
    check repeat return visit consult keep reduce maintain physiotherapy do not no please plenty is are was has
    hospital clinic centre center pharmacy road street nagar floor mbbs physician surgeon mr mrs signed page
    medicine medication closed open opd charges fee amount`),
)

export const BILL_PATTERN = /\b(invoice|cash memo|gstin|[cs]?gst|mrp|hsn|batch|bill no|amount|discount)\b/gi
export const LAB_REPORT_PATTERN =
  /\b(reference (range|interval)|normal range|results?|specimen|sample type|pathologist)\b/gi
