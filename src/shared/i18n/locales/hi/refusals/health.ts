export const healthRefusals = {
  sample_batch_too_large: 'एक बार में ज़्यादा से ज़्यादा {{limit}} रीडिंग भेजें।',
  sync_requires_self: 'इस फ़ोन से सिर्फ़ आपकी रीडिंग सिंक होती हैं। परिवार की रीडिंग खुद जोड़ें।',
  reading_out_of_range: '{{min}} से {{max}} {{unit}} के बीच की संख्या लिखें।',
  reading_unit_unsupported: 'यह रीडिंग {{unit}} में लिखें।',
  future_reading: 'रीडिंग का समय आगे का नहीं हो सकता।',
  pressure_pair_invalid: 'दोनों संख्याएँ {{min}} से {{max}} के बीच लिखें। बड़ी संख्या सिस्टोलिक होती है।',
}
