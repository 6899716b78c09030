import { App } from '@/app/App';

import { browserServices } from './browserServices';
import { DevPanel } from './panel/DevPanel';

export default function BrowserApp() {
  return (
    <>
      <App services={browserServices} />
      <DevPanel />
    </>
  );
}
