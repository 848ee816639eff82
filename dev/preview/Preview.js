import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { App } from '../../src/App';
import { BrowserFrame } from './BrowserFrame';
import { createPreview } from './createPreview';
import { PhoneFrame } from './PhoneFrame';
import { STANDALONE_SCREENS } from './standaloneScreens';

const IS_BROWSER = Platform.OS === 'web';
const Frame = IS_BROWSER ? BrowserFrame : PhoneFrame;
const query = new URLSearchParams(IS_BROWSER ? window.location.search : '');

export function Preview() {
  const [preview, setPreview] = useState(null);

  useEffect(() => {
    createPreview(query.get('state')).then(setPreview);
  }, []);

  useEffect(() => {
    if (!preview) return;
    // Playwright reads this to control the fakes, and to wait until the state is on screen.
    globalThis.railcuePreview = { services: preview.services, ready: preview.runSteps() };
  }, [preview]);

  if (!preview) return null;
  const Root = STANDALONE_SCREENS[preview.standaloneScreen] ?? App;
  const content = <Root services={preview.services} />;
  return query.get('frame') === 'none' ? content : <Frame preview={preview}>{content}</Frame>;
}
