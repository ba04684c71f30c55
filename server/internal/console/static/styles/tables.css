.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 12px;
  border-bottom: 1px solid var(--border);
}

.toolbar select {
  flex: 1 1 auto;
  width: auto;
  max-width: 100%;
}

.toolbar .search-box {
  flex: 99 1 260px;
}

.search-box {
  position: relative;
}

.search-box ::-webkit-search-cancel-button {
  filter: grayscale(1);
}

.search-box > .icon {
  position: absolute;
  top: calc(var(--control-height) / 2 - 9px);
  left: 11px;
  color: var(--text-muted);
}

.search-box input {
  padding-left: 36px;
}

.table-scroll {
  position: relative;
  overflow-x: auto;
  container-type: inline-size;
}

.table {
  width: 100%;
  border-collapse: collapse;
}

.table th,
.table td {
  padding: 10px 12px;
  text-align: left;
}

.table tr > :first-child {
  padding-left: 20px;
}

.table tr > :last-child {
  padding-right: 20px;
}

.table thead th {
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.table tbody tr {
  position: relative;
  border-top: 1px solid var(--border);
}

.table .cell-end {
  text-align: right;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.cell-nowrap {
  white-space: nowrap;
}

.cell-title {
  width: 32%;
}

.cell-media {
  display: flex;
  gap: 12px;
  align-items: center;
}

.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  overflow: hidden;
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--text-muted);
}

.thumbnail img {
  width: 40px;
  height: 40px;
  object-fit: contain;
}

.thumbnail .icon {
  width: 26px;
  height: 26px;
  stroke-width: 1.3;
}

.clamp {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.cell-detail {
  display: block;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 400;
}

.row-link {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}

/* Extends the link's hit area over its row. */
.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}

tr:has(.row-link):hover {
  background: var(--hover);
}

.pager {
  display: flex;
  gap: 8px;
  align-items: center;
  padding: 12px 12px 12px 20px;
  border-top: 1px solid var(--border);
}

.pager p {
  flex: 1;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

@container (width < 800px) {
  .cell-tertiary {
    display: none;
  }
}

@container (width < 560px) {
  .cell-secondary {
    display: none;
  }

  .table :is(th, td) {
    padding-inline: 6px;
  }

  .table tr > :first-child {
    padding-left: 12px;
  }

  .table tr > :last-child {
    padding-right: 12px;
  }
}
