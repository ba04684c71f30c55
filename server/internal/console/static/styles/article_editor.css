.article-editor {
  --side-width: 376px;
}

.markdown-toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 2px;
  padding: 4px;
  border: 1px solid var(--border-strong);
  border-bottom: 0;
  border-radius: var(--radius-control) var(--radius-control) 0 0;
  background: var(--surface);
}

.markdown-toolbar .button {
  border-color: transparent;
  box-shadow: none;
}

.markdown-toolbar .button:not(:hover) {
  background: none;
}

.markdown-toolbar .button:hover {
  background: var(--card);
}

.markdown-editor textarea {
  display: block;
  padding: 12px;
  border-start-start-radius: 0;
  border-start-end-radius: 0;
  line-height: 1.6;
}

.phone {
  position: sticky;
  top: 16px;
  display: flex;
  flex-direction: column;
  justify-self: center;
  width: min(100%, 376px);
  height: min(760px, 100dvh - 196px);
  min-height: 420px;
  overflow: hidden;
  border: 8px solid light-dark(#161a1d, #313840);
  border-radius: 36px;
  background: var(--background);
}

.phone-header {
  padding: 22px 16px 12px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1.25rem;
  font-weight: 600;
}

.phone-content {
  padding: 16px;
  overflow: auto;
  outline-offset: -2px;
  font-size: 0.9375rem;
  scrollbar-width: thin;
}

.phone-content > * {
  margin: 0 0 12px;
}

.phone-content .article-title {
  font-size: 1.375rem;
  font-weight: 700;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

.phone-content :is(h1, h2, h3) {
  margin: 20px 0 6px;
  font-size: 1.0625rem;
}

.phone-content :is(ul, ol) {
  padding-left: 22px;
}

.phone-content img {
  display: block;
  max-width: 100%;
  border-radius: var(--radius-card);
}

.phone-content blockquote {
  padding-left: 12px;
  border-left: 3px solid var(--primary);
}

.phone-content table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.8125rem;
}

.phone-content :is(th, td) {
  padding: 6px 8px;
  border-bottom: 1px solid var(--border);
}

.phone-content th:not([align]) {
  text-align: left;
}

.phone-content .article-video {
  display: grid;
  gap: 6px;
  place-content: center;
  justify-items: center;
  aspect-ratio: 16 / 9;
  border-radius: var(--radius-card);
  background: #22282d;
  color: #fff;
  text-decoration: none;
}

.article-video .icon {
  width: 44px;
  height: 44px;
  stroke-width: 1.2;
}
