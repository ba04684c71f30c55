.signed-out {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 1fr);
  min-height: 100dvh;
  background: var(--background);
}

.signed-out-main {
  display: flex;
  flex-direction: column;
  padding: 32px clamp(16px, 4vw, 40px);
}

.signed-out .signed-out-content {
  gap: 24px;
  width: min(100%, 368px);
  margin: auto;
  padding-block: 32px 64px;
}

.signed-out-hero {
  position: relative;
  display: flex;
  align-items: end;
  margin: 12px;
  padding: 48px;
  overflow: hidden;
  border-radius: 24px;
  background: var(--brand-gradient);
  color: var(--on-primary);
}

.signed-out-hero svg {
  position: absolute;
  top: -12%;
  right: -26%;
  width: 100%;
  height: 80%;
  opacity: 0.16;
}

.signed-out-hero p {
  max-width: 420px;
  font-size: 1.0625rem;
}

.signed-out-hero strong {
  display: block;
  margin-bottom: 12px;
  font-size: 2.5rem;
  font-weight: 800;
  line-height: 1.1;
  letter-spacing: -0.03em;
}

@media (width < 860px) {
  .signed-out {
    grid-template-columns: minmax(0, 1fr);
  }

  .signed-out-hero {
    display: none;
  }
}
