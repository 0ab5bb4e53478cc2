import type { Translation } from '../en'

export const appointment: Translation['appointment'] = {
  title: 'अपॉइंटमेंट',
  listTitle: 'अपॉइंटमेंट',
  all: 'सभी अपॉइंटमेंट',
  patientTitle: 'अपॉइंटमेंट किसके लिए है?',
  pickTime: 'समय चुनें',
  request: 'अपॉइंटमेंट का अनुरोध करें',
  requestAt: '{{time}} का अनुरोध करें',
  noSlotsTitle: 'कोई समय खाली नहीं',
  noSlotsMessage: 'अगले दो हफ़्ते भरे हैं। आप उन्हें कॉल कर सकते हैं।',
  states: {
    requested: 'अनुरोध भेजा',
    confirmed: 'पक्का',
    cancelled: 'रद्द',
    done: 'पूरा हुआ',
  },
  stateMessages: {
    requested: 'हम उनसे बात कर रहे हैं। पक्का होते ही आपको SMS भेजेंगे।',
    confirmed: 'वे आपका इंतज़ार करेंगे। कृपया कुछ मिनट पहले पहुँचें।',
    cancelled: 'यह अपॉइंटमेंट अब नहीं होगा।',
    done: 'यह विज़िट पूरी हो चुकी है।',
  },
  forPatient: '{{name}} के लिए',
  cancel: 'अपॉइंटमेंट रद्द करें',
  cancelTitle: 'यह अपॉइंटमेंट रद्द करें?',
  cancelMessage: '{{name}} के साथ आपका समय दूसरों को दे दिया जाएगा।',
  keep: 'अपॉइंटमेंट रहने दें',
  noUpcomingTitle: 'कोई अपॉइंटमेंट नहीं',
  noPastTitle: 'कोई पिछला अपॉइंटमेंट नहीं',
  emptyMessage: 'अपने पास के सत्यापित डॉक्टर, क्लिनिक, लैब या फ़िज़ियोथेरेपिस्ट को बुक करें।',
  findProvider: 'आस-पास खोजें',
}
