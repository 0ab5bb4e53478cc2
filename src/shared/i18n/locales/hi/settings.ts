import type { Translation } from '../en'

export const settings: Translation['settings'] = {
  title: 'सेटिंग',
  notifications: 'सूचनाएँ',
  appearance: 'थीम',
  appearances: {
    system: 'फ़ोन के अनुसार',
    light: 'हल्की',
    dark: 'गहरी',
  },
  language: 'भाषा',
  signOut: 'साइन आउट करें',
  signOutAll: 'सभी फ़ोन से साइन आउट करें',
  signOutTitle: 'साइन आउट करें?',
  signOutMessage: 'इस फ़ोन पर रिमाइंडर बंद हो जाएँगे और सेव की गई कॉपी हट जाएँगी। आपके खाते में सब कुछ बना रहेगा।',
  deleteAccount: 'खाता हटाएँ',
  deleteAccountTitle: 'अपना खाता हटाएँ?',
  deleteAccountMessage:
    'आपका परिवार, दवाइयाँ, रीडिंग, रिपोर्ट और पॉइंट हमेशा के लिए मिट जाएँगे। जिन बुकिंग का सैंपल नहीं लिया गया, वे रद्द होंगी और पैसा वापस मिलेगा। आने वाली रिपोर्ट नहीं मिलेंगी।',
  deleteAccountConfirm: 'सब कुछ मिटाएँ',
  accountDeleted: 'आपका खाता हटा दिया गया',
  version: 'कुशल {{version}}',
}
