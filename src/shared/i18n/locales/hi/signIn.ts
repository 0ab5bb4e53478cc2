import type { Translation } from '../en'

export const signIn: Translation['signIn'] = {
  headline: 'लैब टेस्ट घर पर।\nदवाइयाँ समय पर।',
  benefits: {
    collection: {
      title: 'घर से सैंपल',
      detail: 'प्रमाणित लैब, 60% तक की छूट',
    },
    reminders: {
      title: 'दवा के रिमाइंडर',
      detail: 'ऑफ़लाइन भी बजते हैं',
    },
    family: {
      title: 'पूरा परिवार',
      detail: 'एक खाते में 8 लोग तक',
    },
  },
  title: 'अपने मोबाइल नंबर से साइन इन करें',
  subtitle: 'हम आपको SMS से 6 अंकों का कोड भेजेंगे।',
  expiredSubtitle: 'काफ़ी समय हो गया है, कृपया फिर साइन इन करें। आपके रिमाइंडर सुरक्षित हैं।',
  phoneLabel: 'मोबाइल नंबर',
  submit: 'साइन इन करें',
  codeTitle: 'अपना कोड डालें',
  codeLabel: '6 अंकों का कोड',
  sentTo: '{{phone}} पर भेजा गया',
  verify: 'पुष्टि करें',
  notReceived: 'कोड नहीं मिला?',
  resendIn: '{{countdown}} बाद फिर भेजें',
  resend: 'नया कोड भेजें',
  resent: 'कोड भेज दिया गया',
}
