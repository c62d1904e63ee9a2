// One download on web. Apart, all that these screens share would move into the first download.
export { default as ReviewQueueScreen } from './ReviewQueueScreen';
export { default as SubmissionsScreen } from './SubmissionsScreen';
export { default as SubmitScreen } from './SubmitScreen';
