.shell {
  --sidebar-width: 236px;
  padding-left: var(--sidebar-width);
}

.main {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 1200px;
  margin: 0 auto;
  padding: 32px 40px 48px;
}

.main-narrow > * {
  max-width: 720px;
}

.shell .skip-link {
  position: fixed;
  z-index: 10;
  top: 12px;
  left: 12px;
}

.skip-link:not(:focus) {
  clip-path: inset(50%);
}

.brand {
  display: flex;
  gap: 10px;
  align-items: center;
  color: var(--text);
  font-size: 1.25rem;
  font-weight: 800;
  letter-spacing: -0.03em;
  text-decoration: none;
}

.logo {
  width: 28px;
  height: 28px;
  color: var(--primary);
}

.top-bar {
  display: none;
}

.sidebar {
  position: fixed;
  inset: 0 auto 0 0;
  display: flex;
  flex-direction: column;
  gap: 20px;
  width: var(--sidebar-width);
  height: 100%;
  margin: 0;
  padding: 30px 12px 12px;
  border: 0;
  background: var(--sidebar);
  color: inherit;
}

.sidebar .brand {
  margin-inline: 10px;
}

.sidebar nav {
  display: grid;
  gap: 1px;
  margin: -4px;
  padding: 4px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.sidebar h2 {
  padding: 14px 12px 4px;
  color: var(--text-muted);
  font-size: 0.75rem;
  letter-spacing: 0;
}

.sidebar nav a {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: calc(var(--control-height) - 4px);
  padding-inline: 12px;
  border-radius: 10px;
  color: inherit;
  text-decoration: none;
  transition: background-color 120ms;
}

.sidebar nav a:hover {
  background: var(--hover);
}

.sidebar nav a[aria-current] {
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
}

.sidebar-account {
  display: flex;
  align-items: center;
  margin-top: auto;
  padding: 8px 6px 8px 12px;
  border-radius: var(--radius-card);
  background: var(--background);
}

.sidebar-account p {
  display: grid;
  flex: 1;
}

.sidebar-account p > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.sidebar-account span {
  color: var(--text-muted);
  font-size: 0.75rem;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 24px;
  align-items: end;
}

.page-heading {
  flex: 1 1 280px;
  min-width: 0;
}

.page-subtitle {
  margin-top: 4px;
  color: var(--text-muted);
}

.page-subtitle:empty,
.actions:empty {
  display: none;
}

.back-link {
  display: inline-flex;
  gap: 2px;
  align-items: center;
  margin: 0 0 6px -5px;
  color: var(--text-muted);
  text-decoration: none;
}

.back-link:hover {
  color: var(--text);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

/* Equal columns that wrap. */
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 160px), 1fr));
  gap: 16px;
}

/* A wide column and a side column. */
.split {
  display: grid;
  grid-template-columns: minmax(0, 1fr) var(--side-width, 340px);
  gap: 16px;
  align-items: start;
}

@media (width < 1140px) {
  .split {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 860px) {
  .shell {
    padding-left: 0;
  }

  .main {
    padding: 20px 16px 32px;
  }

  .page-header .button {
    flex: 1;
  }

  .top-bar {
    display: flex;
    justify-content: space-between;
    padding: 10px 16px;
    background: var(--sidebar);
  }

  .sidebar:not(:popover-open) {
    display: none;
  }

  .sidebar::backdrop {
    background: #0008;
  }
}
