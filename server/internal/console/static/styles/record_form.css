.columns-short-long {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
  gap: 16px;
}

@media (width < 560px) {
  .columns-short-long {
    grid-template-columns: minmax(0, 1fr);
  }

  .action-bar-hint {
    display: none;
  }
}

.action-bar {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  padding-block: 14px;
  border-top: 1px solid var(--border);
  background: var(--canvas);
}

.action-bar-error {
  flex: 1 1 240px;
  color: var(--primary-text);
  font-weight: 500;
  text-align: right;
}

.action-bar-error:empty,
.action-bar-hint:has(+ :not(:empty)) {
  display: none;
}

.action-bar-hint {
  margin-left: auto;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.conflict > .notice {
  border: 0;
}

.conflict:has(table) > .notice {
  border-end-start-radius: 0;
  border-end-end-radius: 0;
}

.conflict tbody :is(th, td) {
  vertical-align: top;
}

.conflict tbody th {
  font-weight: 600;
}

.conflict .badge {
  white-space: normal;
}

.conflict-value {
  max-height: 12em;
  overflow-y: auto;
  white-space: pre-wrap;
}

.referrers {
  display: grid;
  gap: 6px;
  margin: 0;
  padding: 12px 16px 12px 34px;
  border-radius: var(--radius-control);
  background: var(--surface);
}

.referrers li::first-letter {
  text-transform: uppercase;
}

.picker-list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.picker-list:empty,
.picker-results:empty {
  display: none;
}

.picker-list label {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: var(--control-height);
  padding: 6px 12px;
  border-radius: var(--radius-control);
  cursor: pointer;
}

.picker-results {
  padding: 4px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  box-shadow: var(--shadow-raised);
}

.picker-results label:is(:hover, :focus-within) {
  background: var(--hover);
}

.picker-results p,
.picker-results:has(> .picker-list:empty:only-child)::before {
  display: block;
  padding: 8px 12px;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.picker-results:has(> .picker-list:empty:only-child)::before {
  content: 'Every match is already selected.';
}

.picker-selection {
  display: grid;
  gap: 4px;
}

.picker-selection label {
  background: var(--surface);
}

.picker-selection label:not(:has(:checked)) {
  color: var(--text-muted);
  text-decoration: line-through;
}

.image-frame {
  display: grid;
  place-items: center;
  height: 168px;
  overflow: hidden;
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--text-muted);
}

.image-frame img {
  width: 100%;
  height: 168px;
  object-fit: contain;
}

.image-frame .icon {
  width: 72px;
  height: 72px;
  stroke-width: 0.8;
}

.image-frame img:not([src]),
.image-frame img[src] + .icon,
[data-image-field]:not(:has(img[src])) [data-remove-image] {
  display: none;
}

.upload-button {
  position: relative;
}

.upload-button:has(:focus-visible) {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.upload-button input {
  padding: 0;
}
