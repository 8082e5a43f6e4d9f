/** Leaves only the parts of `Intl` that Hermes has on both systems, by its doc/IntlAPIs.md. */
const IN_HERMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const name of Object.getOwnPropertyNames(Intl))
  if (!IN_HERMES.includes(name)) delete Intl[name];

for (const { prototype } of [Intl.DateTimeFormat, Intl.NumberFormat]) {
  delete prototype.formatRange;
  delete prototype.formatRangeToParts;
}
delete Intl.NumberFormat.prototype.formatToParts;
