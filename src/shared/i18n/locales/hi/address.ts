import type { Translation } from '../en'

export const address: Translation['address'] = {
  listTitle: 'पते',
  add: 'पता जोड़ें',
  editTitle: 'पता बदलें',
  save: 'पता सेव करें',
  emptyTitle: 'अभी कोई पता नहीं',
  emptyMessage: 'अपना या माता-पिता का पता सेव करें और कुछ ही टैप में बुक करें।',
  line: 'फ़्लैट, इमारत, गली और इलाका',
  lineRequired: 'पता लिखें।',
  label: 'इस नाम से सेव करें',
  labelExample: 'घर, पापा का फ़्लैट',
  labelRequired: 'इस पते को एक नाम दें।',
  homeLabel: 'घर',
  contactPhone: 'सैंपल लेने वाले के लिए फ़ोन नंबर',
  pincode: 'पिनकोड',
  pincodeInvalid: '6 अंकों का पिनकोड डालें।',
  served: 'यहाँ घर से सैंपल लेने की सुविधा है',
  notServed: 'यहाँ अभी घर से सैंपल लेने की सुविधा नहीं है',
  deleteMessage: 'यह आपके सेव किए पतों से हट जाएगा। इस पते की मौजूदा बुकिंग वैसी ही रहेंगी।',
  deleted: 'पता हटा दिया गया',
}
