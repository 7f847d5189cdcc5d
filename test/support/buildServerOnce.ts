export { buildServer as default } from './TestServer';
