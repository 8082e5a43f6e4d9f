/** The bundler names this language's script after this file, which is how the service worker knows it. */
export { default } from '@core/language/catalogues/app.pt.json';
