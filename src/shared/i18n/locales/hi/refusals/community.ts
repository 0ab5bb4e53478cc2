export const communityRefusals = {
  community_location_required: 'पहले अपनी प्रोफ़ाइल में शहर और पिनकोड जोड़ें।',
  community_not_joined: 'पड़ोसियों को शाबाशी देने के लिए समुदाय से जुड़ें।',
  self_cheer: 'शाबाशी दूसरों के लिए है। किसी पड़ोसी को चुनें।',
  duplicate_cheer: 'आप आज इन्हें शाबाशी दे चुके हैं। कल फिर दे सकते हैं।',
  challenge_ended: 'इस चुनौती का आखिरी दिन निकल चुका है।',
  challenge_started: 'शुरू होने और किसी के जुड़ने के बाद चुनौती हटाई नहीं जा सकती।',
}
