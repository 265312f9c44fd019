import '../../global.css';
import './preview.css';

import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';

import {FONT_FAMILIES} from '@/theme/tokens';

import {App} from '../../App';
import {createPreviewAdapters} from './adapters/previewAdapters';
import {ControlPanel} from './panel/ControlPanel';
import {DesktopLayout} from './panel/DesktopLayout';

async function createPage(): Promise<ReactElement> {
  if (location.pathname === '/panel') {
    return <ControlPanel />;
  }
  const desktopQuery = matchMedia('(min-width: 800px) and (min-height: 500px)');
  desktopQuery.addEventListener('change', () => location.reload());
  if (desktopQuery.matches) {
    return <DesktopLayout />;
  }
  const [platformAdapters] = await Promise.all([
    createPreviewAdapters(),
    // A device has its fonts before the first layout.
    ...Object.values(FONT_FAMILIES).map(family =>
      document.fonts.load(`1em ${family}`),
    ),
  ]);
  return <App platformAdapters={platformAdapters} />;
}

createRoot(document.getElementById('root')!).render(await createPage());
