export const signIn = {
  headline: 'Lab tests at home.\nMedicines on time.',
  benefits: {
    collection: {
      title: 'Home collection',
      detail: 'Certified labs, up to 60% off',
    },
    reminders: {
      title: 'Dose reminders',
      detail: 'They ring even offline',
    },
    family: {
      title: 'The whole family',
      detail: 'Up to 8 people, one account',
    },
  },
  title: 'Sign in with your mobile number',
  subtitle: "We'll text you a 6-digit code.",
  expiredSubtitle: 'It has been a while, so please sign in again. Your reminders are kept.',
  phoneLabel: 'Mobile number',
  submit: 'Sign in',
  codeTitle: 'Enter your code',
  codeLabel: '6-digit code',
  sentTo: 'Sent to {{phone}}',
  verify: 'Verify',
  notReceived: "Didn't get it?",
  resendIn: 'Resend in {{countdown}}',
  resend: 'Send a new code',
  resent: 'Code sent',
}
