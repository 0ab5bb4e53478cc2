import type { Translation } from '../en'

export const prescription: Translation['prescription'] = {
  title: 'पर्चा',
  promptTitle: 'डॉक्टर का पर्चा है?',
  promptMessage: 'अपलोड करें, टेस्ट की कीमत हम बताएँगे',
  add: 'पर्चा जोड़ें',
  sheetTitle: 'अपना पर्चा जोड़ें',
  sources: {
    camera: { title: 'फ़ोटो लें', hint: 'पूरा पन्ना फ़ोटो में आना चाहिए' },
    gallery: { title: 'गैलरी से चुनें', hint: 'JPEG या PNG, {{megabytes}} MB तक' },
    pdf: { title: 'PDF चुनें', hint: '{{megabytes}} MB तक' },
  },
  privacy: 'इसे सिर्फ़ आप और हमारी टीम देख सकते हैं।',
  photo: 'पर्चे की फ़ोटो',
  sentWithBooking: 'इस बुकिंग के साथ भेजा गया',
  renderFailedTitle: 'यह फ़ाइल नहीं खुल सकी',
  renderFailedMessage: 'हो सकता है यह खराब हो या इसमें पासवर्ड लगा हो।',
  uploading: 'अपलोड हो रहा है…',
  testsToBePriced: 'इसके टेस्ट की कीमत हम बताएँगे',
  attachedOnly: 'सिर्फ़ जानकारी के लिए। ऊपर दिए टेस्ट ही बुक होंगे।',
  tooLarge: 'यह फ़ाइल {{megabytes}} MB से बड़ी है। कृपया छोटी फ़ाइल चुनें।',
  cameraDeniedTitle: 'सेटिंग में कैमरे की अनुमति दें',
  cameraDeniedMessage: 'पर्चे की फ़ोटो लेने के लिए यह ज़रूरी है। आप गैलरी की फ़ोटो या PDF भी चुन सकते हैं।',
  typeTest: 'टेस्ट का नाम लिखें',
  testName: 'टेस्ट का नाम',
  testNameExample: 'जैसे Serum ferritin',
  toBePriced: 'कीमत हम आपको भेजेंगे',
}
