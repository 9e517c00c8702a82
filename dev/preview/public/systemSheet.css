/* Stand-ins for system sheets: light, so that they do not pass for the app's. */
.system-sheet {
  display: flex;
  flex-direction: column;
  gap: 12px;
  box-sizing: border-box;
  width: 100%;
  max-width: 520px;
  max-height: calc(100% - var(--inset-top) - 12px);
  margin: auto auto 0;
  padding: 8px 16px calc(var(--inset-bottom) + 16px);
  border: 0;
  border-radius: 16px 16px 0 0;
  outline: none;
  background: #f2f2f7;
  color: #1c1c1e;
  font:
    15px/1.4 system-ui,
    sans-serif;

  &::backdrop {
    background: #0009;
  }

  & > * {
    flex: none;
    margin: 0;
  }

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  h2 {
    margin: 0;
    font-size: 17px;
  }

  p,
  dt {
    color: #5c5c62;
    font-size: 13px;
  }

  button {
    min-height: 48px;
    padding: 0;
    border: 0;
    background: none;
    color: #0a60d0;
    font: inherit;
    cursor: pointer;
  }

  .primary {
    border-radius: 12px;
    background: #0a60d0;
    color: #fff;
    font-weight: 600;
  }

  .primary:disabled {
    opacity: 0.4;
  }

  dl,
  .attachment,
  .file-input {
    padding: 14px;
    border-radius: 12px;
    background: #fff;
    overflow-wrap: anywhere;
  }

  dl {
    display: grid;
    flex: 0 1 auto;
    gap: 10px;
    overflow-y: auto;
  }

  dd {
    margin: 0;
    white-space: pre-wrap;
  }

  .attachment,
  .file-input {
    position: relative;
    color: #0a60d0;
  }

  .file-input input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    cursor: pointer;
  }

  .photo-grid {
    display: grid;
    flex: 0 1 auto;
    grid-auto-rows: max-content;
    grid-template-columns: repeat(3, 1fr);
    gap: 3px;
    overflow-y: auto;
    border-radius: 12px;

    button {
      position: relative;
    }

    img {
      display: block;
      width: 100%;
      aspect-ratio: 1;
      object-fit: cover;
    }

    span {
      position: absolute;
      right: 6px;
      bottom: 6px;
      width: 24px;
      border: 2px solid #fff;
      border-radius: 50%;
      background: #0a60d0;
      color: #fff;
      line-height: 24px;
    }
  }
}
