export const privacy = {
  title: 'Privacy',
  neverSold: {
    title: 'Your data is never sold',
    text: 'We never sell your personal data. Kushal has no adverts and no advertising trackers.',
  },
  healthData: {
    title: 'Health data serves only you',
    text: "Readings and dose history are saved to your own profile, to show your trends and count your points. Our staff pages don't show them. Kushal reads your phone's health store only if you connect it, and never writes to it.",
  },
  bookings: {
    title: 'Who sees a booking',
    text: 'Our staff see the details, prescription and report of a booking, and your appointments and refill orders, to arrange them with the lab, provider or chemist. Card details go straight to the card processor.',
  },
  device: {
    title: 'Camera and location',
    text: "A prescription that you scan for medicines is read on your phone, and the photo isn't uploaded. Your location is used to search nearby and isn't saved to your account. The map and the text reader come from Google or Apple, who may collect their own usage data.",
  },
  community: {
    title: 'What neighbours see',
    text: 'Nothing until you join. After that they see your display name, tier, weekly points, and the step goals, challenges and tiers you reach. Never your medicines, readings or family.',
  },
  deletion: {
    title: 'Deleting your data',
    text: 'Delete account, in Settings, erases everything, files included. We keep only payment and refund amounts, with nothing that names you.',
  },
}
