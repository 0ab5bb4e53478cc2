export const home = {
  tabs: {
    Home: 'Home',
    Tests: 'Tests',
    Medicines: 'Medicines',
    Health: 'Health',
    Community: 'Community',
  },
  greetings: {
    earlyMorning: 'Hello, {{name}}',
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
    night: 'Good evening, {{name}}',
  },
  bookTest: 'Book a test',
  scan: 'Scan',
  reports: 'Reports',
  nearby: 'Nearby',
  allBookings: 'All bookings',
}
