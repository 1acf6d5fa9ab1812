import {createRoot} from 'react-dom/client';

import './fonts.css';

/** The desktop page loads this entry point again, in an iframe of phone width. */
const desktopQuery = matchMedia('(min-width: 760px) and (min-height: 480px)');

async function startPreview(): Promise<void> {
  const container = document.createElement('div');
  container.id = 'root';
  const root = createRoot(document.body.appendChild(container));

  if (desktopQuery.matches) {
    const {renderDesktopPage} = await import('./desktop/renderDesktopPage');
    renderDesktopPage(root);
  } else {
    const {renderAppPage} = await import('./renderAppPage');
    await renderAppPage(root);
  }
}

desktopQuery.addEventListener('change', () => location.reload());
startPreview();
