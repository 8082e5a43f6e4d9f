/** The rules that an account accepts at sign-up. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import Article from '@/components/legal/Article';

const parts = (): Record<string, string[]> => ({
  [t('Your account')]: [
    t(
      'You must be at least 13, give your real name and date of birth, and keep to one account. Under 18 you need a parent’s or guardian’s approval.',
    ),
    t(
      'By approving a youth’s account you declare that you are their parent or legal guardian. We check that you hold the address they named, but not the relationship.',
    ),
  ],
  [t('Fair play')]: [
    t(
      'Log only matches that were played, with their true scores. Don’t harass, threaten, deceive or spam anyone. Never pose as a youth or as an adult.',
    ),
    t(
      'List only courts that you manage and events that you run, and post only words and photos that are yours to share. They stay yours; you let us show them in Letcord.',
    ),
  ],
  [t('Meeting and paying')]: [
    t(
      'We don’t vet players, courts or organisers. Meet at a public court, and play at your own risk.',
    ),
    t(
      'Court hire, entry fees and partners’ discounts are between you and the manager or organiser.',
    ),
  ],
  [t('When a rule is broken')]: [
    t(
      'Report a player, message, review, court, match or event where you see it. Reports that concern a youth come first. If someone is in danger, call the emergency services before you write to us.',
    ),
    t(
      'We may remove content, void a match and its points, correct a date of birth, or suspend an account. A suspended user is told why, can appeal, and can still download their data or leave.',
    ),
  ],
  [t('The Club')]: [
    t(
      'The Club is optional, and what is free stays free. A subscription is billed and renewed by your app store, and you cancel it there: deleting your account doesn’t.',
    ),
  ],
  [t('terms::Leaving')]: [
    t(
      'You can delete your account at any time. We offer Letcord as it is, and can’t promise that it is always available. Nothing here limits the rights that your country’s law gives you.',
    ),
  ],
});

export default function TermsScreen(): ReactNode {
  return <Article title={t('Terms')} parts={parts()} />;
}
