export const nearbyRefusals = {
  pharmacy_unavailable: 'यह केमिस्ट अब सूची में नहीं है। कृपया दूसरा चुनें।',
  appointment_slot_invalid: 'यह समय उपलब्ध नहीं है। कृपया दूसरा चुनें।',
  appointment_slot_taken: 'यह समय अभी-अभी किसी और ने ले लिया। कृपया दूसरा चुनें।',
  appointment_limit_reached: 'आपके {{limit}} तक आने वाले अपॉइंटमेंट हो सकते हैं।',
  appointment_already_created: 'आपकी पहली कोशिश सफल रही थी, इसलिए हमने वही अपॉइंटमेंट रखा है।',
  invalid_appointment_transition: 'यह अपॉइंटमेंट बदल चुका है, इसलिए अब ऐसा नहीं हो सकता।',
}
