/** Hermes has no `Intl.PluralRules`. FormatJS's own polyfill needs `Intl.Locale`, which it lacks too. */
import 'intl-pluralrules';
