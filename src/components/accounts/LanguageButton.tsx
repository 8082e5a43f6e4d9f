/** Names the language in use, and opens the choice of another. */
import { currentLanguage, LANGUAGE_NAMES, t } from '@core/language';
import web from '@iconify-icons/mdi/web';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, TOUCH_SIZE, useColors } from '@/theme';
import { AppText, Sheet, SvgIcon, Tappable } from '../common';
import LanguageChoices from './LanguageChoices';

export default function LanguageButton(): ReactNode {
  const colors = useColors();
  const [isOpen, setOpen] = useState(false);
  const name = LANGUAGE_NAMES[currentLanguage()];
  return (
    <>
      <Tappable
        aria-label={t('Language: {name}', { name })}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <SvgIcon icon={web} size={20} color={colors.onCourt} />
        <AppText variant="labelLarge" tone="onCourt">
          {name}
        </AppText>
      </Tappable>
      <Sheet title={t('Choose a language')} isOpen={isOpen} onClose={() => setOpen(false)}>
        <LanguageChoices onChosen={() => setOpen(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
  },
});
