/** Where a link leads: its preview, sign-up and the first run if they are needed, then the thing itself. */
import { linksApi, type LinkPreview } from '@core/api/links';
import { t, translatedTable } from '@core/language';
import { joinPath, LINK_ACTIONS, type LinkKind } from '@core/links';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';
import { Action, AppText, Callout, Column, DetailFrame } from '@/components/common';
import LinkBanner from '@/components/links/LinkBanner';
import ResultQuestion, { questionIn } from '@/components/matches/ResultQuestion';
import { AccountContext, useAccount, useAction, useServerData } from '@/hooks';
import { useLinkSeen } from '@/hooks/useNoticesSeen';
import type { ScreenName, ScreenProps } from '@/navigation/types';
import { reasonFor } from '@/services/api/reasonFor';
import { feelConfirmed } from '@/services/device/haptics';
import { sayWhereIStand } from '@/services/invites/sayWhereIStand';
import { toast } from '@/stores/prompts';
import Gate from '../shell/Gate';

/* eslint-disable letcord/translated-text -- screens' names */
const DESTINATIONS: Record<LinkKind, ScreenName> = {
  profile: 'Player',
  match: 'Invite',
  event: 'Tournament',
  result: 'Match',
  draw: 'Tournament',
};
/* eslint-enable letcord/translated-text */

const OUTCOMES = translatedTable<Record<Exclude<LinkKind, 'match'>, string>>(() => ({
  profile: t('You’re now connected.'),
  event: t('The organiser has your request.'),
  result: t('The place is yours.'),
  draw: t('The place is yours.'),
}));

const landOn = (kind: LinkKind, id: string) => StackActions.replace(DESTINATIONS[kind], { id });

interface Props {
  code: string;
  preview: LinkPreview;
}

function SignInActions({ code: link, preview: { sport } }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <Column gap="sm">
      <AppText centred tone="muted">
        {t('New to Letcord? An account is free, and takes a minute.')}
      </AppText>
      <Action
        label={t('Create account')}
        onPress={() => navigation.navigate('SignUp', { link, sport })}
      />
      <Action
        kind="tonal"
        label={t('Sign in')}
        onPress={() => navigation.navigate('SignIn', { link })}
      />
    </Column>
  );
}

function AcceptAction({ code, preview: { kind, event, version, closedReason } }: Props): ReactNode {
  const navigation = useNavigation();
  const { isPlayer } = useAccount();
  const [failure, setFailure] = useState<Error | null>(null);
  const accept = useAction(linksApi.accept, {
    onFailed: (error) => (questionIn(error) ? setFailure(error) : toast(reasonFor(error))),
    onDone({ opensId }) {
      feelConfirmed();
      if (kind === 'match') void sayWhereIStand(opensId);
      else toast(OUTCOMES[kind]);
      if (navigation.isFocused()) navigation.dispatch(landOn(kind, opensId));
    },
  });

  function send(isSameMatch?: boolean): void {
    setFailure(null);
    accept.run({ params: { code }, body: { version, isSameMatch } });
  }

  if (event && (event.needsChoice || closedReason)) {
    return (
      <Action
        label={t('See the event')}
        onPress={() => navigation.dispatch(landOn(kind, event.id))}
      />
    );
  }
  if (closedReason) {
    const openMatches = { screen: 'Players', params: { view: 'open' } } as const;
    return (
      <Action
        label={t('See open matches')}
        onPress={() => navigation.navigate('Home', openMatches, { pop: true })}
      />
    );
  }
  if (!isPlayer)
    return (
      <Action label={t('Choose a sport')} onPress={() => navigation.navigate('EditProfile')} />
    );
  return (
    <>
      <Action label={LINK_ACTIONS[kind]} isBusy={accept.isBusy} onPress={() => send()} />
      <ResultQuestion
        question={questionIn(failure)}
        onAnswer={({ isSameMatch }) => send(isSameMatch)}
        onClose={() => setFailure(null)}
      />
    </>
  );
}

function Invitation({
  code,
  actions: Actions,
}: {
  code: string;
  actions: typeof AcceptAction;
}): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const source = useServerData(linksApi.preview, { params: { code } });
  const { data: { kind, opensId } = {}, refetch } = source;
  // The answer depends on who asks, and the saved one may be from before the sign-in.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);
  useEffect(() => {
    if (isFocused && kind && opensId) navigation.dispatch(landOn(kind, opensId));
  }, [isFocused, kind, opensId, navigation]);
  return (
    <DetailFrame
      title={t('Invitation')}
      source={source}
      footer={(preview) => <Actions code={code} preview={preview} />}
    >
      {(preview) => (
        <>
          <LinkBanner preview={preview} />
          <Callout tone="caution" text={preview.closedReason} />
        </>
      )}
    </DetailFrame>
  );
}

function SignedInInvitation({ code }: { code: string }): ReactNode {
  useLinkSeen(joinPath(code));
  return <Invitation code={code} actions={AcceptAction} />;
}

export default function JoinScreen({ route }: ScreenProps<'Join'>): ReactNode {
  const { code } = route.params;
  if (!use(AccountContext)) return <Invitation code={code} actions={SignInActions} />;
  return (
    <Gate access="adult">
      <SignedInInvitation code={code} />
    </Gate>
  );
}
