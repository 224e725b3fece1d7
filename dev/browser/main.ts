import './host';
import './theme';

// The same width as in panel/bench.css, which handles a window that is narrowed later.
const isPhoneWidth = matchMedia('(max-width: 720px)').matches;
const { pathname } = location;

if (pathname === '/phone' || (isPhoneWidth && pathname !== '/panel')) {
  const { launchPhone } = await import('./phone/launch');
  await launchPhone();
} else {
  const { showBench } = await import('./panel/Bench');
  showBench({ withPhone: pathname !== '/panel' });
}
