export const settings = {
  title: 'Settings',
  notifications: 'Notifications',
  appearance: 'Appearance',
  appearances: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  language: 'Language',
  signOut: 'Sign out',
  signOutAll: 'Sign out on all phones',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Reminders stop on this phone, and its saved copies are removed. Everything stays in your account.',
  deleteAccount: 'Delete account',
  deleteAccountTitle: 'Delete your account?',
  deleteAccountMessage:
    'Your family, medicines, readings, reports and points will be erased for good. Bookings not yet collected are cancelled and refunded. Reports still on their way will be lost.',
  deleteAccountConfirm: 'Delete everything',
  accountDeleted: 'Your account was deleted',
  version: 'Kushal {{version}}',
}
