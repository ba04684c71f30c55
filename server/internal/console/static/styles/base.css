@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('../fonts/inter-latin-wght-normal.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --brand-gradient: linear-gradient(160deg, #d92d31, #a92124);
  --primary: #d92d31;
  --primary-hover: #bb282b;
  --on-primary: #fff;
  --primary-text: light-dark(#bb282b, #ff8a8c);
  --primary-subtle: light-dark(#fff5f5, #34191b);
  --text: light-dark(#161a1d, #f5f3f4);
  --text-muted: light-dark(#5f6673, #a3abb8);
  --background: light-dark(#fff, #111417);
  --canvas: light-dark(#f8f9fb, #111417);
  --card: light-dark(#fff, #181c20);
  --surface: light-dark(#f5f5f5, #22282d);
  --sidebar: light-dark(#e8ebf2, #1d2226);
  --hover: light-dark(#161a1d0a, #f5f3f40d);
  --border: light-dark(#e5e7eb, #313840);
  --border-strong: light-dark(#c3c8d1, #4b545f);
  --success: light-dark(#15803d, #6ee7a0);
  --success-subtle: light-dark(#f0fdf4, #12291b);
  --warning: light-dark(#92400e, #fcd34d);
  --warning-subtle: light-dark(#fffbeb, #2e2410);
  --shadow: 0 1px 2px #161a1d0d;
  --shadow-raised: 0 8px 28px #161a1d24;
  --radius-control: 8px;
  --radius-card: 12px;
  --control-height: 38px;
}

@media (pointer: coarse) {
  :root {
    --control-height: 44px;
  }
}

*,
::before,
::after {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

html {
  scroll-padding-block: 96px;
}

body {
  margin: 0;
  background: var(--canvas);
  color: var(--text);
  font:
    0.875rem/1.5 Inter,
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
dl,
dd {
  margin: 0;
}

h1 {
  font-size: 1.625rem;
  line-height: 1.25;
  letter-spacing: -0.025em;
}

h2,
h3 {
  font-size: 0.9375rem;
  font-weight: 600;
  letter-spacing: -0.01em;
}

strong {
  font-weight: 600;
}

a {
  color: var(--primary-text);
  font-weight: 500;
  text-underline-offset: 2px;
}

code {
  padding: 1px 5px;
  border-radius: 4px;
  background: var(--surface);
  font:
    0.8125rem ui-monospace,
    monospace;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-sprite,
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.muted {
  color: var(--text-muted);
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
