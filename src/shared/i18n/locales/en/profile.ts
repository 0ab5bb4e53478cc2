export const profile = {
  setupTitle: 'Tell us about you',
  editTitle: 'Your profile',
  subtitle: 'Labs print these details on reports.',
  city: 'City',
  cityRequired: 'Enter your city.',
}
