export { common } from './common';
export { core } from './core';
export { errors } from './errors';
export { orders } from './orders';
