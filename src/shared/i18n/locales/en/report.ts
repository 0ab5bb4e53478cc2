export const report = {
  listTitle: 'Reports',
  everyone: 'Everyone',
  emptyTitle: 'No reports yet',
  emptyMessage: 'A report arrives here 24 to 48 hours after the sample is collected.',
  title: "{{name}}'s report",
  readyTitle: "{{name}}'s report is ready",
  view: 'View report',
  share: 'Share report',
  renderFailedTitle: "Couldn't show this report",
  renderFailedMessage: 'It may need a password. Share it to open it in another app.',
  delayedTitle: 'Your report is taking longer than promised',
  delayedMessage: "We're sorry. We'll send an SMS once it's ready.",
}
