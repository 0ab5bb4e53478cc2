import type { Translation } from '../en'

export const refill: Translation['refill'] = {
  "refill": "मँगाएँ",
  "stock": "स्टॉक",
  "stockNotCounted": "गिनती नहीं रखी है",
  "offer": "{{pharmacy}} से {{quantity}} मँगाएँ",
  "offerWithoutPharmacy": "दवा की दुकान चुनें और {{quantity}} मँगाएँ",
  "lastOrderDeclined": "पिछला ऑर्डर पूरा नहीं हो सका।",
  "pharmacy": "रीफ़िल के लिए दवा की दुकान",
  "choosePharmacy": "दवा की दुकान चुनें",
  "noPharmacyTitle": "आपके पिनकोड के पास अभी कोई केमिस्ट नहीं",
  "noPharmacyMessage": "आस-पास में कोई केमिस्ट खोजें और उसे अपनी दुकान बनाएँ।",
  "orderTitle": "रीफ़िल ऑर्डर",
  "statuses": {
    "sent": "ऑर्डर भेजा गया",
    "accepted": "ऑर्डर स्वीकार हुआ",
    "ready": "लेने के लिए तैयार",
    "stocked": "स्टॉक में जोड़ा गया",
    "cancelled": "ऑर्डर रद्द हुआ",
    "declined": "दुकान यह ऑर्डर पूरा नहीं कर सकी"
  },
  "stepPending": "अभी नहीं",
  "pickupHint": "दवा लेते समय दुकान पर भुगतान करें। पर्चा साथ ले जाएँ।",
  "addToStock": "स्टॉक में जोड़ें",
  "cancel": "ऑर्डर रद्द करें",
  "cancelTitle": "यह ऑर्डर रद्द करें?",
  "cancelMessage": "{{pharmacy}} आपके लिए यह दवा नहीं रखेगी।",
  "confirmCancel": "हाँ, रद्द करें",
  "keepOrder": "ऑर्डर रहने दें",
  "cancelledMessage": "कोई भुगतान नहीं करना है। आप दवा के पेज से फिर ऑर्डर कर सकते हैं।"
}
