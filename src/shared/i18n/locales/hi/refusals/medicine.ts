export const medicineRefusals = {
  medicine_limit_reached: 'एक खाते में {{limit}} दवाएँ तक हो सकती हैं। नई जोड़ने के लिए कोई पुरानी हटाएँ।',
  duplicate_dose_time: 'इस दवा की दो खुराकें एक ही समय पर हैं। एक को बदलें या हटाएँ।',
  mixed_dose_units: 'इस दवा की हर खुराक के लिए एक ही इकाई रखें।',
  dose_not_scheduled: 'उस समय इस दवा की कोई खुराक नहीं है।',
  dose_outside_log_window: 'सिर्फ़ आज और पिछले {{days}} दिनों की खुराकें बदली जा सकती हैं।',
  pharmacy_required: 'इस रीफ़िल के लिए दवा की दुकान चुनें।',
  invalid_refill_transition: 'यह रीफ़िल ऑर्डर बदल चुका है। कृपया इसकी ताज़ा स्थिति देखें।',
  refill_unit_changed: 'यह दवा अब दूसरी इकाई में गिनी जाती है। ऑर्डर रद्द करें और स्टॉक खुद बदलें।',
}
