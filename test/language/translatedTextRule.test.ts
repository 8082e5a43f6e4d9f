import { RuleTester } from 'eslint';
import { describe, test } from 'vitest';
import rule from '../../scripts/language/translatedTextRule';

Object.assign(RuleTester, { describe, it: test });
const tester = new RuleTester({
  languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
});
const refusedAs = (messageId: string) => (code: string) => ({ code, errors: [{ messageId }] });

tester.run('translated-text', rule, {
  valid: [
    "() => <Action label={t('Save')} kind='quiet' />",
    "() => t('{name} won the match.', { name })",
    "const name = z.string().min(1, tError('Enter a name.'))",
    "const SIDES = translatedTable(() => ({ left: t('Left') }))",
    "<Tabs.Screen name='Courts' />",
    "navigation.navigate('Settings')",
    "throw new Error('The draw has no rounds')",
    "log.warn('A call failed')",
    'sql`select id from users`',
    '<Text>Letcord · {count}</Text>',
  ],
  invalid: [
    ...[
      '<Text>No matches yet</Text>',
      '<Text>{points} pts</Text>',
      "<Action label='save' />",
      "() => <Tag label={isOpen ? t('Open') : 'Closed'} />",
      "toast('Saved.')",
      "throw new Refusal('invalid', 'Choose a city.')",
      'const text = `${name} won the match`',
      "lines.push('See you on court.')",
      "() => t('You play {when}.', { when: 'next week' })",
    ].map(refusedAs('bare')),
    ...["const TITLE = t('Settings')", "const SIDES = { left: t('Left') }"].map(refusedAs('early')),
  ],
});
