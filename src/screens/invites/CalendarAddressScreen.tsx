/** The secret address by which a calendar follows my schedule. */
import { calendarApi } from '@core/api/schedule';
import { t, translatedTable } from '@core/language';
import calendarSync from '@iconify-icons/mdi/calendar-sync-outline';
import contentCopy from '@iconify-icons/mdi/content-copy';
import linkOff from '@iconify-icons/mdi/link-variant-off';
import refresh from '@iconify-icons/mdi/refresh';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import {
  Action,
  Callout,
  DetailFrame,
  ItemRow,
  Panel,
  StatusMessage,
  AppText,
} from '@/components/common';
import { useAction, useServerData, useTask } from '@/hooks';
import { untilReloaded } from '@/services/api/refresh';
import { toast } from '@/stores/prompts';

const REPLACE = translatedTable(() => ({
  title: t('Replace the address?'),
  message: t('The old one stops working. Subscribe your calendar again with the new one.'),
  confirmLabel: t('Replace'),
}));
const TURN_OFF = translatedTable(() => ({
  title: t('Turn the address off?'),
  message: t('Calendars that use it get no more matches.'),
  confirmLabel: t('Turn off'),
}));

function Subscription({ url }: { url: string }): ReactNode {
  const replace = useAction(calendarApi.replaceAddress, {
    onDone: () => toast(t('Address replaced.')),
  });
  const remove = useAction(calendarApi.removeAddress);
  const copy = useTask(() => setStringAsync(url), {
    onDone: (isCopied) =>
      toast(isCopied ? t('web::Address copied.') : t('Select the address to copy it.')),
  });
  const subscribe = useTask(() => openURL(url.replace(/^https?:/, 'webcal:')), {
    onFailed: () => toast(t('No calendar here takes it. Copy the address instead.')),
  });
  return (
    <>
      <Panel title={t('Your secret address')}>
        <AppText selectable tone="muted">
          {url}
        </AppText>
        <Action
          kind="ball"
          icon={calendarSync}
          label={t('calendar::Subscribe')}
          onPress={subscribe.run}
        />
        <Action kind="tonal" icon={contentCopy} label={t('web::Copy address')} onPress={copy.run} />
        <AppText tone="muted">
          {t(
            'For Google Calendar, copy it and add a calendar “From URL” on the website. A calendar can take up to a day to show a change.',
          )}
        </AppText>
      </Panel>
      <Callout
        tone="caution"
        text={t('Anyone who has this address sees who you play, when and where.')}
      />
      <Panel tight>
        <ItemRow
          icon={refresh}
          title={t('Replace the address')}
          detail={t('If someone else may have it.')}
          end={null}
          onPress={() => void replace.runIfSure(REPLACE, {})}
        />
        <ItemRow
          icon={linkOff}
          title={t('Turn it off')}
          end={null}
          onPress={() => void remove.runIfSure(TURN_OFF, {})}
        />
      </Panel>
    </>
  );
}

export default function CalendarAddressScreen(): ReactNode {
  // Busy until the address is on screen, or a second press would replace it.
  const make = useAction(calendarApi.replaceAddress, { onDone: untilReloaded });
  return (
    <DetailFrame title={t('Your calendar')} source={useServerData(calendarApi.address, {})}>
      {({ url }) =>
        url ? (
          <Subscription url={url} />
        ) : (
          <StatusMessage
            icon={calendarSync}
            title={t('Your matches, in your own calendar')}
            message={t(
              'Subscribe once by a secret address. Matches then appear, move and go by themselves.',
            )}
            action={{
              label: t('Make my address'),
              isBusy: make.isBusy,
              onPress: () => make.run({}),
            }}
          />
        )
      }
    </DetailFrame>
  );
}
