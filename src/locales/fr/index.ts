export { address } from './address';
export { admin } from './admin';
export { common } from './common';
export { core } from './core';
export { errors } from './errors';
export { orders } from './orders';
export { settings } from './settings';
