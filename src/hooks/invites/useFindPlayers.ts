import { t } from '@core/language';
import { StackActions, useNavigation } from '@react-navigation/native';

/** The button of an empty list that fills as the user meets people. */
export function useFindPlayers(): { label: string; onPress: () => void } {
  const navigation = useNavigation();
  return {
    label: t('Find players'),
    onPress: () =>
      navigation.dispatch(
        StackActions.popTo('Home', { screen: 'Players', params: { view: 'radar' } }),
      ),
  };
}
