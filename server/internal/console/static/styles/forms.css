.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.field > label,
.field > legend {
  padding: 0;
  font-weight: 500;
}

.field > legend {
  margin-bottom: 6px;
}

.field-optional {
  margin-left: 4px;
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 400;
}

input:where(:not([type='checkbox'], [type='radio'], [type='file'])),
select,
textarea {
  width: 100%;
  min-height: var(--control-height);
  padding: 7px 12px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-control);
  background-color: var(--background);
  color: inherit;
  font: inherit;
}

input:where(:not([type='checkbox'], [type='radio'])):focus-visible,
select:focus-visible,
textarea:focus-visible {
  outline-offset: -1px;
}

input[readonly] {
  background: var(--surface);
  color: var(--text-muted);
}

::placeholder {
  color: var(--text-muted);
  opacity: 1;
}

textarea {
  resize: vertical;
}

.field > textarea {
  min-height: calc(3lh + 16px);
  field-sizing: content;
}

select {
  padding-right: 32px;
  background: var(--background) url('../chevron.svg') right 8px center / 18px
    no-repeat;
  text-overflow: ellipsis;
  appearance: none;
}

input[type='checkbox'],
input[type='radio'] {
  flex: none;
  width: 16px;
  height: 16px;
  margin: 0;
  accent-color: var(--primary);
}

input[type='file'] {
  width: 100%;
  padding: 10px;
  border: 1px dashed var(--border-strong);
  border-radius: var(--radius-card);
  color: var(--text-muted);
  font: inherit;
}

::file-selector-button {
  margin-right: 12px;
}

.field [aria-invalid='true'],
.choice:has([aria-invalid='true']) {
  border-color: var(--primary-text);
  outline-color: var(--primary-text);
}

.field-messages {
  display: grid;
  gap: 2px;
  font-size: 0.8125rem;
}

.field-messages:empty,
.field-error:empty {
  display: none;
}

.field-hint {
  color: var(--text-muted);
}

.field-error {
  display: flex;
  gap: 6px;
  color: var(--primary-text);
  font-weight: 500;
}

.field-error .icon {
  width: 16px;
  height: 20px;
}

.field-checkbox {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 2px 10px;
  align-items: center;
}

.field-checkbox .field-messages {
  grid-column: 2;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.choice {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: var(--control-height);
  padding: 4px 12px 4px 10px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-control);
  cursor: pointer;
}

.choice:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-subtle);
  color: var(--primary-text);
}

progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--border);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: var(--border);
}

progress::-webkit-progress-value {
  background: var(--primary);
}

progress::-moz-progress-bar {
  background: var(--primary);
}

progress:indeterminate {
  background: linear-gradient(90deg, transparent, var(--primary), transparent)
    50% 0 / 40% 100% no-repeat var(--border);
}

progress:indeterminate::-webkit-progress-bar {
  background: none;
}

progress:indeterminate::-moz-progress-bar {
  background: none;
}

@media (prefers-reduced-motion: no-preference) {
  /* One cycle lasts as long as the progress page's refresh interval. */
  progress:indeterminate {
    animation: indeterminate-progress 1s linear infinite;
  }
}

@keyframes indeterminate-progress {
  from {
    background-position: -70% 0;
  }

  to {
    background-position: 170% 0;
  }
}
