.icon { flex: none; width: 18px; height: 18px; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.icon-tile { display: inline-grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 12px; }

.card { padding: 24px; color: var(--text); background: var(--card); border-radius: 16px; box-shadow: var(--card-shadow); }
.dialog { width: min(420px, 100vw - 32px); border: 0; text-align: left; white-space: normal; }
.dialog::backdrop { background: #00000080; }

.badge { display: inline-flex; align-items: center; gap: 4px; padding: 2px 8px; border-radius: 8px; font-size: 12px; font-weight: 500; white-space: nowrap; }
.badge .icon { width: 14px; height: 14px; }
.notice { display: flex; align-items: center; gap: 12px; padding: 14px 16px; border-radius: 12px; font-weight: 500; }

.empty-state { display: grid; justify-items: center; gap: 16px; padding: 64px 24px; color: var(--secondary-text); text-align: center; }
.empty-state .icon-tile { width: 64px; height: 64px; border-radius: 20px; }
.empty-state .icon { width: 28px; height: 28px; }

.chip { padding: 9px 16px; color: var(--text); background: var(--card); border: 1px solid var(--divider); border-radius: 999px; }
.chip[aria-current] { color: var(--on-primary); background: var(--primary); border-color: var(--primary); }

.stat { display: grid; grid-template-columns: auto 1fr; align-items: center; align-content: start; gap: 8px 12px; padding: 16px; }
.stat strong { font-size: 24px; font-weight: 700; }
.stat > :nth-child(n + 3) { grid-column: 1 / -1; justify-self: start; }
a.stat:hover { text-decoration: none; box-shadow: 0 0 0 1px var(--outline); }
a.stat[aria-current] { box-shadow: 0 0 0 2px var(--primary); }

.table-card { position: relative; padding: 0; overflow-x: auto; }
table { width: 100%; min-width: 720px; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { padding: 12px; text-align: left; }
th { font-size: 12px; font-weight: 500; color: var(--secondary-text); white-space: nowrap; }
td { border-top: 1px solid var(--divider); }
tr > :first-child { padding-left: 24px; }
tr > :last-child { padding-right: 24px; }
td.actions { text-align: right; white-space: nowrap; }
td.actions > .button + .button { margin-left: 6px; }
td .button { min-height: 36px; padding: 0 14px; }
.pager { justify-content: center; gap: 16px; }

.facts { display: grid; grid-template-columns: auto minmax(0, 1fr); gap: 12px 24px; }
.facts dt { color: var(--secondary-text); }
.facts dd { text-align: right; }
.list { margin: 0; padding: 0; list-style: none; }
.list li { display: flex; justify-content: space-between; gap: 16px; }
.list li + li { margin-top: 12px; padding-top: 12px; border-top: 1px solid var(--divider); }
.document-image { display: block; max-width: 100%; max-height: 560px; margin: auto; border: 1px solid var(--divider); border-radius: 12px; }
