import { loadedOnDemand } from '../app/loadedOnDemand';

export default loadedOnDemand(() => import('./PictureZoom'));
