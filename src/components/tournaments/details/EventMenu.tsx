/** An event's rarer actions, behind the button in its bar. */
import { categoriesApi } from '@core/api/tournamentCategories';
import { drawsApi } from '@core/api/tournamentDraws';
import { tournamentsApi } from '@core/api/tournaments';
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { foldForSearch } from '@core/text';
import { addsRounds } from '@core/tournament';
import accountGroup from '@iconify-icons/mdi/account-group-outline';
import deleteOutline from '@iconify-icons/mdi/delete-outline';
import dotsVertical from '@iconify-icons/mdi/dots-vertical';
import downloadOutline from '@iconify-icons/mdi/download-outline';
import flagCheckered from '@iconify-icons/mdi/flag-checkered';
import flagOutline from '@iconify-icons/mdi/flag-outline';
import minusBox from '@iconify-icons/mdi/minus-box-multiple-outline';
import pencil from '@iconify-icons/mdi/pencil-outline';
import plusBox from '@iconify-icons/mdi/plus-box-multiple-outline';
import undo from '@iconify-icons/mdi/undo';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useAction, useTask } from '@/hooks';
import { call } from '@/services/api/client';
import { download } from '@/services/api/download';
import { hasCategories } from '@/services/tournaments/categories';
import { IconAction, ItemRow, Panel, type Icon } from '../../common';
import MenuSheet from '../../common/MenuSheet';

interface Props {
  event: Tournament;
}

const undoDrawQuestion = () => ({
  title: t('Take the draw back?'),
  message: t('Entries open again, and you can make a new draw. Courts and times are cleared.'),
  confirmLabel: t('draw::Take back'),
});
const endEarlyQuestion = (event: Tournament) => ({
  title: hasCategories(event)
    ? t('End {category} now?', { category: event.categoryName })
    : t('End the event now?'),
  message: t('Unplayed matches stay unplayed. A league is won by whoever leads it.'),
  confirmLabel: t('End it'),
});
const removeCategoryQuestion = ({ categoryName: category }: Tournament) => ({
  title: t('Remove the category {category}?', { category }),
  message: t('Its entrants are told that it is off. The other categories go on.'),
  confirmLabel: t('Remove'),
});
const deleteQuestion = (event: Tournament) => ({
  title: hasCategories(event)
    ? t('Delete this event, with all its categories?')
    : t('Delete this event?'),
  message: t('Its entrants are told that it is off.'),
  confirmLabel: t('Delete'),
});

export default function EventMenu({ event }: Props): ReactNode {
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const params = { id: event.id };
  const { draw, isOrganiser } = event;
  const hasResults = draw?.results.some(Boolean);

  const undoDraw = useAction(drawsApi.undo);
  const cutShort = useAction(tournamentsApi.cutShort);
  const remove = useAction(tournamentsApi.remove, { onDone: () => navigation.goBack() });
  const other = event.categories.find(({ id }) => id !== event.id);
  const removeCategory = useAction(categoriesApi.remove, {
    onDone: () => other && navigation.navigate('Tournament', { id: other.id }),
  });
  const exportResults = useTask(() =>
    download(
      tournamentsApi.resultsSheet,
      { params },
      `${foldForSearch(t('{event} results', { event: event.fullName }))}.csv`,
    ),
  );

  function row(icon: Icon, title: string, act: () => unknown): ReactNode {
    const onPress = (): void => {
      close();
      act();
    };
    return <ItemRow icon={icon} title={title} end={null} onPress={onPress} />;
  }

  return (
    <>
      <IconAction icon={dotsVertical} label={t('More')} onPress={() => setOpen(true)} />
      <MenuSheet
        title={t('This event')}
        isOpen={isOpen}
        onClose={close}
        report={{
          title: t('Report this event'),
          send: (body) => call(tournamentsApi.report, { params, body }),
        }}
      >
        {(startReport) => (
          <Panel tight>
            {isOrganiser &&
              row(pencil, t('Edit event'), () => navigation.navigate('EditTournament', params))}
            {isOrganiser &&
              row(accountGroup, t('Entrants and withdrawals'), () =>
                navigation.navigate('Entrants', params),
              )}
            {isOrganiser &&
              row(plusBox, t('Add a category'), () => navigation.navigate('NewCategory', params))}
            {draw && row(downloadOutline, t('Export results as CSV'), exportResults.run)}
            {isOrganiser ? (
              <>
                {draw &&
                  !hasResults &&
                  row(undo, t('Redo the draw'), () =>
                    undoDraw.runIfSure(undoDrawQuestion(), { params }),
                  )}
                {hasResults &&
                  event.status === 'running' &&
                  row(flagCheckered, addsRounds(event) ? t('End the league') : t('End early'), () =>
                    cutShort.runIfSure(endEarlyQuestion(event), {
                      params,
                      body: { isCutShort: true },
                    }),
                  )}
                {event.isCutShort &&
                  row(undo, t('Take it up again'), () =>
                    cutShort.run({ params, body: { isCutShort: false } }),
                  )}
                {other &&
                  !hasResults &&
                  row(minusBox, t('Remove this category'), () =>
                    removeCategory.runIfSure(removeCategoryQuestion(event), { params }),
                  )}
                {!hasResults &&
                  row(deleteOutline, t('Delete event'), () =>
                    remove.runIfSure(deleteQuestion(event), { params }),
                  )}
              </>
            ) : (
              <ItemRow icon={flagOutline} title={t('Report this event')} onPress={startReport} />
            )}
          </Panel>
        )}
      </MenuSheet>
    </>
  );
}
