/** The sign-up form, then the code that proves its address. */
import { signUpRefusal } from '@core/accounts';
import { ADULT_AGE, ageOn, YOUNGEST_AGE } from '@core/age';
import { accountsApi, signUpForm, type SignUpForm } from '@core/api/accounts';
import type { City } from '@core/api/cities';
import { t } from '@core/language';
import { SPORT_NAMES, SPORTS } from '@core/profile';
import { dayIn, dayOf } from '@core/time';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import AddressField from '@/components/accounts/AddressField';
import CodeStep from '@/components/accounts/CodeStep';
import CityField from '@/components/cities/CityField';
import {
  Action,
  ChipChoices,
  optionsFrom,
  PageFrame,
  Row,
  SubmitAction,
  AppText,
} from '@/components/common';
import FormText from '@/components/common/fields/FormText';
import FormWhen from '@/components/common/fields/FormWhen';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';

const BLANK = {
  name: '',
  address: '',
  password: '',
  birthDate: '',
  guardianEmail: '',
};

export default function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactNode {
  const navigation = useNavigation();
  const [city, setCity] = useState<City>();
  const [sent, setSent] = useState<{ body: SignUpForm; challengeId: string }>();
  const today = city ? dayIn(city.timeZone, new Date()) : dayOf(new Date());

  async function start(body: SignUpForm): Promise<void> {
    const refusal = signUpRefusal(body, today);
    if (refusal) throw refusal;
    setSent({ body, ...(await call(accountsApi.signUp, { body })) });
  }

  const firstSport = SPORTS.find((sport) => sport === route.params?.sport) ?? 'tennis';
  const form = useServerForm(
    signUpForm,
    { ...BLANK, sports: route.params?.as === 'guardian' ? [] : [firstSport] },
    start,
  );
  const {
    control,
    formState: { errors },
  } = form;
  const [birthDate, sports] = useWatch({ control, name: ['birthDate', 'sports'] });
  const age = birthDate ? ageOn(today, birthDate) : ADULT_AGE;

  if (sent) {
    return (
      <CodeStep
        sentTo={t('We sent a code to {address}.', { address: sent.body.address })}
        submitLabel={t('Create account')}
        redeem={(body) =>
          call(accountsApi.finishSignUp, { params: { id: sent.challengeId }, body })
        }
        resend={() => start(sent.body)}
        onChangeAddress={() => setSent(undefined)}
      />
    );
  }

  return (
    <PageFrame
      title={t('Create account')}
      footer={<SubmitAction form={form} label={t('Continue')} />}
    >
      <FormText
        control={control}
        name="name"
        label={t('Full name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <AddressField control={control} />
      <FormText
        control={control}
        name="password"
        label={t('Password')}
        hint={t('At least 8 characters.')}
        secureTextEntry
        autoComplete="new-password"
      />
      <FormWhen
        control={control}
        name="birthDate"
        mode="date"
        label={t('Date of birth')}
        hint={t('Other players never see it.')}
        max={today}
      />
      {((age >= YOUNGEST_AGE && age < ADULT_AGE) || errors.guardianEmail) && (
        <FormText
          control={control}
          name="guardianEmail"
          label={t('Guardian’s e-mail')}
          hint={t('A parent or guardian approves your account before you can play.')}
          inputMode="email"
          autoCapitalize="none"
        />
      )}
      <CityField
        value={city}
        error={errors.cityId?.message}
        onChange={(picked) => {
          setCity(picked);
          form.setValue('cityId', picked.id, { shouldValidate: true });
        }}
      />
      <ChipChoices
        label={t('What do you play?')}
        options={optionsFrom(SPORT_NAMES)}
        value={sports}
        onChange={(picked) => form.setValue('sports', picked, { shouldValidate: true })}
        error={errors.sports?.message}
      />
      {age >= ADULT_AGE && (
        <AppText variant="bodySmall" tone="muted">
          {t(
            'Here only as a guardian, court manager or organiser? Choose none, and you’ll have no player profile.',
          )}
        </AppText>
      )}
      <Row gap="xs" wrap>
        <AppText variant="bodySmall" tone="muted">
          {t('By continuing you accept:')}
        </AppText>
        <Action kind="quiet" label={t('Terms')} onPress={() => navigation.navigate('Terms')} />
        <Action kind="quiet" label={t('Privacy')} onPress={() => navigation.navigate('Privacy')} />
      </Row>
    </PageFrame>
  );
}
