import type { Translation } from '../en'

export const home: Translation['home'] = {
  tabs: {
    Home: 'होम',
    Tests: 'टेस्ट',
    Medicines: 'दवाइयाँ',
    Health: 'सेहत',
    Community: 'समुदाय',
  },
  greetings: {
    earlyMorning: 'नमस्ते, {{name}}',
    morning: 'सुप्रभात, {{name}}',
    afternoon: 'नमस्ते, {{name}}',
    evening: 'शुभ संध्या, {{name}}',
    night: 'नमस्ते, {{name}}',
  },
  bookTest: 'टेस्ट बुक करें',
  scan: 'स्कैन',
  reports: 'रिपोर्ट',
  nearby: 'आस-पास',
  allBookings: 'सभी बुकिंग',
}
