/** What is stored, who sees it, and how to take it away. It must change whenever those do. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import Article from '@/components/legal/Article';

const parts = (): Record<string, string[]> => ({
  [t('What we keep')]: [
    t(
      'Your name, e-mail or phone number, date of birth, city and language, and a scrambled form of your password that can’t be read back.',
    ),
    t(
      'What you add: your profile and photos, contacts, invites, weekly games, messages, matches, Americanos, notes, reviews, courts, tournaments and court mirror sessions. For Club members, also the membership, trips, and any steps, sleep and workouts they choose to link.',
    ),
    t(
      'We count requests from each internet address to stop abuse, and keep what you write to our team.',
    ),
    t('So that a change sent twice is made once, we keep our answer to it for 3 days, encrypted.'),
    t('We show no ads, follow nobody across other apps, and sell nothing about you.'),
  ],
  [t('Who sees it')]: [
    t(
      'Other players see your name, photo, city, level, style, goals, About text, usual free times, results and ranking. They never see your e-mail, phone number, date of birth, match notes or health data, nor the matches you have agreed with others. An organiser sees the time that you agree for a fixture in their event. The contact that you put on a court or tournament is shown to adults.',
    ),
    t(
      'You needn’t state a gender. If you do, other players see it and can search by it, and it decides whether you can join a women-only or mixed match. Under 18, only your connections see it, and nobody can search by it.',
    ),
    t(
      'In Edit profile you can show your free times only to your connections. The radar’s score still uses them.',
    ),
    t(
      'A game’s players see whether you are in, out or waiting. A message in its chat goes only to those who are in the game when you send it, and they keep it if they leave.',
    ),
    t(
      'Anyone can read the adult ranking, where you are a first name and an initial, a court’s page, and a tournament whose organiser has shared its results. In Settings you can hide from search, and the public ranking then says “Private player”.',
    ),
    t(
      'An Americano is seen by its players and by those who are in its game. An adult who starts one can turn on a public link. Whoever has it sees the table and the rounds, where you are a first name and an initial, even if you hide from search.',
    ),
    t(
      'Club members see the trips that you plan to their city, and what you write in their groups. Whoever scans your card sees your first name and initial.',
    ),
    t(
      'If you make a calendar address for your schedule, whoever has it sees your matches: the players’ names, the time and the place. That includes your calendar’s provider, and those of adults you play. You can replace it or turn it off.',
    ),
    t(
      'When something is reported, our team sees it and the accounts involved. For a message, that includes the few messages around it. We keep a copy of the reported words and photos, even if you change them. Many wins over one opponent in a week are reported automatically. The team can also look up an adult’s account by its address.',
    ),
  ],
  [t('Under 18')]: [
    t(
      'An account for ages 13 to 17 does nothing until a guardian approves it. Youth only find and talk to other youth. Adults can’t see them, and youth rankings aren’t public.',
    ),
    t(
      'A guardian sees their child’s contacts, chats, matches, Americanos and schedule, with the other players’ first names and messages. They are told when a match is agreed, and can call it off. They can also pause or delete the account. An organiser sees the name that a guardian enters in an event; public pages show only initials.',
    ),
    t(
      'Where your phone offers it, we ask its app store for your age range, and keep that range. You may decline.',
    ),
  ],
  [t('Camera, microphone and location')]: [
    t(
      'The court mirror works on your device. No picture or sound leaves it: we keep only what it counted.',
    ),
    t(
      'Your position is used when you ask for your city or the nearest courts, and isn’t stored. We strip the place from photos that you upload.',
    ),
  ],
  [t('Others who help us')]: [
    t(
      'Our mail and text message providers carry codes and notices. The map’s provider sees which part of the map you load. The forecast’s provider gets a court’s position and nothing about you. If the app crashes, Bugsnag may receive the error, the app’s version and your account number.',
    ),
    t(
      'The web app sets two cookies: one keeps you signed in, and one lasts half a minute while chat connects.',
    ),
  ],
  [t('Taking it with you, or leaving')]: [
    t(
      'In Settings you can download all your data, or delete your account. Deleting happens at once. Confirmed matches, places in draws and the stars of reviews stay as “Former user”, so that others keep their results. Reported words are kept without your name until the report is closed.',
    ),
    t(
      'When you change your e-mail or phone number, we keep the old one for a week, so that it can undo the change.',
    ),
    t('To correct your date of birth, write to us from Contact.'),
  ],
});

export default function PrivacyScreen(): ReactNode {
  return <Article title={t('Privacy')} parts={parts()} />;
}
