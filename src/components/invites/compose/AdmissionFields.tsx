/** Who can join an open match. It is one line of the form, since most keep what it says. */
import type { Admission, GenderRule } from '@core/invites';
import { t, translatedTable } from '@core/language';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { dotted } from '@/services/format';
import { ADMISSION_NAMES, formatGenderRule, GENDER_RULE_NAMES } from '@/services/invites/gameWords';
import {
  Action,
  AppText,
  Callout,
  ChipChoices,
  Column,
  FieldMessage,
  ItemRow,
  optionsFrom,
  Sheet,
  SheetActions,
} from '../../common';

const ADMISSION_EFFECTS = translatedTable<Record<Admission, string>>(() => ({
  anyone: t('Whoever sees it and has the level joins at once.'),
  approved: t('Players ask to join, and you decide.'),
  invited: t('It isn’t listed among the open matches.'),
}));

const GENDER_EFFECTS = translatedTable<Partial<Record<GenderRule, string>>>(() => ({
  women: t('For players whose profile says that they are a woman.'),
  mixed: t('No gender takes more than half of the places.'),
}));

interface Rules {
  admission: Admission;
  genderRule: GenderRule;
}

interface Props {
  value: Rules;
  onChange: (change: Partial<Rules>) => void;
  /** Why the host's own profile doesn't fit the gender rule. */
  genderError?: string;
}

export default function AdmissionFields({ value, onChange, genderError }: Props): ReactNode {
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const { admission, genderRule } = value;
  const close = (): void => setOpen(false);

  function editProfile(): void {
    close();
    navigation.navigate('EditProfile');
  }

  return (
    <>
      <ItemRow
        title={t('Who can join')}
        detail={dotted(ADMISSION_NAMES[admission], formatGenderRule(genderRule))}
        onPress={() => setOpen(true)}
      />
      <FieldMessage error={genderError} />
      <Sheet title={t('Who can join')} isOpen={isOpen} onClose={close}>
        <Column>
          <ChipChoices
            label={t('Open to')}
            options={optionsFrom(ADMISSION_NAMES)}
            value={admission}
            onChange={(chosen) => onChange({ admission: chosen })}
          />
          <AppText tone="muted">{ADMISSION_EFFECTS[admission]}</AppText>
        </Column>
        <Column>
          <ChipChoices
            label={t('Gender')}
            options={optionsFrom(GENDER_RULE_NAMES)}
            value={genderRule}
            onChange={(chosen) => onChange({ genderRule: chosen })}
          />
          {!genderError && <AppText tone="muted">{GENDER_EFFECTS[genderRule]}</AppText>}
        </Column>
        <Callout tone="caution" text={genderError} />
        <SheetActions>
          {genderError ? (
            <Action label={t('Edit profile')} onPress={editProfile} />
          ) : (
            <Action label={t('Done')} onPress={close} />
          )}
        </SheetActions>
      </Sheet>
    </>
  );
}
