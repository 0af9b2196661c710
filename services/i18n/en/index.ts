export { beds } from './beds';
export { common } from './common';
export { help } from './help';
export { plan } from './plan';
export { plants } from './plants';
export { settings } from './settings';
export { shape } from './shape';
export { storage } from './storage';
