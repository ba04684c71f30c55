.invite-form {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: start;
}

.invite-form .field {
  flex: 0 1 420px;
}

.editor-table tbody tr {
  height: 60px;
}

.editor-table tbody th {
  min-width: 12rem;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.editor-table td {
  white-space: nowrap;
}

.editor-table form {
  display: flex;
  gap: 8px;
  justify-content: end;
}

@media (width >= 700px) {
  /* Aligns the button with the input, below the field's label. */
  .invite-form .button {
    margin-top: calc(1lh + 6px);
  }
}

@media (width < 700px) {
  .editor-table thead {
    display: none;
  }

  .editor-table tbody tr {
    display: grid;
    gap: 6px;
    height: auto;
    padding: 12px 20px;
  }

  .editor-table tbody tr:first-child {
    border-top: 0;
  }

  .table.editor-table tbody tr > * {
    padding: 0;
    white-space: normal;
  }

  .editor-table form {
    justify-content: start;
  }
}
