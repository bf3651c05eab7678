import { createRoot } from 'react-dom/client';
import './preview.css';
import './panel/panel.css';
import { installTheme, loadFonts } from './shared/appearance';
import { Workbench } from './Workbench';

// The app takes its size from its window. A wide window therefore shows this page again in a
// phone-sized frame, and that inner page renders the device panel beside the frame.
const wideWindowQuery = matchMedia('(min-width: 800px)');

async function startPreview() {
  const root = createRoot(document.getElementById('root')!);
  installTheme();
  await loadFonts();
  if (wideWindowQuery.matches) {
    root.render(<Workbench />);
  } else {
    const { renderPhone } = await import('./renderPhone');
    await renderPhone(root);
  }
}

wideWindowQuery.addEventListener('change', () => location.reload());
void startPreview();
