export { default as About } from './AboutScreen';
export { default as Privacy } from './PrivacyScreen';
export { default as Terms } from './TermsScreen';
export { default as Contact } from './ContactScreen';
