#panel {
  flex: 0 1 720px;
  max-height: calc(100dvh - 32px);
  overflow-y: auto;
  color: #00103d;
  font-size: 13px;
}

.panel-sections {
  columns: 320px;
  column-gap: 12px;
}

.panel-section {
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #fff;
  break-inside: avoid;
}

.panel-section h2 {
  margin: 0 0 6px;
  font:
    15px Inter-SemiBold,
    sans-serif;
}

.panel-section summary {
  padding: 6px 0;
  cursor: pointer;
}

.panel-section [role='alert'] {
  color: #c4150b;
}

.panel-note {
  margin: 0 0 6px;
  color: #4f5b86;
  line-height: 18px;
}

.panel-note b {
  color: #00103d;
  font-family: Inter-SemiBold, sans-serif;
  font-weight: normal;
}

.panel-field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 32px;
  margin: 0;
  accent-color: #002682;
}

.panel-field :is(code, select) {
  max-width: 170px;
  padding: 4px 8px;
  border: 0;
  border-radius: 8px;
  background: #eef2ff;
  color: inherit;
  font: inherit;
}

.panel-file {
  display: grid;
  gap: 4px;
  margin-top: 6px;
}

.panel-file small {
  color: #4f5b86;
}

.panel-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 6px 0;
}

.panel-buttons button,
.panel-file ::file-selector-button {
  padding: 7px 12px;
  border: 0;
  border-radius: 16px;
  background: #d6e3ff;
  color: #002682;
  font:
    13px Inter-SemiBold,
    sans-serif;
  cursor: pointer;
}
