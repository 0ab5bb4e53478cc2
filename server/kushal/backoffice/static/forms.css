.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 20px;
  font: inherit;
  font-weight: 500;
  white-space: nowrap;
  vertical-align: middle;
  background: none;
  border: 1px solid transparent;
  border-radius: 12px;
  cursor: pointer;
}
.button:hover { text-decoration: none; box-shadow: var(--card-shadow); }
.button:active { opacity: 0.7; }
.button.primary { color: var(--on-primary); background: var(--primary); }
.button.tinted { color: var(--green); background: var(--green-tint); }
.button.outline { color: var(--text); border-color: var(--outline); }
.button.danger { color: var(--red); border-color: var(--outline); }
.button.text { padding: 0 12px; color: var(--secondary-text); }
.stack > .button { align-self: flex-start; }

input, select, textarea {
  width: 100%;
  min-height: 44px;
  padding: 10px 12px;
  font: inherit;
  color: inherit;
  background: var(--card);
  border: 1px solid var(--outline);
  border-radius: 12px;
}
:is(input, select, textarea):focus-visible { outline-offset: -1px; }
textarea { resize: vertical; }
input[readonly] { color: var(--secondary-text); background: var(--background); }
input[type="file"] { padding: 16px; border-style: dashed; }
::file-selector-button { margin-right: 12px; padding: 8px 14px; font: inherit; font-weight: 500; color: var(--green); background: var(--green-tint); border: 0; border-radius: 8px; }
::placeholder { color: var(--secondary-text); }
[aria-invalid] { border-color: var(--red); }

.field { display: flex; flex-direction: column; gap: 4px; }
.field label { font-weight: 500; }
.field-error { color: var(--red); }
.checkbox { display: flex; align-items: center; gap: 12px; }
.checkbox input { width: 20px; min-height: 20px; margin: 0; accent-color: var(--primary); }
summary { font-weight: 500; color: var(--primary); cursor: pointer; }
summary.danger { color: var(--red); }
.quote-line { display: grid; grid-template-columns: minmax(0, 1fr) min(140px, 35%); gap: 16px; }
details[open] > summary { margin-bottom: 16px; }

.search { position: relative; width: 280px; max-width: 100%; }
.search .icon { position: absolute; top: 13px; left: 12px; color: var(--secondary-text); }
.search input { padding-left: 40px; border-color: var(--divider); }
