.button,
::file-selector-button {
  display: inline-flex;
  gap: 6px;
  align-items: center;
  justify-content: center;
  min-height: var(--control-height);
  padding: 0 14px;
  border: 1px solid var(--border-strong);
  border-radius: var(--radius-control);
  background: var(--card);
  box-shadow: var(--shadow);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
  transition: background-color 120ms;
}

.button:hover,
::file-selector-button:hover {
  background: var(--surface);
}

.button:active {
  translate: 0 1px;
}

.button-primary {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-primary);
}

.button-primary:hover {
  background: var(--primary-hover);
}

.button-danger {
  color: var(--primary-text);
}

.button-quiet {
  border-color: transparent;
  background: none;
  box-shadow: none;
}

.button-small {
  min-height: calc(var(--control-height) - 6px);
  padding-inline: 10px;
  font-size: 0.8125rem;
}

.button-icon {
  aspect-ratio: 1;
  padding: 0;
}

.button:disabled,
.button[aria-disabled='true'] {
  opacity: 0.5;
  pointer-events: none;
}

.button[aria-busy='true'],
form[aria-busy='true'] .button-primary {
  animation: pulse 700ms infinite alternate;
  cursor: progress;
}

@keyframes pulse {
  to {
    opacity: 0.55;
  }
}
