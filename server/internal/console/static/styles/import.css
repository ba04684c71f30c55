.import-layout {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 380px), 1fr));
  gap: 20px;
  align-items: start;
}

.import-rules {
  display: grid;
  gap: 4px;
  margin: 0;
  padding: 16px 0 0 18px;
  border-top: 1px solid var(--border);
  font-size: 0.8125rem;
}

.import-guide {
  display: grid;
  gap: 12px;
}

.import-columns,
.import-styles {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.import-styles {
  margin: 8px 0 2px;
  padding: 0;
  list-style: none;
}

.import-styles li {
  padding: 6px 12px;
  border: 1px solid color-mix(in srgb, currentColor 30%, transparent);
  border-radius: var(--radius-control);
  background: var(--card);
}

.import-styles strong {
  margin-right: 6px;
  font-size: 1.0625rem;
  font-weight: 700;
}

.import-tabs {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 12px;
}

.import-tabs .stat {
  padding-inline: min(20px, 2.5vw);
}

.import-tabs .stat[aria-current] {
  border-color: var(--primary);
  box-shadow: 0 0 0 1px var(--primary);
}

.import-table td {
  vertical-align: baseline;
}

.import-table td:first-child {
  width: 72px;
  color: var(--text-muted);
  font-variant-numeric: tabular-nums;
}

.import-change + .import-change {
  margin-top: 4px;
}

.import-change {
  color: var(--text-muted);
  overflow-wrap: anywhere;
}

.import-change code {
  margin-right: 4px;
  color: var(--text);
}

.import-change ins {
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}

.import-status progress {
  max-width: 420px;
  margin-block: 10px;
}

.import-status .actions {
  justify-content: center;
}

.import-status-applied .empty-state-icon {
  background: var(--success-subtle);
  color: var(--success);
}

/* On a phone the message gets a line of its own. */
@container (width < 560px) {
  .problem-table tr {
    display: grid;
    grid-template-columns: 72px 1fr;
  }

  .problem-table th:last-child {
    display: none;
  }

  .problem-table td:last-child {
    grid-column: 1 / -1;
    padding: 0 12px 10px;
  }
}
