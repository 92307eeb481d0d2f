/** Removes what a phone's engine lacks, so that code which leans on it fails here and not on a phone. */
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
  'Locale',
]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatRange');
