import type { Translation } from '../en'

export const reminder: Translation['reminder'] = {
  "channelName": "रिमाइंडर",
  "doseTitle": "आपकी {{time}} IST की खुराक",
  "memberDoseTitle": "{{name}} की {{time}} IST की खुराक",
  "doseBody_one": "{{count}} दवा लेनी है।",
  "doseBody_other": "{{count}} दवाएँ लेनी हैं।",
  "fastingTitle": "{{name}} को अब से खाली पेट रहना है",
  "fastingBody": "{{time}} IST पर सैंपल लिए जाने तक सिर्फ़ पानी पिएँ।",
  "renewalTitle": "रिमाइंडर जारी रखने के लिए Kushal खोलें",
  "renewalBody": "ऐप खोलते ही अगले रिमाइंडर लग जाएँगे।",
  "testTitle": "रिमाइंडर काम कर रहे हैं",
  "testBody": "रिमाइंडर ऐसे ही दिखेगा और बजेगा।",
  "sendTest": "टेस्ट रिमाइंडर भेजें",
  "testScheduled": "यह {{seconds}} सेकंड में बजेगा। फ़ोन लॉक करके देखें।",
  "screenTitle": "दवा का समय",
  "obsoleteTitle": "कुछ नहीं लेना है",
  "obsoleteMessage": "यह रिमाइंडर लगने के बाद समय-सारणी बदल गई।",
  "permissionTitle": "हर खुराक का रिमाइंडर पाएँ",
  "permissionMessage": "रिमाइंडर बिना इंटरनेट भी बजते हैं, और आप ऐप खोले बिना खुराक दर्ज कर सकते हैं।",
  "allow": "रिमाइंडर की अनुमति दें",
  "check": "रिमाइंडर की जाँच",
  "blockedTitle": "रिमाइंडर नहीं बज सकते",
  "lateTitle": "रिमाइंडर देर से बज सकते हैं",
  "setUntilTitle": "रिमाइंडर {{day}} तक लगे हैं",
  "setUntilMessage": "Kushal खोलने या रिमाइंडर का जवाब देने पर आगे के रिमाइंडर जुड़ जाते हैं।",
  "noneSetTitle": "खुराक का कोई रिमाइंडर नहीं लगा है",
  "noneSetMessage": "किसी दवा की खुराक आने वाली होगी, तो ये लग जाएँगे।",
  "permissions": {
    "notifications": "सूचनाएँ",
    "exactAlarms": "सटीक अलार्म",
    "unrestrictedBattery": "बैटरी"
  },
  "granted": {
    "notifications": "Kushal आपको सूचना भेज सकता है।",
    "exactAlarms": "रिमाइंडर ठीक समय पर बजेंगे।",
    "unrestrictedBattery": "Kushal पर बैटरी बचत लागू नहीं है।"
  },
  "problems": {
    "notifications": "Kushal की सूचनाएँ चालू करें।",
    "exactAlarms": "Kushal को अलार्म और रिमाइंडर लगाने की अनुमति दें।",
    "unrestrictedBattery": "Kushal के लिए बैटरी ऑप्टिमाइज़ेशन बंद करें।",
    "syncFailed": "यह फ़ोन इन्हें लगा नहीं पाया। कृपया फिर कोशिश करें।"
  },
  "ok": "ठीक",
  "fix": "ठीक करें",
  "fixNamed": "ठीक करें: {{name}}",
  "on": "चालू",
  "off": "बंद",
  "options": "विकल्प",
  "showNames": "दवाओं के नाम दिखाएँ",
  "showNamesHint": "लॉक स्क्रीन देखने वाला कोई भी इन्हें पढ़ सकता है।",
  "memberUnmuted": "रिमाइंडर इस फ़ोन पर बजेंगे",
  "memberMuted": "इस फ़ोन पर बंद हैं"
}
