import {createRoot} from 'react-dom/client';

/**
 * Shows a stand-in for a system sheet. `renderContent(close)` returns its
 * content; resolves to the argument of `close`, or null on cancel.
 */
export function showDialog(title, renderContent) {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-sheet';
  dialog.ariaLabel = title;
  document.body.append(dialog);
  const root = createRoot(dialog);

  return new Promise(resolve => {
    function close(result) {
      root.unmount();
      dialog.remove();
      resolve(result);
    }

    dialog.oncancel = () => close(null);
    root.render(
      <>
        <header>
          <h2>{title}</h2>
          <button onClick={() => close(null)}>Cancel</button>
        </header>
        {renderContent(close)}
      </>,
    );
    dialog.showModal();
  });
}
