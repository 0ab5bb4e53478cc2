import type { Translation } from '../en'

export const profile: Translation['profile'] = {
  setupTitle: 'अपने बारे में बताएँ',
  editTitle: 'आपकी प्रोफ़ाइल',
  subtitle: 'लैब यह जानकारी रिपोर्ट पर छापती है।',
  city: 'शहर',
  cityRequired: 'अपना शहर लिखें।',
}
