.card {
  min-width: 0;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
  box-shadow: var(--shadow);
}

.card-header {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 16px;
  align-items: center;
  justify-content: space-between;
  padding: 14px 20px;
  border-bottom: 1px solid var(--border);
}

.card-body {
  padding: 20px;
}

.card-footer {
  padding: 12px 20px;
  border-top: 1px solid var(--border);
  font-size: 0.8125rem;
}

.stat {
  display: grid;
  gap: 2px;
  align-content: space-between;
  padding: 16px 20px;
  color: var(--text-muted);
  text-decoration: none;
}

.stat strong {
  color: var(--text);
  font-size: 1.75rem;
  font-weight: 700;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

a.stat:hover {
  border-color: var(--border-strong);
}

.badge {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 6px;
  background: var(--tone-subtle, var(--surface));
  color: var(--tone, var(--text-muted));
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.badge-code {
  --tone: var(--text);
  --tone-subtle: var(--sidebar);
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border: 1px solid color-mix(in srgb, currentColor 22%, transparent);
  border-radius: var(--radius-card);
  background: var(--tone-subtle, var(--card));
  color: var(--tone, var(--text));
}

.notice > .icon {
  height: 21px;
}

.notice a {
  color: inherit;
}

.badge-success,
.notice-success {
  --tone: var(--success);
  --tone-subtle: var(--success-subtle);
}

.badge-warning,
.notice-warning {
  --tone: var(--warning);
  --tone-subtle: var(--warning-subtle);
}

.badge-primary,
.notice-error {
  --tone: var(--primary-text);
  --tone-subtle: var(--primary-subtle);
}

.empty-state,
.error-card {
  display: grid;
  gap: 6px;
  justify-items: center;
  padding: 56px 24px;
  text-align: center;
}

.empty-state h2 {
  font-size: 1.0625rem;
}

.empty-state p,
.error-card p {
  max-width: 420px;
  text-wrap: balance;
  color: var(--text-muted);
}

.empty-state .button,
.error-card .button {
  margin-top: 12px;
}

.empty-state-icon {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin-bottom: 10px;
  border-radius: 50%;
  background: var(--primary-subtle);
  color: var(--primary-text);
}

.empty-state-icon .icon {
  width: 34px;
  height: 34px;
  stroke-width: 1.4;
}

.error-card .error-status {
  display: flex;
  gap: 16px;
  align-items: center;
  color: var(--text);
  font-size: 4rem;
  font-weight: 800;
  letter-spacing: -0.04em;
}

.error-status .logo {
  width: 64px;
  height: 64px;
}
