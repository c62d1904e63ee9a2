// One download on web. Apart, all that these screens share would move into the first download.
export { default as AddBaseScreen } from './AddBaseScreen';
export { default as OwnBaseScreen } from './OwnBaseScreen';
export { default as ShareSetScreen } from './ShareSetScreen';
export { default as SharedSetScreen } from './SharedSetScreen';
