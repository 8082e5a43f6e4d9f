/** What the system shows for the app, in the device's language: permission prompts and the widget's label. */
import { AndroidConfig, withStringsXml, type ConfigPlugin } from 'expo/config-plugins';
import type { Language } from '../../core/language/languages';

// The App Store wants a reason for whatever a library could ask for, even if the app never does.
export const ENGLISH = {
  calendar: 'Letcord adds the matches you choose to your calendar.',
  camera: 'The court mirror watches you play to count your strokes. No picture leaves this phone.',
  healthRead: 'Letcord shows your workouts, steps and sleep beside your matches, to you alone.',
  healthWrite: 'Letcord never writes to Apple Health.',
  location: 'Letcord suggests your city and the courts nearest to you.',
  microphone:
    'The court mirror listens for the ball to time your strokes. No sound leaves this phone.',
  motion: 'Letcord never reads your motion activity.',
  photos: 'Letcord uses the photos you pick for your profile and courts.',
  reminders: 'Letcord never reads your reminders.',
  widgetLabel: 'Next match',
  widgetDescription: 'Your next match, from a day before it starts.',
};
type SystemTexts = typeof ENGLISH;

const SYSTEM_TEXTS: Record<Language, SystemTexts> = {
  en: ENGLISH,
  pt: {
    calendar: 'O Letcord adiciona ao seu calendário as partidas que você escolher.',
    camera:
      'O espelho de quadra vê você jogar para contar seus golpes. Nenhuma imagem sai deste aparelho.',
    healthRead:
      'O Letcord mostra seus treinos, passos e sono ao lado das suas partidas, só para você.',
    healthWrite: 'O Letcord nunca grava dados no app Saúde.',
    location: 'O Letcord sugere sua cidade e as quadras mais perto de você.',
    microphone:
      'O espelho de quadra ouve a bola para marcar o momento dos seus golpes. Nenhum som sai deste aparelho.',
    motion: 'O Letcord nunca lê seus dados de movimento.',
    photos: 'O Letcord usa as fotos que você escolher para seu perfil e suas quadras.',
    reminders: 'O Letcord nunca lê seus lembretes.',
    widgetLabel: 'Próxima partida',
    widgetDescription: 'Sua próxima partida, a partir de um dia antes do início.',
  },
  es: {
    calendar: 'Letcord añade a tu calendario los partidos que elijas.',
    camera:
      'El espejo de pista te ve jugar para contar tus golpes. Ninguna imagen sale de este teléfono.',
    healthRead:
      'Letcord te muestra, solo a ti, tus entrenamientos, pasos y sueño junto a tus partidos.',
    healthWrite: 'Letcord nunca escribe en la app Salud.',
    location: 'Letcord te sugiere tu ciudad y las pistas más cercanas.',
    microphone:
      'El espejo de pista escucha la pelota para saber cuándo golpeas. Ningún sonido sale de este teléfono.',
    motion: 'Letcord nunca lee tus datos de movimiento.',
    photos: 'Letcord usa las fotos que elijas para tu perfil y tus pistas.',
    reminders: 'Letcord nunca lee tus recordatorios.',
    widgetLabel: 'Próximo partido',
    widgetDescription: 'Tu próximo partido, desde un día antes de que empiece.',
  },
};

const infoPlistOf = (texts: SystemTexts): Record<string, string> => ({
  NSCalendarsFullAccessUsageDescription: texts.calendar,
  NSCalendarsUsageDescription: texts.calendar,
  NSCameraUsageDescription: texts.camera,
  NSHealthShareUsageDescription: texts.healthRead,
  NSHealthUpdateUsageDescription: texts.healthWrite,
  NSLocationWhenInUseUsageDescription: texts.location,
  NSMicrophoneUsageDescription: texts.microphone,
  NSMotionUsageDescription: texts.motion,
  NSPhotoLibraryUsageDescription: texts.photos,
  NSRemindersFullAccessUsageDescription: texts.reminders,
  NSRemindersUsageDescription: texts.reminders,
});

const androidStringsOf = (texts: SystemTexts): Record<string, string> => ({
  widget_nextmatch_label: texts.widgetLabel,
  widget_nextmatch_description: texts.widgetDescription,
});

export const withSystemTexts: ConfigPlugin = (config) => {
  const locales = Object.fromEntries(
    Object.entries(SYSTEM_TEXTS).map(([language, texts]) => [
      language,
      { ios: infoPlistOf(texts), android: androidStringsOf(texts) },
    ]),
  );
  // `locales` writes no default strings, which Android needs for every other language.
  return withStringsXml({ ...config, locales }, (project) => {
    const defaults = Object.entries(androidStringsOf(ENGLISH)).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    project.modResults = AndroidConfig.Strings.setStringItem(defaults, project.modResults);
    return project;
  });
};
