.badge.version-badge {
  display: flex;
  gap: 6px;
  align-items: center;
  padding: 6px 10px;
  border: 1px solid color-mix(in srgb, currentColor 22%, transparent);
  font-size: 0.8125rem;
}

.stats {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 20px;
}

.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 400px), 1fr));
  gap: 20px;
}

.hero {
  position: relative;
  padding: 24px;
  overflow: hidden;
  border-radius: 16px;
  background: var(--brand-gradient);
  color: var(--on-primary);
  isolation: isolate;
}

.hero-welcome {
  padding-block: 72px 28px;
}

.hero h2 {
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.3;
  letter-spacing: -0.025em;
}

.hero-welcome h2 {
  font-size: 1.75rem;
}

.hero-art {
  position: absolute;
  z-index: -1;
  top: -12px;
  right: -36px;
  width: 300px;
  height: 300px;
  opacity: 0.14;
}

.vehicle-form {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 2fr) minmax(0, 2fr) auto;
  gap: 12px;
  align-items: start;
}

/* The margin is the height of a field's label. */
.vehicle-form .button {
  margin-top: calc(1.5em + 6px);
}

.hero .vehicle-form {
  max-width: 700px;
  margin-top: 16px;
  color-scheme: light;
}

.hero input {
  border-color: transparent;
  color: var(--text);
}

.hero .button {
  background: var(--text);
}

.hero .vehicle-form :focus-visible {
  outline-color: var(--on-primary);
  outline-offset: 2px;
}

.item-list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.item-list li + li {
  border-top: 1px solid var(--border);
}

.item-list li > * {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 12px 20px;
  outline-offset: -2px;
  color: inherit;
  font-weight: 400;
  text-decoration: none;
}

.item-list a:hover {
  background: var(--hover);
}

.item-list span:has(> .cell-detail) {
  flex: 1;
  min-width: 0;
}

.item-list a > .icon {
  color: var(--text-muted);
}

.item-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--primary-subtle);
  color: var(--primary-text);
  font-weight: 700;
}

.setup-steps {
  overflow: hidden;
}

.setup-steps li > a {
  padding-block: 16px;
}

.step-number::before {
  content: counter(list-item);
}

.rule-products li > a {
  padding-block: 8px;
}

.rule-match .card-header div {
  flex: 1;
}

.rule-code {
  display: grid;
  place-items: center;
  min-width: 48px;
  height: 48px;
  padding-inline: 8px;
  border-radius: var(--radius-card);
  background: var(--primary-subtle);
  color: var(--primary-text);
  font-size: 1.125rem;
  font-weight: 800;
}

@media (width < 700px) {
  .stats {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 12px;
  }

  .vehicle-form {
    grid-template-columns: minmax(0, 1fr);
  }

  .vehicle-form .button {
    margin-top: 4px;
  }

  .hero-art {
    display: none;
  }
}
