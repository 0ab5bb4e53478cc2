.shell { display: grid; grid-template-columns: 240px minmax(0, 1fr); min-height: 100vh; }
.shell > main { display: flex; flex-direction: column; gap: 16px; width: 100%; max-width: 1240px; margin: 0 auto; padding: 32px; }

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
  height: 100vh;
  padding: 24px 16px 16px;
  background: var(--card);
  border-right: 1px solid var(--divider);
}
.sidebar nav { flex: 1; overflow: auto; }
.sidebar nav a { display: flex; align-items: center; gap: 12px; padding: 11px 12px; border-radius: 12px; color: var(--text); text-decoration: none; white-space: nowrap; outline-offset: -2px; }
.sidebar nav a:hover { background: var(--background); }
.sidebar nav a[aria-current] { color: var(--green); background: var(--green-tint); }
.nav-heading { padding: 16px 12px 4px; font-size: 12px; font-weight: 500; color: var(--secondary-text); }

.brand { display: flex; align-items: center; gap: 12px; }
.brand strong { font-size: 18px; font-weight: 700; }
.account { display: flex; align-items: center; justify-content: space-between; padding: 12px 0 0 12px; border-top: 1px solid var(--divider); overflow-wrap: anywhere; }

.page-header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 16px; margin-bottom: 8px; }
.back-link { display: inline-flex; align-items: center; gap: 4px; padding-bottom: 8px; }

.centered-page { display: grid; place-items: center; min-height: 100vh; padding: 16px; background: var(--gradient); }
.centered-page .card { width: min(400px, 100%); padding: 32px; border-radius: 24px; }
.centered-page .stack > .button { align-self: stretch; }

.stack { display: flex; flex-direction: column; gap: 16px; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.narrow { max-width: 680px; }
.columns { display: grid; grid-template-columns: minmax(0, 3fr) minmax(0, 2fr); align-items: start; gap: 16px; }
.grid { display: grid; grid-template-columns: repeat(auto-fit, minmax(140px, 1fr)); gap: 16px; }

@media (width < 900px) {
  .shell, .columns { grid-template-columns: minmax(0, 1fr); align-content: start; }
  .shell > main { padding: 16px; }
  .sidebar { position: static; flex-flow: row wrap; justify-content: space-between; height: auto; padding: 12px 16px; border-right: 0; }
  .sidebar nav { display: flex; flex-basis: 100%; order: 1; }
  .sidebar nav a { gap: 8px; padding: 11px 8px; }
  nav.grid { display: flex; gap: 8px; margin: -8px -16px; padding: 8px 16px; overflow-x: auto; }
  nav.grid > * { flex: none; }
  .nav-heading, .account div { display: none; }
  .account { padding: 0; border: 0; }
}
