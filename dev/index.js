import {renderDeviceFrame} from './frame/renderDeviceFrame';
import {startApp} from './startApp';

const MIN_FRAME_WINDOW_WIDTH = 900;

const rootElement = document.getElementById('root');
if (window.self === window.top && window.innerWidth >= MIN_FRAME_WINDOW_WIDTH) {
  renderDeviceFrame(rootElement);
} else {
  startApp(rootElement);
}
