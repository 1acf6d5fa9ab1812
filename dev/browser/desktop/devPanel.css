.panel {
  --accent: light-dark(#0e64d3, #67aeff);
  --divider: light-dark(#e3e4e8, #33353d);
  --fill: light-dark(#f2f2f5, #2a2c33);
  --text-secondary: light-dark(#585a64, #a0a2ae);

  box-sizing: border-box;
  width: 304px;
  max-height: calc(100vh - 32px);
  padding: 20px;
  overflow-y: auto;
  border-radius: 20px;
  background: light-dark(#ffffff, #1e2025);
  color: light-dark(#16181c, #f2f2f5);
  font: 13px/18px PretendardStd-Regular;
  scrollbar-width: thin;

  h1 {
    margin: 0;
    font: 18px/26px PretendardStd-Bold;
  }

  p,
  output {
    margin: 4px 0 0;
    color: var(--text-secondary);
    overflow-wrap: anywhere;
  }

  h2,
  summary {
    margin: 12px 0 8px;
    padding-top: 12px;
    border-top: 1px solid var(--divider);
    font: 13px/18px PretendardStd-SemiBold;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 32px;
  }

  .buttons {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 6px;
  }

  button,
  select {
    padding: 7px 4px;
    border: 0;
    border-radius: 8px;
    background: var(--fill);
    color: inherit;
    font: 13px/18px PretendardStd-Medium;
  }

  select {
    width: 116px;
    padding: 4px 6px;
  }

  button.primary {
    background: var(--accent);
    color: light-dark(#ffffff, #0b1b33);
  }

  :is(button, input, select, summary):hover {
    cursor: pointer;
    opacity: 0.8;
  }

  input {
    width: 36px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    background: radial-gradient(circle, #ffffff 8px, transparent 9px) left /
      22px no-repeat #868894;
    appearance: none;
    transition: background 120ms;
  }

  input:checked {
    background-color: var(--accent);
    background-position: right;
  }
}
