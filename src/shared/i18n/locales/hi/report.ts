import type { Translation } from '../en'

export const report: Translation['report'] = {
  listTitle: 'रिपोर्ट',
  everyone: 'सभी',
  emptyTitle: 'अभी कोई रिपोर्ट नहीं',
  emptyMessage: 'सैंपल लेने के 24 से 48 घंटे बाद रिपोर्ट यहाँ आती है।',
  title: '{{name}} की रिपोर्ट',
  readyTitle: '{{name}} की रिपोर्ट तैयार है',
  view: 'रिपोर्ट देखें',
  share: 'रिपोर्ट शेयर करें',
  renderFailedTitle: 'यह रिपोर्ट यहाँ नहीं खुल सकी',
  renderFailedMessage: 'हो सकता है इसमें पासवर्ड लगा हो। शेयर करके इसे किसी और ऐप में खोलें।',
  delayedTitle: 'आपकी रिपोर्ट में तय समय से ज़्यादा लग रहा है',
  delayedMessage: 'हमें खेद है। तैयार होते ही हम SMS भेजेंगे।',
}
