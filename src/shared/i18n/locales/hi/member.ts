import type { Translation } from '../en'

export const member: Translation['member'] = {
  family: 'परिवार',
  familyNote: '{{limit}} में से {{count}} लोग। हर एक की दवाइयाँ, बुकिंग और रीडिंग अलग हैं। बदलने के लिए नाम पर टैप करें।',
  add: 'परिवार का सदस्य जोड़ें',
  editTitle: 'सदस्य की जानकारी बदलें',
  deleteMessage:
    'इनकी दवाइयाँ, रिमाइंडर और रीडिंग मिट जाएँगी, और अपॉइंटमेंट व बिना भुगतान की बुकिंग रद्द हो जाएँगी। भुगतान की गई बुकिंग और रिपोर्ट आपकी सूची में रहेंगी।',
  deleted: '{{name}} को हटा दिया गया',
  switchTitle: 'किसकी जानकारी?',
  switchFrom: '{{name}}, सदस्य बदलें',
  name: 'पूरा नाम',
  nameRequired: 'पूरा नाम लिखें।',
  dob: 'जन्म तिथि',
  dobRequired: 'जन्म तिथि चुनें।',
  underOneYear: '1 साल से कम',
  sex: 'लिंग',
  sexes: {
    female: 'महिला',
    male: 'पुरुष',
    other: 'अन्य',
  },
  relation: 'आपसे रिश्ता',
  relations: {
    self: 'स्वयं',
    spouse: 'जीवनसाथी',
    child: 'संतान',
    parent: 'माता/पिता',
    other: 'अन्य',
  },
}
