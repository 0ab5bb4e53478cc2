import { listWords } from './listWords'

/** Common generics and Indian brands. A match is evidence and a source of suggestions; any other name is read too. */
export const KNOWN_MEDICINES = new Set(
  listWords(`
    aceclofenac acetaminophen acetylcysteine acyclovir albendazole allopurinol alprazolam ambroxol amiodarone
    amitriptyline amlodipine amoxicillin amoxycillin apixaban aspirin atenolol atorvastatin azithromycin baclofen
    betahistine bisacodyl bisoprolol budesonide calcitriol carbamazepine carbimazole carvedilol cefixime cefpodoxime
    ceftriaxone cefuroxime cephalexin cetirizine chlorthalidone cholecalciferol cilnidipine cinnarizine ciprofloxacin
    clarithromycin clindamycin clobetasol clonazepam clopidogrel clotrimazole colchicine dapagliflozin deflazacort
    dexamethasone dextromethorphan diclofenac dicyclomine digoxin diltiazem domperidone doxycycline drotaverine
    duloxetine empagliflozin enalapril escitalopram esomeprazole etoricoxib famotidine febuxostat fenofibrate
    fexofenadine finasteride fluconazole fluoxetine fluticasone folic furosemide gabapentin gliclazide glimepiride
    glipizide hydrochlorothiazide hydroxychloroquine hydroxyzine ibuprofen insulin itraconazole ivermectin lactulose
    levetiracetam levocetirizine levofloxacin levosalbutamol levothyroxine linagliptin lisinopril loperamide loratadine
    lorazepam losartan mefenamic metformin methotrexate methylcobalamin methylprednisolone metoprolol metronidazole
    montelukast moxifloxacin multivitamin mupirocin naproxen nebivolol nifedipine nitrofurantoin norfloxacin ofloxacin
    olanzapine olmesartan omeprazole ondansetron ors oseltamivir pantoprazole paracetamol phenytoin pioglitazone
    prednisolone prednisone pregabalin propranolol rabeprazole ramipril ranitidine rifaximin rosuvastatin salbutamol
    sertraline sitagliptin spironolactone sucralfate tamsulosin telmisartan teneligliptin terbinafine thyroxine
    ticagrelor torsemide tramadol tranexamic valproate vildagliptin voglibose warfarin zolpidem

    aciloc actrapid aldactone allegra amaryl amlodac amlokind amlong ascoril asthalin atarax atorva augmentin avil azee
    azithral aztor becosules benadryl betadine brufen budecort buscopan calcirol calpol candid cardace ceftum cetzine
    cheston cilacar ciplox clavam clopilet combiflam concor cremaffin crocin cyclopam deriphyllin dexorange digene
    dolo domstal drotin dulcolax duolin duphalac dytor ecosprin electral eltroxin emeset evion flagyl folvite foracort
    forxiga gabapin galvus gelusil gemer glycomet grilinctus hifenac istamet janumet januvia jardiance lantus lasix
    levipil levocet limcee lipitor livogen losar meftal metolar metrogyl mixtard montair montek moxikind mucaine
    neurobion nexito nexpro norflox novamox novorapid nurokind omez omnacortil ondem orofer otrivin pantocid pantop
    rablet rantac razo rosuvas rozavel shelcal sinarest sompraz sporlac stamlo storvas supradyn taxim telma telmikind
    thyronorm thyrox udiliv ultracet uprise urimax vertin volini voveran wysolone zerodol zifi zincovit zoryl zyloric`),
)

/** Stems that the names of whole drug classes end with. */
export const GENERIC_STEM_PATTERN =
  /[a-z]{2}(azole|cillin|cycline|dipine|floxacin|gliflozin|gliptin|mycin|olol|pril|profen|sartan|statin|tidine|zepam)$/
