// Every device store, so that all are loaded before the first screen, lazy screens' too.
import './browsing';
import './copies';
import './drafts';
import './favourites';
import './preferences';
import './purchase';
import './records';
import './reminders';
import './session';
import './tableEdits';

export { whenStoresLoaded } from './createDeviceStore';
